import type { ReceiptStep } from '@bwalo/core/api/payments';
import type { PlayerCtx } from '../../../runtime/context';
import { Transfer } from '../Transfer';
import { getShare } from './views';

function stepsOf(transfer: Transfer): ReceiptStep[] {
  const { kind, state, reference, createdAt, endedAt } = transfer;
  const amountMwk = transfer.movedMwk ?? transfer.amountMwk;
  const step = (name: ReceiptStep['step'], at: Date | null): ReceiptStep[] =>
    at ? [{ step: name, at: at.toISOString(), amountMwk, reference }] : [];

  if (kind !== 'collection') {
    return state === 'paid' ? step(kind === 'payout' ? 'paid_out' : 'returned', endedAt) : [];
  }
  const hasEnded = state === 'paid' || state === 'failed' || state === 'reversed';
  return [...step('requested', createdAt), ...(hasEnded ? step(state, endedAt) : [])];
}

export async function getReceipt(ctx: PlayerCtx, { id }: { id: string }) {
  const share = await getShare(ctx, { id });
  const transfers = await ctx.db.find(Transfer, { where: { shareId: id }, order: { id: 'ASC' } });
  return { share, steps: transfers.flatMap(stepsOf).sort((a, b) => a.at.localeCompare(b.at)) };
}
