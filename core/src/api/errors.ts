import { z } from 'zod';

export const ERROR_STATUSES = {
  bad_input: 400,
  wrong_code: 400,
  unauthorized: 401,
  forbidden: 403,
  profile_required: 403,
  suspended: 403,
  not_found: 404,
  conflict: 409,
  key_reused: 409,
  payment_open: 409,
  match_full: 409,
  slot_unavailable: 409,
  tournament_full: 409,
  out_of_stock: 409,
  too_large: 413,
  limit_reached: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorBody = z.object({
  code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
  /** Fit to show to a player. */
  message: z.string(),
  /** A message for each field at fault, by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;
