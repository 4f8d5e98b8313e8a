import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { isUnpaid } from '@bwalo/core/rules/shares';
import { DAY, HOUR, later, morningAfter, nextDaytime } from '@bwalo/core/rules/time';
import sql from 'sql-template-tag';
import { selectRow, updateRow } from '../../../db/query';
import {
  type DueJob,
  inTransaction,
  type PlayerTx,
  readContext,
  type Tx,
} from '../../../runtime/context';
import { conflict, forbidden, limitReached } from '../../../runtime/refusal';
import { textsCausedToday } from '../../texts/outbox';
import { Share } from '../Share';
import { hasGuestPayer, withinADay } from './actions';
import { changeShare } from './changeShare';
import { lockOwnShare, lockShare } from './lockShare';
import { tellPayer } from './notices';
import { payerContact, requireTextAllowance, textPayLink } from './payLinkText';
import { getShare } from './views';

// However many matches someone records against a number, it isn't flooded with reminders.
const TEXTS_TO_A_NUMBER_A_DAY = 3;

const remindInApp = (tx: Tx, share: Share) =>
  tellPayer(tx, share, {
    kind: 'reminder',
    title: `is waiting for your ${formatKwacha(share.amountMwk)}`,
    byOther: true,
  });

export async function remindByHand(tx: PlayerTx, { id }: { id: string }) {
  const share = await lockOwnShare(tx, id);
  if (share.payeeId !== tx.me.id) throw forbidden('Only the person who is owed can remind.');
  if (!isUnpaid(share)) throw conflict(`This share is already ${share.status}.`);
  if (withinADay(share.remindedByHandAt, tx.now)) throw limitReached('You can remind once a day.');
  const { phone, isBlocked } = await payerContact(tx, share);
  if (!phone) throw conflict('This guest has no number. Send them the pay link yourself.');
  if (isBlocked && !hasGuestPayer(share)) throw forbidden("You can't remind this player.");
  await requireTextAllowance(tx);

  const sendAt = isBlocked ? null : nextDaytime(tx.now);
  await textPayLink(tx, share, { phone, sendAt, isReminder: true });
  if (!isBlocked) await remindInApp(tx, share);
  await changeShare(tx, share, { remindedByHandAt: tx.now });
  return getShare(tx, { id });
}

async function remindAutomatically(tx: Tx, id: string): Promise<void> {
  const share = await lockShare(tx, { id });
  if (!isUnpaid(share) || !share.remindAt || share.remindAt > tx.now) return;

  const earliest = nextDaytime(share.status === 'requested' ? later(tx.now, HOUR) : tx.now);
  if (earliest > tx.now) return updateRow(tx, Share, share, { remindAt: earliest });

  const remindAt = share.remindersSent === 0 ? morningAfter(later(tx.now, 2 * DAY)) : null;
  await updateRow(tx, Share, share, { remindAt, remindersSent: share.remindersSent + 1 });
  const { phone, isBlocked } = await payerContact(tx, share);
  if (!phone || isBlocked) return;
  await remindInApp(tx, share);
  const textsSoFar = share.payeeId ? await textsCausedToday(tx, share.payeeId, phone) : 0;
  if (textsSoFar < TEXTS_TO_A_NUMBER_A_DAY) {
    await textPayLink(tx, share, { phone, sendAt: tx.now, isReminder: true });
  }
}

export const sendDueReminders: DueJob = async (services) => {
  const ctx = readContext(services);
  const due = await selectRow<{ id: string }>(
    ctx,
    sql`SELECT id FROM shares WHERE remind_at <= ${ctx.now} AND settled_at IS NULL
        ORDER BY remind_at LIMIT 1 FOR UPDATE SKIP LOCKED`,
  );
  if (due) await inTransaction(services, (tx) => remindAutomatically(tx, due.id));
  return !!due;
};
