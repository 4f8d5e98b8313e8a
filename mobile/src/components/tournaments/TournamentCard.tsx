import type { TournamentSummary } from '@bwalo/core/api/tournamentShapes';
import { teamName } from '@bwalo/core/rules/fixtures';
import { plural } from '@bwalo/core/rules/text';
import { atMalawiTime, toMs } from '@bwalo/core/rules/time';
import { useNow } from '@/hooks/useNow';
import { useOpenLink } from '@/navigation/useOpenLink';
import { Card } from '@/shared/Card';
import { DateTile } from '@/shared/DateTile';
import { Icon } from '@/shared/Icon';
import { Inline, Stack } from '@/shared/Layout';
import { Pill, type PillProps } from '@/shared/Pill';
import { Text } from '@/shared/Text';
import { Touchable } from '@/shared/Touchable';
import { FillBar } from './FillBar';
import { feeOf, takesEntries, whenOf } from './reading';

function stateOf(tournament: TournamentSummary, now: number): PillProps {
  const { status, playedCount, entriesCloseAt, maxTeams, teamCount } = tournament;
  if (status === 'running') {
    return playedCount > 0 || toMs(entriesCloseAt) <= now
      ? { label: 'Live', tone: 'bad', icon: 'access-point' }
      : { label: 'Draw is out', icon: 'tournament' };
  }
  const closed = { tone: 'neutral', icon: 'lock-outline' } as const;
  if (!takesEntries(tournament, now)) return { ...closed, label: 'Entries closed' };
  if (teamCount >= maxTeams) return { ...closed, label: 'Full' };
  return { label: `${plural(maxTeams - teamCount, 'place')} left` };
}

function Progress({ tournament }: { tournament: TournamentSummary }) {
  const { status, teamCount, maxTeams, playedCount, matchCount, winners } = tournament;
  const now = useNow();
  if (winners) {
    return (
      <Inline>
        <Icon name="trophy" size={20} colour="waiting" />
        <Stack grow>
          <Text variant="strong" lines={1}>{`${teamName(winners)} won`}</Text>
        </Stack>
        <Text variant="caption">{plural(teamCount, 'team')}</Text>
      </Inline>
    );
  }
  const isOpen = status === 'open';
  return (
    <>
      <FillBar fraction={isOpen ? teamCount / maxTeams : playedCount / matchCount} />
      <Inline wrap justify="space-between">
        <Inline>
          <Pill {...stateOf(tournament, now)} />
          {tournament.isEntered && <Pill tone="good" icon="check" label="You're in" />}
        </Inline>
        <Text variant="caption">
          {isOpen ? feeOf(tournament) : `${playedCount} of ${matchCount} played`}
        </Text>
      </Inline>
    </>
  );
}

export function TournamentCard({ tournament }: { tournament: TournamentSummary }) {
  const { id, name, club, start } = tournament;
  const open = useOpenLink();
  return (
    <Touchable onPress={() => open({ type: 'tournament', id })}>
      <Card>
        <Inline gap="md">
          <DateTile date={atMalawiTime(start)} />
          <Stack gap="none" grow>
            <Text variant="heading" lines={2}>
              {name}
            </Text>
            <Text variant="caption" lines={1}>{`${club.name} · ${club.city}`}</Text>
            <Text variant="caption">{whenOf(tournament)}</Text>
          </Stack>
          <Icon name="chevron-right" colour="muted" />
        </Inline>
        <Progress tournament={tournament} />
      </Card>
    </Touchable>
  );
}
