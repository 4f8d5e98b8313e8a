import { formatKwacha } from '@bwalo/core/rules/kwacha';
import sql from 'sql-template-tag';
import { In } from 'typeorm';
import { selectRows } from '../../../db/query';
import type { Tx } from '../../../runtime/context';
import { User } from '../../players/entities';
import type { Share } from '../Share';
import { hasGuestPayee } from '../shares/actions';
import { tellPayer } from '../shares/notices';
import { Transfer } from '../Transfer';
import { addTransfer, sendAfterCommit } from './newTransfer';

export async function payeeWallet(tx: Tx, share: Share): Promise<string | null> {
  if (hasGuestPayee(share) || !share.payeeId) return share.guestWallet ?? share.guestPhone;
  return (await tx.db.findOneByOrFail(User, { id: share.payeeId })).wallet;
}

/** Sends a collection's money back to the wallet that it came from. */
export async function returnCollection(tx: Tx, share: Share, collection: Transfer): Promise<void> {
  const amountMwk = collection.movedMwk ?? collection.amountMwk;
  const { id: collectionId, phone } = collection;
  await addTransfer(tx, { shareId: share.id, kind: 'return', collectionId, phone, amountMwk });
  await tellPayer(tx, share, {
    kind: 'returned',
    title: `${formatKwacha(amountMwk)} is on its way back to you`,
    detail: `That amount is no longer owed for ${share.description}.`,
    alert: true,
  });
}

/** Calls off a collection's payout or return, unless a worker may already have sent it. */
export async function stopUnsent(tx: Tx, collectionId: string): Promise<boolean> {
  const { affected } = await tx.db.update(
    Transfer,
    { collectionId, state: In(['held', 'open']), claims: 0 },
    { state: 'stopped', nextCheckAt: null, endedAt: tx.now },
  );
  return !!affected;
}

/** Points payouts that haven't left yet at a player's new wallet, and sends them now. */
export async function redirectPayouts(tx: Tx, player: { id: string; wallet: string }) {
  await selectRows(
    tx,
    sql`UPDATE transfers t SET phone = ${player.wallet},
          next_check_at = CASE WHEN t.state = 'open' THEN ${tx.now}::timestamptz END
        FROM shares s
        WHERE s.id = t.share_id AND s.payee_id = ${player.id}
          AND s.settled_by IS DISTINCT FROM 'own' AND s.payout <> 'in_wallet'
          AND t.kind = 'payout' AND t.state IN ('held', 'open') AND t.claims = 0`,
  );
  sendAfterCommit(tx);
}
