import type { ShareAction } from '@bwalo/core/api/payments';
import { isUnpaid, MAX_PROMPTED_MWK } from '@bwalo/core/rules/shares';
import { DAY, later } from '@bwalo/core/rules/time';
import type { Share } from '../Share';

export const hasGuestPayer = (share: Share) => share.kind === 'share' && share.guestName !== null;
export const hasGuestPayee = (share: Share) => share.kind === 'refund' && share.guestName !== null;

/** The payee may only ask; the payer has to start the payment. */
export const needsPayerToStart = (share: Share) =>
  hasGuestPayer(share) || share.amountMwk > MAX_PROMPTED_MWK;

const canReachPayer = (share: Share) => !hasGuestPayer(share) || share.guestPhone !== null;

export const canReachPayee = (share: Share) =>
  !hasGuestPayee(share) || (share.guestWallet ?? share.guestPhone) !== null;

export const withinADay = (then: Date | null, now: Date) => !!then && later(then, DAY) > now;

/** What a player can do with a share now. The app's buttons and the server's checks both read it. */
export function shareActions(share: Share, playerId: string, now: Date): ShareAction[] {
  if (!isUnpaid(share)) return share.markedById === playerId ? ['undo'] : [];
  const isIdle = share.status !== 'requested';
  if (share.payerId === playerId) {
    // A guest with no number can be refunded only in cash, and has no app to say so in.
    if (!canReachPayee(share)) return ['cash'];
    return isIdle ? ['pay'] : [];
  }
  if (share.payeeId !== playerId) return [];

  const actions: ShareAction[] = [];
  if (canReachPayer(share)) {
    const wasJustAsked = needsPayerToStart(share) && withinADay(share.askedAt, now);
    if (isIdle && !wasJustAsked) actions.push('request');
    if (!withinADay(share.remindedByHandAt, now)) actions.push('remind');
  }
  return [...actions, 'cash', 'waive'];
}
