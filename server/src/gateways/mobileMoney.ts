import type { IncomingHttpHeaders } from 'node:http';
import type { FailureReason } from '@bwalo/core/rules/failures';

export interface TransferRequest {
  /** 20 capitals and digits. A repeated call carries the same one and must not move money again. */
  reference: string;
  /** The wallet, as +265…. */
  phone: string;
  amountMwk: number;
}

export type Outcome =
  | { state: 'pending'; instructions?: string }
  | { state: 'paid'; amountMwk?: number; feeMwk?: number }
  | { state: 'failed'; reason: FailureReason }
  | { state: 'reversed' }
  | { state: 'not_found' };

/** Anything thrown means that the outcome is unknown, never that the transfer failed. */
export interface MobileMoneyGateway {
  collect(request: TransferRequest): Promise<Outcome>;
  payOut(request: TransferRequest): Promise<Outcome>;
  check(request: TransferRequest & { kind: 'collect' | 'payout' }): Promise<Outcome>;
  /** Authenticates the provider's raw request, and throws if it isn't genuine. */
  readCallback(request: {
    headers: IncomingHttpHeaders;
    body: Buffer;
  }): Promise<{ reference: string; outcome: Outcome }>;
}
