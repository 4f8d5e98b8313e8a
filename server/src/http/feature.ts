import type { Feature } from '../runtime/feature';
import { forgetOldKeys } from './idempotency';
import { IdempotencyKey } from './IdempotencyKey';

export const http: Feature = {
  entities: [IdempotencyKey],
  dueJobs: { forgetOldKeys },
};
