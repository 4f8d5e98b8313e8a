import type { paymentRoutes } from '@bwalo/core/api/payments';
import type { Input } from '@bwalo/core/api/route';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { isUnpaid } from '@bwalo/core/rules/shares';
import { firstName } from '@bwalo/core/rules/text';
import sql from 'sql-template-tag';
import type { PlayerTx } from '../../../runtime/context';
import { conflict, forbidden, Refusal } from '../../../runtime/refusal';
import { User } from '../../players/entities';
import { guestSteppedForward } from '../hooks';
import type { Share } from '../Share';
import { startCollection } from '../transfers/startCollection';
import { hasGuestPayer, needsPayerToStart, shareActions, withinADay } from './actions';
import { changeShare } from './changeShare';
import { lockOwnShare } from './lockShare';
import { tellPayer } from './notices';
import { payerContact, requireTextAllowance, textPayLink } from './payLinkText';
import { getShare, selectShares } from './views';

async function askPayer(tx: PlayerTx, share: Share): Promise<void> {
  const { phone, isBlocked } = await payerContact(tx, share);
  if (!phone) throw conflict('This guest has no number. Send them the pay link yourself.');
  if (isBlocked && !hasGuestPayer(share))
    throw forbidden("You can't send requests to this player.");

  if (needsPayerToStart(share) || !share.payerId) {
    if (share.status === 'requested' || withinADay(share.askedAt, tx.now)) return;
    await requireTextAllowance(tx);
    await textPayLink(tx, share, { phone, sendAt: isBlocked ? null : tx.now, isReminder: false });
  } else {
    const { wallet } = await tx.db.findOneByOrFail(User, { id: share.payerId });
    const prompt = { wallet: wallet ?? phone, causedById: tx.me.id };
    if (!(await startCollection(tx, share, prompt))) return;
  }
  await changeShare(tx, share, { askedAt: tx.now });
  if (!isBlocked) {
    const title = `asks you for ${formatKwacha(share.amountMwk)}`;
    await tellPayer(tx, share, { kind: 'asked', title, byOther: true, alert: true });
  }
}

async function payOwnShare(tx: PlayerTx, share: Share, wallet = tx.me.wallet): Promise<void> {
  await startCollection(tx, share, { wallet, causedById: tx.me.id });
  if (hasGuestPayer(share)) await guestSteppedForward.fire(tx, share);
}

export async function requestShare(tx: PlayerTx, input: Input<typeof paymentRoutes.request>) {
  const share = await lockOwnShare(tx, input.id);
  const isPayer = share.payerId === tx.me.id;
  if (input.wallet && !isPayer) throw forbidden('Only the payer can choose the wallet.');
  if (isUnpaid(share)) {
    await (isPayer ? payOwnShare(tx, share, input.wallet) : askPayer(tx, share));
  }
  return getShare(tx, input);
}

/** Asks everyone who owes the player on one bill, whose lock the caller holds. */
export async function requestBill(tx: PlayerTx, subjectId: string) {
  const shares = await selectShares(tx, sql`WHERE s.subject_id = ${subjectId} ORDER BY s.id`);
  const owed = shares.filter((share) => shareActions(share, tx.me.id, tx.now).includes('request'));
  const refusals: string[] = [];
  for (const share of owed) {
    // A savepoint, so that one refusal doesn't undo the others.
    await tx.db
      .transaction(() => askPayer(tx, share))
      .catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
        refusals.push(`${firstName(share.payerName)}: ${error.message}`);
      });
  }
  return { asked: owed.length - refusals.length, refusals };
}
