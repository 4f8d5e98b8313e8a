import type { MatchSummary } from '@bwalo/core/api/matches';
import { spotsLeft } from '@bwalo/core/rules/openSeats';
import { formatInMalawi, formatTimeSpan } from '@bwalo/core/rules/time';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { AvatarStack } from '@/shared/Avatar';
import { DateTile } from '@/shared/DateTile';
import { Inline, Stack } from '@/shared/Layout';
import { Text } from '@/shared/Text';

/** The top line of any card about a match: its day, its club and who is in. */
export function MatchHeadline({ match, detail }: { match: MatchSummary; detail?: string }) {
  const names = [
    ...match.players.map(({ name }) => name),
    ...Array<null>(spotsLeft(match)).fill(null),
  ];
  const when = `${formatInMalawi(match.start, 'd MMM')} · ${formatTimeSpan(match.start, match.durationMin)}`;
  const isNarrow = useIsNarrow();
  return (
    <Inline gap={isNarrow ? 'sm' : 'md'}>
      <DateTile date={match.start} />
      <Stack gap="none" grow>
        <Text variant="strong" lines={2}>
          {match.club.name}
        </Text>
        <Text variant="caption">{detail ?? when}</Text>
      </Stack>
      {isNarrow ? (
        <Stack gap="none">
          <AvatarStack names={names.slice(0, 2)} size={28} />
          <AvatarStack names={names.slice(2)} size={28} />
        </Stack>
      ) : (
        <AvatarStack names={names} />
      )}
    </Inline>
  );
}
