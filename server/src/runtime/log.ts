import { type Logger, pino } from 'pino';

const hideSecrets = (text: string) =>
  text.replace(/\/pay\/[\w-]+/g, '/pay/…').replace(/\d{6,}/g, (digits) => `…${digits.slice(9)}`);

// Errors from the database and from adapters carry their parameters, so only the stack is kept.
const describeError = (error: unknown) =>
  hideSecrets(error instanceof Error ? (error.stack ?? error.message) : String(error));

export const createLog = (level: string): Logger =>
  pino({ level, serializers: { err: describeError } });
