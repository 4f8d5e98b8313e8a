import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { isUnpaid } from '@bwalo/core/rules/shares';
import type { PlayerTx } from '../../../runtime/context';
import { conflict, forbidden } from '../../../runtime/refusal';
import { reopenShare } from '../bills/rebalance';
import { shareSettled } from '../hooks';
import { shareActions } from './actions';
import { settleShare } from './changeShare';
import { lockOwnShare } from './lockShare';
import { tellPayer } from './notices';
import { getShare } from './views';

const onlyPayee = () => forbidden('Only the person who is owed can do that.');

const marker =
  (action: 'cash' | 'waive') =>
  async (tx: PlayerTx, { id }: { id: string }) => {
    const settlement = action === 'cash' ? 'cash' : 'waiver';
    const share = await lockOwnShare(tx, id);
    if (shareActions(share, tx.me.id, tx.now).includes(action)) {
      await settleShare(tx, share, settlement, { markedById: tx.me.id });
      const amount = formatKwacha(share.amountMwk);
      const title = action === 'cash' ? `got your ${amount} in cash` : `waived your ${amount}`;
      await tellPayer(tx, share, { kind: 'paid', title, byOther: true });
      await shareSettled.fire(tx, share);
    } else if (share.payeeId !== tx.me.id) {
      throw onlyPayee();
    } else if (share.settledBy !== settlement) {
      throw conflict(`This share is already ${share.status}.`);
    }
    return getShare(tx, { id });
  };

export const markCash = marker('cash');
export const waive = marker('waive');

export async function undoMark(tx: PlayerTx, { id }: { id: string }) {
  const share = await lockOwnShare(tx, id);
  if (shareActions(share, tx.me.id, tx.now).includes('undo')) {
    await reopenShare(tx, share, 'undo');
    const title = `marked your ${formatKwacha(share.amountMwk)} as not settled`;
    await tellPayer(tx, share, { kind: 'changed', title, byOther: true });
  } else if (share.payeeId !== tx.me.id) {
    throw onlyPayee();
  } else if (!isUnpaid(share)) {
    throw conflict('You can undo only a waiver or a cash mark that you made.');
  }
  return getShare(tx, { id });
}
