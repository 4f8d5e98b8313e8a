import type { Topic } from '@bwalo/core/api/live';
import { paymentRoutes, type Share } from '@bwalo/core/api/payments';
import { SECOND } from '@bwalo/core/rules/time';
import { useEffect } from 'react';
import { useAppDispatch, useClients } from '@/store';
import { paymentSheetSet } from '@/store/appSlice';
import { markStale } from '@/store/markStale';
import { defineList, defineRead } from './define/reads';
import { defineWrite } from './define/writes';

const topics: Topic[] = ['Money'];

export const useBalances = defineRead(paymentRoutes.balances, { topics, offline: true });
export const useBalancesByPerson = defineList(paymentRoutes.people, { topics, offline: true });
export const usePaymentHistory = defineList(paymentRoutes.history, { topics, offline: true });
export const useReceipt = defineRead(paymentRoutes.receipt, { topics, offline: true });
export const useShare = defineRead(paymentRoutes.get, { topics });

const changesShare = {
  changes: topics,
  shows: (share: Share) => useShare.entry({ id: share.id }, share),
};

export const useRequestShare = defineWrite(paymentRoutes.request, changesShare);
export const useRemind = defineWrite(paymentRoutes.remind, changesShare);
export const useMarkCash = defineWrite(paymentRoutes.cash, changesShare);
export const useWaive = defineWrite(paymentRoutes.waive, changesShare);
export const useUndoMark = defineWrite(paymentRoutes.undo, changesShare);

/** Opens the payment sheet on a share, or closes it. */
export function usePaymentSheet() {
  const dispatch = useAppDispatch();
  return (shareId: string | null) => void dispatch(paymentSheetSet(shareId));
}

/** Asks after a requested share, less and less often, in case the socket's news doesn't come. */
export function usePollWhileRequested(share: Share | undefined): void {
  const dispatch = useAppDispatch();
  const { http } = useClients();
  // Only payer and payee have the link, and only they may read the share by itself.
  const id = share?.status === 'requested' && share.payUrl ? share.id : null;

  useEffect(() => {
    if (!id) return;
    let timer: ReturnType<typeof setTimeout> | null = null;
    async function poll(waitedMs: number) {
      const { data } = await http.send<Share>({ ...paymentRoutes.get, input: { id } });
      if (data && data.status !== 'requested') dispatch(markStale(topics));
      if (timer) pollIn(Math.min(waitedMs * 1.5, 30 * SECOND));
    }
    const pollIn = (ms: number) => (timer = setTimeout(() => void poll(ms), ms));
    pollIn(2 * SECOND);
    return () => {
      if (timer) clearTimeout(timer);
      timer = null;
    };
  }, [id, http, dispatch]);
}
