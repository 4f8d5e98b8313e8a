import type { ShareBrief } from '@bwalo/core/api/payments';
import { Pill, type PillProps } from '@/shared/Pill';

const STATUSES: Record<ShareBrief['status'], Required<PillProps>> = {
  pending: { label: 'Pending', icon: 'clock-outline', tone: 'neutral' },
  requested: { label: 'Requested', icon: 'progress-clock', tone: 'waiting' },
  paid: { label: 'Paid', icon: 'check', tone: 'good' },
  failed: { label: 'Failed', icon: 'alert-circle-outline', tone: 'bad' },
  waived: { label: 'Waived', icon: 'minus-circle-outline', tone: 'neutral' },
};

export function ShareStatusPill({ share }: { share: Pick<ShareBrief, 'status'> }) {
  return <Pill {...STATUSES[share.status]} />;
}
