import type { TournamentTeam } from '@bwalo/core/api/tournamentShapes';
import { teamName } from '@bwalo/core/rules/fixtures';
import { formatRating } from '@bwalo/core/rules/level';
import { firstName } from '@bwalo/core/rules/text';
import { AvatarStack } from '@/shared/Avatar';
import { Pill } from '@/shared/Pill';
import { Row } from '@/shared/Row';
import type { ShowSheet } from '../detail/openSheet';

export function TeamRow({ team, show }: { team: TournamentTeam; show: ShowSheet }) {
  const { id, players, seed, hasRetired } = team;
  const levels = players.map(
    ({ name, rating }) => `${firstName(name)}\u00a0${formatRating(rating)}`,
  );
  return (
    <Row
      title={teamName(players)}
      detail={levels.join(', ')}
      leading={<AvatarStack names={players.map(({ name }) => name)} />}
      trailing={
        hasRetired ? (
          <Pill tone="neutral" label="Retired" />
        ) : (
          seed !== null && <Pill label={`Seed ${seed}`} />
        )
      }
      onPress={() => show({ kind: 'team', id })}
    />
  );
}
