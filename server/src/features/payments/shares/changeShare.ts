import type { Settlement } from '@bwalo/core/rules/shares';
import { updateRow } from '../../../db/query';
import type { Tx } from '../../../runtime/context';
import { refreshPlayers } from '../../../runtime/live';
import { withdrawTexts } from '../../texts/outbox';
import { Share } from '../Share';

/** Every change to a share goes through here, so that both sides see it at once. */
export async function changeShare(tx: Tx, share: Share, changes: Partial<Share>): Promise<void> {
  await updateRow(tx, Share, share, changes);
  refreshPlayers(tx, [share.payerId, share.payeeId], ['Money']);
}

export async function settleShare(tx: Tx, share: Share, by: Settlement, changes?: Partial<Share>) {
  await changeShare(tx, share, {
    status: by === 'waiver' || by === 'void' ? 'waived' : 'paid',
    settledBy: by,
    settledAt: tx.now,
    instructions: null,
    failure: null,
    ...changes,
  });
  // A reminder made at night is still waiting for the morning.
  if (share.remindedByHandAt) await withdrawTexts(tx, share.id);
}
