import type { Order } from '@bwalo/core/api/orders';
import { firstName } from '@bwalo/core/rules/text';
import { formatDayTime } from '@bwalo/core/rules/time';
import type { TimelineStep } from '@/shared/Timeline';

function cancellation({ cancelledBy, otherName }: Order, isBuyer: boolean): string {
  if (cancelledBy === 'deadline') return 'Released: not paid in 24 hours';
  return `Cancelled by ${(cancelledBy === 'buyer') === isBuyer ? 'you' : firstName(otherName)}`;
}

/** The four steps of an order, or those that it took before it was cancelled. */
export function stepsOf(order: Order, isBuyer: boolean): TimelineStep[] {
  const other = firstName(order.otherName);
  const steps = [
    { title: 'Reserved', at: order.createdAt },
    { title: 'Paid', at: order.paidAt, wait: `Waiting for ${isBuyer ? 'you' : other} to pay` },
    {
      title: 'Ready',
      at: order.readyAt,
      wait: isBuyer ? `${other} is getting it ready` : `Tell ${other} when it can be collected`,
    },
    {
      title: 'Collected',
      at: order.status === 'collected' ? order.endedAt : null,
      wait: isBuyer ? 'Bring your pickup code' : `Ask ${other} for the pickup code`,
    },
  ];
  const taken = steps.flatMap(({ title, at }): TimelineStep[] =>
    at ? [{ title, detail: formatDayTime(at), state: 'done' }] : [],
  );
  if (order.status === 'collected') return taken;
  if (order.endedAt) {
    const title = cancellation(order, isBuyer);
    return [...taken, { title, detail: formatDayTime(order.endedAt), state: 'failed' }];
  }
  const ahead = steps
    .slice(taken.length)
    .map(({ title, wait }, index): TimelineStep =>
      index === 0 ? { title, detail: wait, state: 'current' } : { title, state: 'ahead' },
    );
  return [...taken, ...ahead];
}
