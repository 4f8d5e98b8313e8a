import type { ReceiptStep, Share } from '@bwalo/core/api/payments';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { firstName } from '@bwalo/core/rules/text';
import { formatDayTime } from '@bwalo/core/rules/time';
import type { TimelineStep } from '@/shared/Timeline';

const ENDINGS = { cash: 'Paid in cash', waiver: 'Waived', void: 'No longer owed' };

/** What has happened to a share's money, then what is still to come. */
export function timelineOf(share: Share, steps: ReceiptStep[], myId: string): TimelineStep[] {
  const inWallet =
    share.payeeId === myId ? 'In your wallet' : `In ${firstName(share.payeeName)}'s wallet`;
  const past = steps.map(({ step, at, amountMwk, reference }): TimelineStep => {
    const titles = {
      requested: 'Requested',
      failed: 'Failed',
      paid: 'Paid',
      reversed: 'Reversed by the network',
      paid_out: inWallet,
      returned: `${formatKwacha(amountMwk)} returned`,
    };
    const state = step === 'failed' || step === 'reversed' ? 'failed' : 'done';
    const otherReference = reference === share.reference ? '' : ` · ${reference}`;
    return { title: titles[step], detail: `${formatDayTime(at)}${otherReference}`, state };
  });

  const timeline: TimelineStep[] = [
    { state: 'done', title: 'Recorded', detail: formatDayTime(share.createdAt) },
    ...past,
  ];
  const { settledBy, settledAt, status, payout } = share;
  if (!settledAt) {
    const isOpen = status === 'requested';
    timeline.push({
      state: isOpen ? 'current' : 'ahead',
      title: isOpen ? 'Waiting for the PIN' : 'Paid',
    });
  } else if (settledBy === 'cash' || settledBy === 'waiver' || settledBy === 'void') {
    return [
      ...timeline,
      { state: 'done', title: ENDINGS[settledBy], detail: formatDayTime(settledAt) },
    ];
  }
  if (payout === 'held')
    timeline.push({ state: 'current', title: 'Held until the order is collected' });
  if (payout === 'on_its_way') timeline.push({ state: 'current', title: 'On its way' });
  return payout === 'in_wallet' ? timeline : [...timeline, { state: 'ahead', title: inWallet }];
}
