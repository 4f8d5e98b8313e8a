import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { firstName } from '@bwalo/core/rules/text';
import sql from 'sql-template-tag';
import { lock, selectRow } from '../../../db/query';
import type { PlayerTx, Tx } from '../../../runtime/context';
import { limitReached } from '../../../runtime/refusal';
import { blockBetween } from '../../players/directory';
import { User } from '../../players/entities';
import { queueText, textsCausedToday } from '../../texts/outbox';
import type { Share } from '../Share';
import { hasGuestPayer } from './actions';
import { findNamedShare, payUrlOf } from './views';

const PAY_LINK_TEXTS_A_DAY = 20;

/** Where to text the payer, and whether a block stands between that number's owner and the payee. */
export async function payerContact(tx: Tx, share: Share) {
  const phone = hasGuestPayer(share)
    ? share.guestPhone
    : share.payerId && (await tx.db.findOneByOrFail(User, { id: share.payerId })).phone;
  const block =
    share.payeeId &&
    (await selectRow(
      tx,
      sql`SELECT 1 FROM users u WHERE phone = ${phone} AND ${blockBetween(sql`u.id`, share.payeeId)}`,
    ));
  return { phone, isBlocked: !!block };
}

export async function requireTextAllowance(tx: PlayerTx): Promise<void> {
  await lock(tx, `limits:${tx.me.id}`);
  if ((await textsCausedToday(tx, tx.me.id)) >= PAY_LINK_TEXTS_A_DAY) {
    throw limitReached(
      `You can send ${PAY_LINK_TEXTS_A_DAY} pay links a day by text. Share this one yourself.`,
    );
  }
}

interface PayLinkText {
  phone: string;
  /** Null counts the text without sending it, so that its sender can't tell they are blocked. */
  sendAt: Date | null;
  isReminder: boolean;
}

export async function textPayLink(tx: Tx, share: Share, { isReminder, ...text }: PayLinkText) {
  const { payeeName } = await findNamedShare(tx, sql`s.id = ${share.id}`);
  // "·" is outside the SMS alphabet, and would more than double the price of the text.
  const what = share.description.replaceAll(' · ', ', ');
  const ask = `${firstName(payeeName)} asks for ${formatKwacha(share.amountMwk)} (${what})`;
  await queueText(tx, {
    ...text,
    body: `Bwalo${isReminder ? ' reminder' : ''}: ${ask}. Pay at ${payUrlOf(tx, share)}`,
    causedById: share.payeeId,
    aboutId: share.id,
  });
}
