import { ERROR_STATUSES, type ErrorBody } from '@bwalo/core/api/errors';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ZodError } from 'zod';
import { Refusal } from '../runtime/refusal';

export function toErrorBody(error: unknown, log: Logger): ErrorBody {
  if (error instanceof Refusal) {
    return { code: error.code, message: error.message, fields: error.fields };
  }
  if (error instanceof ZodError) {
    const faults = error.issues.map(({ path, message }) => [path.join('.'), message] as const);
    const message = faults[0]?.[1] ?? 'Check what you entered.';
    return {
      code: 'bad_input',
      message,
      fields: Object.fromEntries(faults.slice(0, 20).reverse()),
    };
  }
  // Express and its body parsers mark the client's faults with a status.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return { code: 'too_large', message: 'A request holds at most 100 kB.' };
  if (status < 500) return { code: 'bad_input', message: "The request can't be read." };
  log.error({ err: error }, 'Request failed');
  return { code: 'internal', message: 'Something went wrong on our side. Try again.' };
}

export const answerErrors =
  (log: Logger): ErrorRequestHandler =>
  (error, _request, response, next) => {
    if (response.headersSent) return next(error);
    const body = toErrorBody(error, log);
    response.status(ERROR_STATUSES[body.code]).json(body);
  };
