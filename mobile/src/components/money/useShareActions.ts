import type { Share, ShareAction } from '@bwalo/core/api/payments';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { isUnpaid, MAX_PROMPTED_MWK } from '@bwalo/core/rules/shares';
import { firstName } from '@bwalo/core/rules/text';
import { useMe } from '@/hooks/api/me';
import {
  useMarkCash,
  usePaymentSheet,
  useRemind,
  useRequestShare,
  useUndoMark,
  useWaive,
} from '@/hooks/api/payments';
import { usePlatform } from '@/services/platform';
import type { MenuItem } from '@/shared/MenuSheet';

/** What the viewer can do with a share, most useful first. */
export function useShareActions(share: Share) {
  const me = useMe();
  const { device } = usePlatform();
  const pay = usePaymentSheet();
  const request = useRequestShare();
  const remind = useRemind();
  const cash = useMarkCash();
  const waive = useWaive();
  const undo = useUndoMark();

  const { id, payUrl } = share;
  const payer = firstName(share.payerName);
  const amount = formatKwacha(share.amountMwk);
  const hasFailed = share.status === 'failed';
  const all: Record<ShareAction, MenuItem> = {
    pay: { icon: 'cellphone-key', label: hasFailed ? 'Retry' : 'Pay', onPress: () => pay(id) },
    request: {
      icon: 'send-outline',
      label: hasFailed ? 'Retry' : 'Request payment',
      onPress: () => request.run({ id }, { done: `Asked ${payer}` }),
    },
    remind: {
      icon: 'bell-ring-outline',
      label: 'Remind',
      detail: 'In the app and by text, once a day',
      onPress: () => remind.run({ id }, { done: `Reminded ${payer}` }),
    },
    cash: {
      icon: 'cash',
      label: 'Mark as paid in cash',
      onPress: () => cash.run({ id }, { done: 'Marked as paid in cash' }),
    },
    waive: {
      icon: 'hand-heart-outline',
      label: 'Waive',
      detail: 'Let it go. You can undo this',
      onPress: () => waive.run({ id }, { done: `Waived ${amount}` }),
    },
    undo: {
      icon: 'undo',
      label: share.settledBy === 'cash' ? 'Undo cash payment' : 'Undo waiver',
      onPress: () => undo.run({ id }, { done: 'Undone' }),
    },
  };

  const menu = share.actions.map((action) => all[action]);
  if (payUrl && share.payeeId === me.id && isUnpaid(share) && share.amountMwk <= MAX_PROMPTED_MWK) {
    const text = `Hi ${payer}, your ${share.kind} for ${share.description} is ${amount}. Pay by mobile money here, no app needed: ${payUrl}`;
    menu.splice(-2, 0, {
      icon: 'link-variant',
      label: 'Send pay link',
      detail: 'By WhatsApp or any other app',
      onPress: () => device.share(text),
    });
  }
  const busy = [request, remind, cash, waive, undo].some((write) => write.busy);
  return { all, menu, busy, disabledReason: request.disabledReason };
}
