import { IsNull } from 'typeorm';
import type { Tx } from '../../../runtime/context';
import { Share } from '../Share';

/** Gives a guest's shares to the account that has just been made with their number. */
export async function linkGuest(tx: Tx, subjectId: string, debtor: string, userId: string) {
  const theirs = { subjectId, debtor };
  await tx.db.update(Share, { ...theirs, kind: 'share', payerId: IsNull() }, { payerId: userId });
  await tx.db.update(Share, { ...theirs, kind: 'refund', payeeId: IsNull() }, { payeeId: userId });
}

/** Shows a guest's shares under their own name from now on. */
export async function revealGuest(tx: Tx, subjectId: string, debtor: string): Promise<void> {
  await tx.db.update(Share, { subjectId, debtor }, { guestName: null });
}
