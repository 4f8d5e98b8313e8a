import { MATCHES_TO_BE_RANKED } from '@bwalo/core/rules/rankings';
import { Stack } from '@/shared/Layout';
import { SegmentBar } from '@/shared/SegmentBar';
import { Text } from '@/shared/Text';

export function RankingProgress({ matchCount }: { matchCount: number }) {
  return (
    <Stack gap="sm">
      <Text variant="strong">{`${matchCount} of ${MATCHES_TO_BE_RANKED} matches to be ranked`}</Text>
      <SegmentBar total={MATCHES_TO_BE_RANKED} filled={matchCount} colour="primary" />
    </Stack>
  );
}
