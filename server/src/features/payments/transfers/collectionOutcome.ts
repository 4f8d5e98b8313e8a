import { FAILURE_ADVICE, type FailureReason } from '@bwalo/core/rules/failures';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { isUnpaid } from '@bwalo/core/rules/shares';
import { DAY, later, MINUTE } from '@bwalo/core/rules/time';
import { updateRow } from '../../../db/query';
import type { Outcome } from '../../../gateways/mobileMoney';
import type { Tx } from '../../../runtime/context';
import { reopenShare } from '../bills/rebalance';
import { shareSettled } from '../hooks';
import type { Share } from '../Share';
import { changeShare, settleShare } from '../shares/changeShare';
import { tellPayee, tellPayer } from '../shares/notices';
import { Transfer } from '../Transfer';
import { addTransfer } from './newTransfer';
import { payeeWallet, returnCollection, stopUnsent } from './outgoing';
import { ageOf, askAgainLater, endTransfer, type Paid, paidAs, REVERSED } from './progress';

// Providers answer "not found" for a while about transfers that they go on to complete.
export const NOT_FOUND_GRACE = 15 * MINUTE;
const WATCH_FOR_LATE_MONEY = DAY;

/** An old attempt's news never touches a newer attempt. */
const isAwaited = (share: Share, collection: Transfer) =>
  share.status === 'requested' && share.reference === collection.reference;

async function failShare(tx: Tx, share: Share, collection: Transfer, failure: FailureReason) {
  if (!isAwaited(share, collection)) return;
  await changeShare(tx, share, { status: 'failed', failure, instructions: null });
  const amount = formatKwacha(share.amountMwk);
  const detail = FAILURE_ADVICE[failure];
  await tellPayer(tx, share, { kind: 'failed', title: `Your ${amount} didn't go through`, detail });
  await tellPayee(tx, share, { kind: 'failed', title: "'s payment failed", byOther: true });
}

async function receive(tx: Tx, share: Share, collection: Transfer, outcome: Paid): Promise<void> {
  await endTransfer(tx, collection, paidAs(collection, outcome));
  const isOwed = isUnpaid(share) && share.amountMwk === collection.movedMwk;
  const phone = isOwed ? await payeeWallet(tx, share) : null;
  if (!phone) {
    await failShare(tx, share, collection, 'other');
    return returnCollection(tx, share, collection);
  }

  await settleShare(tx, share, 'wallet', {
    reference: collection.reference,
    wallet: collection.phone,
    payout: share.holdsPayout ? 'held' : 'on_its_way',
  });
  await addTransfer(tx, {
    shareId: share.id,
    kind: 'payout',
    collectionId: collection.id,
    phone,
    amountMwk: share.amountMwk,
    ...(share.holdsPayout && { state: 'held', nextCheckAt: null }),
  });
  const amount = formatKwacha(share.amountMwk);
  await tellPayer(tx, share, { kind: 'paid', title: `You paid ${amount}`, alert: true });
  await tellPayee(tx, share, { kind: 'paid', title: `paid ${amount}`, byOther: true, alert: true });
  await shareSettled.fire(tx, share);
}

/** For a reversed collection whose money never reached the payee. */
export async function reopenAfterReversal(tx: Tx, share: Share, collection: Transfer) {
  if (share.settledBy !== 'wallet' || share.reference !== collection.reference) return;
  await reopenShare(tx, share, 'reversal');
  const title = `The network reversed a payment of ${formatKwacha(collection.amountMwk)}`;
  await tellPayer(tx, share, { kind: 'failed', title });
  await tellPayee(tx, share, { kind: 'failed', title });
}

async function reverse(tx: Tx, share: Share, collection: Transfer): Promise<void> {
  await endTransfer(tx, collection, REVERSED);
  await failShare(tx, share, collection, 'other');
  if (await stopUnsent(tx, collection.id)) await reopenAfterReversal(tx, share, collection);
}

function failureIn(tx: Tx, collection: Transfer, outcome: Outcome): FailureReason | null {
  if (outcome.state === 'failed') return outcome.reason;
  const isLost = outcome.state === 'not_found' && ageOf(tx, collection) >= NOT_FOUND_GRACE;
  return isLost ? 'provider_unavailable' : null;
}

export async function applyToCollection(
  tx: Tx,
  share: Share,
  collection: Transfer,
  outcome: Outcome,
) {
  if (outcome.state === 'reversed') return reverse(tx, share, collection);
  if (collection.state === 'paid') return;
  if (outcome.state === 'paid') return receive(tx, share, collection, outcome);
  if (!collection.nextCheckAt) return;

  const failure = failureIn(tx, collection, outcome);
  if (failure && collection.state === 'open') {
    await endTransfer(tx, collection, { state: 'failed', failure });
    await failShare(tx, share, collection, failure);
  }
  const instructions = outcome.state === 'pending' ? outcome.instructions : undefined;
  if (instructions && instructions !== share.instructions && isAwaited(share, collection)) {
    await changeShare(tx, share, { instructions });
  }

  // Money can still come after "expired" and "not found".
  const isFinal = outcome.state === 'failed' && outcome.reason !== 'expired';
  const isWatched = !collection.endedAt || later(collection.endedAt, WATCH_FOR_LATE_MONEY) > tx.now;
  if (isWatched && !isFinal) await askAgainLater(tx, collection);
  else await updateRow(tx, Transfer, collection, { nextCheckAt: null });
}
