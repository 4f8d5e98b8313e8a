import { updateRow } from '../../../db/query';
import type { Outcome } from '../../../gateways/mobileMoney';
import { inTransaction, type Services } from '../../../runtime/context';
import { lockShare } from '../shares/lockShare';
import { Transfer } from '../Transfer';
import { applyToCollection } from './collectionOutcome';
import { applyToOutgoing } from './outgoingOutcome';
import { askAgainLater } from './progress';

/**
 * The one way in for news of a transfer, whether from a reply, a callback, an enquiry or the
 * operator. Applying the same news again changes nothing. Null says that the call failed.
 */
export const applyOutcome = (services: Services, reference: string, outcome: Outcome | null) =>
  inTransaction(services, async (tx) => {
    const seen = await tx.db.findOne(Transfer, { where: { reference }, select: { shareId: true } });
    if (!seen) return;
    const share = await lockShare(tx, { id: seen.shareId });
    const transfer = await tx.db.findOneByOrFail(Transfer, { reference });
    if (['held', 'stopped', 'reversed'].includes(transfer.state)) return;

    if (!outcome) return transfer.nextCheckAt ? askAgainLater(tx, transfer) : undefined;
    if (outcome.state !== 'not_found' && !transfer.isAcknowledged) {
      await updateRow(tx, Transfer, transfer, { isAcknowledged: true });
    }
    if (!transfer.collectionId) return applyToCollection(tx, share, transfer, outcome);
    const collection = await tx.db.findOneByOrFail(Transfer, { id: transfer.collectionId });
    return applyToOutgoing(tx, { share, collection, outgoing: transfer }, outcome);
  });
