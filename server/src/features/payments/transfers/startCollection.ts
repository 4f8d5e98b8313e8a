import { DAY, later } from '@bwalo/core/rules/time';
import { In, MoreThan } from 'typeorm';
import { insertIfNew, lock } from '../../../db/query';
import type { Tx } from '../../../runtime/context';
import { conflict, limitReached } from '../../../runtime/refusal';
import { User } from '../../players/entities';
import type { Share } from '../Share';
import { canReachPayee } from '../shares/actions';
import { changeShare } from '../shares/changeShare';
import { Transfer } from '../Transfer';
import { newTransfer, sendAfterCommit } from './newTransfer';

const OWN_ATTEMPTS_A_DAY = 10;
const UNPAID_PROMPTS_A_WALLET = 3;
const UNPAID_PROMPTS_IN_ALL = 20;

interface Prompt {
  wallet: string;
  causedById: string;
}

const today = (tx: Tx) => MoreThan(later(tx.now, -DAY));

async function limitOwnAttempts(tx: Tx, share: Share): Promise<void> {
  const attempts = { shareId: share.id, isOwnWallet: true, createdAt: today(tx) };
  if ((await tx.db.countBy(Transfer, attempts)) > OWN_ATTEMPTS_A_DAY) {
    throw limitReached(`You can try one share ${OWN_ATTEMPTS_A_DAY} times a day.`);
  }
}

/** Open prompts count too, or a burst would get past the limit before the first one ended. */
async function limitPromptsToOthers(tx: Tx, { wallet, causedById }: Prompt): Promise<void> {
  await lock(tx, `limits:${causedById}`);
  const unpaid = await tx.db.findBy(Transfer, {
    causedById,
    isOwnWallet: false,
    state: In(['open', 'failed']),
    createdAt: today(tx),
  });
  const advice = 'The payer can still pay in the app.';
  if (unpaid.filter(({ phone }) => phone === wallet).length > UNPAID_PROMPTS_A_WALLET) {
    throw limitReached(
      `One wallet gets ${UNPAID_PROMPTS_A_WALLET} unpaid prompts a day. ${advice}`,
    );
  }
  if (unpaid.length > UNPAID_PROMPTS_IN_ALL) {
    throw limitReached(`One player sends ${UNPAID_PROMPTS_IN_ALL} unpaid prompts a day. ${advice}`);
  }
}

/** Sends a PIN prompt for an unpaid share whose bill is locked, unless one is already open. */
export async function startCollection(tx: Tx, share: Share, prompt: Prompt) {
  if (!canReachPayee(share)) throw conflict('This guest has no number, so refund them in cash.');
  const { wallet, causedById } = prompt;
  const causer = await tx.db.findOneByOrFail(User, { id: causedById });
  if (causer.suspendedAt) throw conflict("This share can't be paid by link now.");
  const isOwnWallet = wallet === causer.phone || wallet === causer.wallet;

  const collection = newTransfer(tx, {
    shareId: share.id,
    kind: 'collection',
    phone: wallet,
    amountMwk: share.amountMwk,
    causedById,
    isOwnWallet,
  });
  if (!(await insertIfNew(tx, Transfer, collection))) return undefined;
  await (isOwnWallet ? limitOwnAttempts(tx, share) : limitPromptsToOthers(tx, prompt));
  sendAfterCommit(tx);

  const { reference } = collection;
  await changeShare(tx, share, { status: 'requested', reference, wallet, failure: null });
  return collection;
}
