import { type Logger, pino } from 'pino';

const PAY_LINK = /\/pay\/[\w-]+/g;
const TOKEN = /[\w-]{40,}(\.[\w-]+)*/g;
const CODE_OR_NUMBER = /\d(?:[ -]?\d){5,}/g;

const hideSecrets = (text: string) =>
  text.replace(PAY_LINK, '/pay/…').replace(TOKEN, '…').replace(CODE_OR_NUMBER, '…');

// Errors from the database and from adapters carry their parameters, so only the stack is kept.
const describeError = (error: unknown) =>
  hideSecrets(error instanceof Error ? (error.stack ?? error.message) : String(error));

export const createLog = (level: string): Logger =>
  pino({ level, serializers: { err: describeError } });
