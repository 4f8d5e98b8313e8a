import type { MatchSummary } from '@bwalo/core/api/matches';
import { spotsLeft } from '@bwalo/core/rules/openSeats';
import { formatInMalawi, formatTimeSpan } from '@bwalo/core/rules/time';
import { useWindowDimensions } from 'react-native';
import { AvatarStack } from '@/shared/Avatar';
import { DateTile } from '@/shared/DateTile';
import { Inline, Stack } from '@/shared/Layout';
import { Text } from '@/shared/Text';

export { spotsLeft };

/** The top line of any card about a match: its day, its club and who is in. */
export function MatchHeadline({ match, detail }: { match: MatchSummary; detail?: string }) {
  const names = [
    ...match.players.map(({ name }) => name),
    ...Array<null>(spotsLeft(match)).fill(null),
  ];
  const when = `${formatInMalawi(match.start, 'd MMM')} · ${formatTimeSpan(match.start, match.durationMin)}`;
  const isNarrow = useWindowDimensions().width < 360;
  return (
    <Inline gap={isNarrow ? 'sm' : 'md'}>
      <DateTile date={match.start} />
      <Stack gap="none" grow>
        <Text variant="strong" lines={2}>
          {match.club.name}
        </Text>
        <Text variant="caption">{detail ?? when}</Text>
      </Stack>
      <AvatarStack names={names} size={isNarrow ? 28 : 32} />
    </Inline>
  );
}
