import type { Tournament, TournamentTeam } from '@bwalo/core/api/tournamentShapes';
import { plural } from '@bwalo/core/rules/text';
import { formatNearDay, later, MINUTE, timeOf } from '@bwalo/core/rules/time';
import { useMe } from '@/hooks/api/me';
import { useNow } from '@/hooks/useNow';
import { AvatarStack } from '@/shared/Avatar';
import { FeatureCard } from '@/shared/Card';
import { Icon } from '@/shared/Icon';
import { Inline, Stack } from '@/shared/Layout';
import { Note } from '@/shared/Note';
import { Text } from '@/shared/Text';
import { FillBar } from '../FillBar';
import { NextMatchCard } from '../NextMatchCard';
import { feeOf, involves, sidesOf, takesEntries, teamById, teamOfPlayer, whenOf } from '../reading';
import type { PartProps } from './openSheet';

function Places({ tournament }: { tournament: Tournament }) {
  const { teams, maxTeams } = tournament;
  const left = maxTeams - teams.length;
  const whileOpen = left > 0 ? `${plural(left, 'place')} left` : 'Full';
  return (
    <FeatureCard>
      <Inline gap="md">
        <Stack gap="none" grow>
          <Text colour="onDarkMuted">{whenOf(tournament)}</Text>
          <Text variant="display" colour="onDark" aria-live="polite">
            {takesEntries(tournament, useNow()) ? whileOpen : 'Entries closed'}
          </Text>
        </Stack>
        <Icon name="trophy-outline" size={40} colour="ball" />
      </Inline>
      <FillBar onDark fraction={teams.length / maxTeams} />
      <Inline wrap justify="space-between">
        <Text colour="onDark">{`${teams.length} of ${maxTeams} teams`}</Text>
        <Text variant="strong" colour="onDark">
          {feeOf(tournament)}
        </Text>
      </Inline>
    </FeatureCard>
  );
}

function Progress({ tournament: { matches, matchMinutes } }: { tournament: Tournament }) {
  const left = matches.filter(({ winnerTeamId }) => !winnerTeamId);
  const played = matches.length - left.length;
  const finish = later(left.at(-1)?.start ?? 0, matchMinutes * MINUTE);
  return (
    <FeatureCard>
      <Stack gap="none">
        <Text variant="heading" colour="onDark" aria-live="polite">
          {`${played} of ${matches.length} matches played`}
        </Text>
        <Text variant="caption" colour="onDarkMuted">
          {`Due to finish ${formatNearDay(finish, useNow())} at ${timeOf(finish)}`}
        </Text>
      </Stack>
      <FillBar onDark fraction={played / matches.length} />
    </FeatureCard>
  );
}

function Winners({ tournament, team }: { tournament: Tournament; team: TournamentTeam }) {
  const names = team.players.map(({ name }) => name);
  const final = tournament.matches.find(({ bracket }) => bracket?.depth === 0);
  const beaten = final && sidesOf(tournament, final).find((side) => side.team !== team);
  return (
    <FeatureCard>
      <Stack gap="sm" align="center">
        <Inline gap="xs">
          <Icon name="trophy" colour="ball" />
          <Text variant="strong" colour="ball">
            Winners
          </Text>
        </Inline>
        <AvatarStack names={names} size={60} />
        <Stack gap="none">
          <Text variant="heading" colour="onDark" centred>
            {names.join(' and ')}
          </Text>
          <Text variant="caption" colour="onDarkMuted" centred>
            {beaten ? `Beat ${beaten.name} in the final` : 'The best record in the groups'}
          </Text>
        </Stack>
      </Stack>
    </FeatureCard>
  );
}

/** What matters most now: the places left, the viewer's next match, progress, or the winners. */
export function Hero({ tournament, show }: PartProps) {
  const myTeam = teamOfPlayer(tournament, useMe().id);
  const winners = teamById(tournament, tournament.winnerTeamId);
  if (tournament.status === 'open') return <Places tournament={tournament} />;
  if (winners) return <Winners tournament={tournament} team={winners} />;
  if (tournament.status === 'cancelled') {
    const text = 'Unpaid fees are waived, and the organiser owes back any that were paid.';
    return <Note tone="neutral" icon="cancel" title="Cancelled" text={text} />;
  }
  const next = tournament.matches.find(
    (one) => involves(one, myTeam?.id) && !one.winnerTeamId && !one.reported,
  );
  if (!next) return <Progress tournament={tournament} />;
  return (
    <NextMatchCard
      fixture={next}
      remark={`v ${sidesOf(tournament, next).find(({ team }) => team !== myTeam)?.name}`}
      onPress={() => show({ kind: 'fixture', id: next.id })}
    />
  );
}
