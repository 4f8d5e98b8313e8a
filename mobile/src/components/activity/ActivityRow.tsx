import type { Activity, ActivityKind } from '@bwalo/core/api/activity';
import { formatAgo } from '@bwalo/core/rules/time';
import type { Tone } from '@/constants/theme';
import { useOpenLink } from '@/navigation/useOpenLink';
import { IconDisc, type IconName } from '@/shared/Icon';
import { Row } from '@/shared/Row';
import { Text } from '@/shared/Text';

const DISCS: Record<ActivityKind, { name: IconName; tone?: Tone }> = {
  added: { name: 'account-plus-outline' },
  asked: { name: 'cellphone-key', tone: 'waiting' },
  paid: { name: 'check', tone: 'good' },
  failed: { name: 'alert-circle-outline', tone: 'bad' },
  returned: { name: 'cash-refund', tone: 'good' },
  changed: { name: 'pencil-outline' },
  cancelled: { name: 'cancel', tone: 'neutral' },
  reminder: { name: 'bell-ring-outline', tone: 'waiting' },
  score: { name: 'scoreboard-outline' },
  rating: { name: 'chart-line' },
  follow: { name: 'account-heart-outline' },
  tournament: { name: 'trophy-outline' },
  order: { name: 'shopping-outline' },
};

export function ActivityRow({
  activity,
  isNew,
  now,
}: {
  activity: Activity;
  isNew: boolean;
  now: number;
}) {
  const open = useOpenLink();
  return (
    <Row
      title={activity.title}
      wholeTitle
      detail={
        <>
          {`${activity.detail}\n`}
          <Text variant={isNew ? 'label' : 'caption'} colour="primary">
            {`${isNew ? 'New · ' : ''}${formatAgo(activity.createdAt, now)}`}
          </Text>
        </>
      }
      leading={<IconDisc {...DISCS[activity.kind]} />}
      onPress={() => open(activity.link)}
    />
  );
}
