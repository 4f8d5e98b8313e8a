import { customAlphabet } from 'nanoid';
import { newId } from '../../../db/query';
import type { Share } from '../Share';

type ShareTerms = Pick<
  Share,
  | 'subjectType'
  | 'subjectId'
  | 'description'
  | 'debtor'
  | 'priceMwk'
  | 'kind'
  | 'amountMwk'
  | 'payerId'
  | 'payeeId'
  | 'guestName'
  | 'guestPhone'
  | 'holdsPayout'
  | 'remindAt'
>;

// Letters and digits only: chat apps read _ as italics and leave a last - out of the link.
export const newPayToken = customAlphabet(
  '23456789abcdefghijkmnpqrstuvwxyzABCDEFGHJKLMNPQRSTUVWXYZ',
  22,
);

export const newShare = (terms: ShareTerms, now: Date): Share => ({
  ...terms,
  id: newId(),
  payToken: newPayToken(),
  guestWallet: null,
  status: 'pending',
  settledBy: null,
  settledAt: null,
  markedById: null,
  reference: null,
  wallet: null,
  instructions: null,
  failure: null,
  payout: null,
  askedAt: null,
  remindedByHandAt: null,
  remindersSent: 0,
  createdAt: now,
});
