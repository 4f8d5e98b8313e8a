import { customAlphabet } from 'nanoid';
import { insertRows, newId } from '../../../db/query';
import type { Tx } from '../../../runtime/context';
import { Transfer } from '../Transfer';

// No 0, 1, I or O: references get read out over the phone.
const randomPart = customAlphabet('23456789ABCDEFGHJKLMNPQRSTUVWXYZ', 18);

type TransferTerms = Pick<Transfer, 'shareId' | 'kind' | 'phone' | 'amountMwk'> & Partial<Transfer>;

export const sendAfterCommit = (tx: Tx) => tx.afterCommit(() => tx.wake('transfers'));

export function newTransfer(tx: Tx, terms: TransferTerms): Transfer {
  return {
    id: newId(),
    reference: `BW${randomPart()}`,
    collectionId: null,
    movedMwk: null,
    feeMwk: 0,
    state: 'open',
    failure: null,
    attention: null,
    reviewedAt: null,
    claims: 0,
    isAcknowledged: false,
    nextCheckAt: tx.now,
    causedById: null,
    isOwnWallet: false,
    createdAt: tx.now,
    endedAt: null,
    ...terms,
  };
}

/** Records a transfer as due. The provider hears of it only after the commit, from due work. */
export async function addTransfer(tx: Tx, terms: TransferTerms): Promise<void> {
  await insertRows(tx, Transfer, [newTransfer(tx, terms)]);
  sendAfterCommit(tx);
}
