import { createHmac } from 'node:crypto';
import type { Services } from '../../runtime/context';

/** Keyed, so that a copy of the database isn't enough to try every six-digit code. */
export const keyedHash = ({ config }: Services, purpose: string, value: string): string =>
  createHmac('sha256', config.tokenSecret).update(`${purpose}:${value}`).digest('base64url');
