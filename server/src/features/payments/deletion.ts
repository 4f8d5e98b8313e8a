import sql from 'sql-template-tag';
import { lock, selectRow, selectRows } from '../../db/query';
import type { Ctx, Tx } from '../../runtime/context';
import { conflict } from '../../runtime/refusal';
import { Share } from './Share';
import { settleShare } from './shares/changeShare';
import { selectShares } from './shares/views';

const theirs = (id: string) =>
  sql`(s.payer_id = ${id} OR s.payee_id = ${id}) AND s.settled_by IS DISTINCT FROM 'own'`;

const unpaidShares = (ctx: Ctx, id: string) =>
  selectShares(ctx, sql`WHERE ${theirs(id)} AND s.settled_at IS NULL ORDER BY s.subject_id`);

const REFUND_OWED = 'You owe someone a refund. Pay it first.';

const owesRefund = (unpaid: Share[], id: string) =>
  unpaid.some(({ kind, payerId }) => kind === 'refund' && payerId === id);

export async function moneyInTheWay(ctx: Ctx, { id }: { id: string }): Promise<string[]> {
  const isMoving = await selectRow(
    ctx,
    sql`SELECT 1 FROM shares s JOIN transfers t ON t.share_id = s.id
        WHERE ${theirs(id)} AND t.state = 'open'
          AND t.kind <> CASE WHEN s.payer_id = ${id} THEN 'payout' ELSE 'return' END LIMIT 1`,
  );
  return [
    ...(isMoving ? ['A payment to or from you is under way. Wait until it has ended.'] : []),
    ...(owesRefund(await unpaidShares(ctx, id), id) ? [REFUND_OWED] : []),
  ];
}

/** Locks the bills and looks again, so that no payment starts between the check and the deletion. */
export async function holdUnpaidShares(tx: Tx, player: { id: string }): Promise<void> {
  for (const { subjectId } of await unpaidShares(tx, player.id)) await lock(tx, subjectId);
  const [obstacle] = await moneyInTheWay(tx, player);
  if (obstacle) throw conflict(obstacle);
}

export async function waiveUnpaidShares(tx: Tx, { id }: { id: string }): Promise<void> {
  const unpaid = await unpaidShares(tx, id);
  // What the deletion itself has cancelled may have been paid for since the first check.
  if (owesRefund(unpaid, id)) throw conflict(REFUND_OWED);
  for (const share of unpaid) await settleShare(tx, share, 'void');
  // An undo would reopen a debt with someone who is gone.
  await selectRows(
    tx,
    sql`UPDATE shares s SET marked_by_id = NULL WHERE ${theirs(id)} AND marked_by_id IS NOT NULL`,
  );
}

/** Transfers keep the number: late money returns to it, and the provider's statement shows it. */
export async function forgetWallets(tx: Tx, { id, phone }: { id: string; phone: string }) {
  await tx.db.update(Share, { guestPhone: phone }, { guestPhone: null, guestWallet: null });
  await selectRows(
    tx,
    sql`UPDATE shares s SET wallet = NULL WHERE ${theirs(id)} AND payer_id = ${id} AND wallet IS NOT NULL`,
  );
}
