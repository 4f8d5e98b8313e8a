import type { FailureReason } from '@bwalo/core/rules/failures';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { HOUR, later, MINUTE } from '@bwalo/core/rules/time';
import { In } from 'typeorm';
import type { Outcome } from '../../../gateways/mobileMoney';
import type { Tx } from '../../../runtime/context';
import { refreshPlayers } from '../../../runtime/live';
import type { Share } from '../Share';
import { changeShare } from '../shares/changeShare';
import { tellPayee, tellPayer } from '../shares/notices';
import { Transfer } from '../Transfer';
import { reopenAfterReversal } from './collectionOutcome';
import { addTransfer } from './newTransfer';
import { payeeWallet, stopUnsent } from './outgoing';
import { askAgainLater, endTransfer, type Paid, paidAs, REVERSED } from './progress';

const WALLET_FAULTS: Partial<Record<FailureReason, string>> = {
  no_wallet: 'Your number has no mobile money wallet. Open one, or choose another in Bwalo.',
  limit_reached: 'Your wallet is at its limit. We will keep trying once you have made room.',
};

interface Movement {
  share: Share;
  collection: Transfer;
  outgoing: Transfer;
}

async function deliver(tx: Tx, { share, collection, outgoing }: Movement, outcome: Paid) {
  // A provider that refused and then paid after all may have been sent the replacement too.
  const isDouble =
    outgoing.state === 'failed' &&
    !(await stopUnsent(tx, collection.id)) &&
    (await tx.db.existsBy(Transfer, {
      shareId: share.id,
      collectionId: collection.id,
      state: In(['open', 'paid']),
    }));
  await endTransfer(tx, outgoing, {
    ...paidAs(outgoing, outcome),
    ...(isDouble && { attention: 'paid_twice' }),
  });
  if (outgoing.kind === 'payout' && share.reference === collection.reference) {
    await changeShare(tx, share, { payout: 'in_wallet' });
  }
  refreshPlayers(tx, [share.payerId], ['Money']);
}

/** The money is surely still ours, so it is sent again under a new reference. */
async function replace(tx: Tx, { share, collection, outgoing }: Movement): Promise<void> {
  const attempts = await tx.db.findBy(Transfer, { shareId: share.id, collectionId: collection.id });
  if (attempts.some(({ state }) => state === 'paid' || state === 'open')) return;
  if (collection.state === 'reversed') return reopenAfterReversal(tx, share, collection);

  const { kind, amountMwk, failure } = outgoing;
  const isPayout = kind === 'payout';
  await addTransfer(tx, {
    shareId: share.id,
    collectionId: collection.id,
    kind,
    amountMwk,
    phone: (isPayout ? await payeeWallet(tx, share) : null) ?? outgoing.phone,
    nextCheckAt: later(tx.now, Math.min(MINUTE * 2 ** (attempts.length - 1), 6 * HOUR)),
  });
  if (isPayout) await changeShare(tx, share, { payout: 'on_its_way' });

  const detail = failure && WALLET_FAULTS[failure];
  if (detail && attempts.filter((attempt) => attempt.failure === failure).length === 1) {
    const title = `We can't send you ${formatKwacha(amountMwk)} yet`;
    await (isPayout ? tellPayee : tellPayer)(tx, share, { kind: 'failed', title, detail });
  }
}

export async function applyToOutgoing(tx: Tx, movement: Movement, outcome: Outcome): Promise<void> {
  const { outgoing } = movement;
  if (outcome.state === 'paid') {
    if (outgoing.state !== 'paid') await deliver(tx, movement, outcome);
  } else if (outcome.state === 'reversed') {
    await endTransfer(tx, outgoing, REVERSED);
    await replace(tx, movement);
  } else if (outgoing.state === 'open') {
    if (outcome.state !== 'failed' || outcome.reason === 'expired')
      return askAgainLater(tx, outgoing);
    await endTransfer(tx, outgoing, { state: 'failed', failure: outcome.reason });
    await replace(tx, movement);
  }
}
