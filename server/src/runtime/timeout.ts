import { SECOND } from '@bwalo/core/rules/time';
import pTimeout from 'p-timeout';

/** How long a claimed row is left to its worker. */
export const LEASE = 30 * SECOND;

/** Gives up on a provider soon enough for an enquiry and a repeat to fit in one lease. */
export const withProviderTimeout = <T>(call: Promise<T>): Promise<T> =>
  pTimeout(call, { milliseconds: 12 * SECOND });
