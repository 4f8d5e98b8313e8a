import { CHART_POINTS, type Profile, type RatingPoint } from '@bwalo/core/api/profiles';
import { describeLevel, formatRating } from '@bwalo/core/rules/level';
import { MATCHES_TO_BE_RANKED } from '@bwalo/core/rules/rankings';
import { formatChange } from '@bwalo/core/rules/rating';
import { groupDigits } from '@bwalo/core/rules/text';
import { DAY, formatInMalawi, toMs } from '@bwalo/core/rules/time';
import { useState } from 'react';
import { RankingProgress } from '@/components/rankings/RankingProgress';
import { useWholeHistory } from '@/hooks/api/profiles';
import { useNow } from '@/hooks/useNow';
import { Card } from '@/shared/Card';
import { ChoiceChips } from '@/shared/Chip';
import { FieldError } from '@/shared/FieldFrame';
import { Inline, Stack } from '@/shared/Layout';
import { Pill } from '@/shared/Pill';
import { Text } from '@/shared/Text';
import { RatingChart } from './RatingChart';

const SPANS = [
  { value: false, label: `Last ${CHART_POINTS}` },
  { value: true, label: 'All time' },
];

const TRENDS = [
  { tone: 'bad', icon: 'trending-down' },
  { tone: 'neutral', icon: 'trending-neutral' },
  { tone: 'good', icon: 'trending-up' },
] as const;

function Trend({ first, rating }: { first: RatingPoint; rating: number }) {
  const change = rating - first.before;
  const since = formatInMalawi(
    first.at,
    useNow() - toMs(first.at) > 300 * DAY ? 'MMM yyyy' : 'd MMM',
  );
  return (
    <Pill {...TRENDS[Math.sign(change) + 1]} label={`${formatChange(change)} since ${since}`} />
  );
}

export function LevelCard({ profile }: { profile: Profile }) {
  const { id, rating, matchCount, winCount } = profile;
  const [isAllTime, setAllTime] = useState(false);
  const whole = useWholeHistory(isAllTime ? { id } : null);
  const points = whole.data?.items ?? profile.history;
  const [first] = points;
  const record = `won ${groupDigits(winCount)} of ${groupDigits(matchCount)}`;
  return (
    <Card>
      <Stack gap="none">
        <Text variant="caption">Level</Text>
        <Inline justify="space-between" wrap>
          <Text variant="display">{formatRating(rating)}</Text>
          {first && <Trend first={first} rating={rating} />}
        </Inline>
        <Text variant="caption">
          {`${describeLevel(rating).name} · ${matchCount > 0 ? record : 'self-rated until the first confirmed match'}`}
        </Text>
      </Stack>
      <RatingChart key={`${first?.matchId} ${points.length}`} points={points} />
      {profile.hasOlderHistory && (
        <ChoiceChips options={SPANS} value={isAllTime} onChange={setAllTime} />
      )}
      <FieldError message={whole.error?.message} />
      {matchCount < MATCHES_TO_BE_RANKED && <RankingProgress matchCount={matchCount} />}
    </Card>
  );
}
