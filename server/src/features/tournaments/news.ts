import { describeFixture } from '@bwalo/core/rules/fixtures';
import { formatDayTime, toMs } from '@bwalo/core/rules/time';
import type { Tx } from '../../runtime/context';
import { type Notice, notify } from '../activity/notify';
import type { Fixture, Tournament } from './entities';
import { type LockedTournament, playersOf } from './lockTournament';

export const tell = (
  tx: Tx,
  userIds: string[],
  { id, name }: Pick<Tournament, 'id' | 'name'>,
  notice: Pick<Notice, 'title'> & Partial<Notice>,
) =>
  notify(tx, userIds, {
    kind: 'tournament',
    detail: name,
    link: { type: 'tournament', id },
    ...notice,
  });

/** Tells each team of its first match among these, so that a delay is one notice and not five. */
export async function tellOfFixtures(
  tx: Tx,
  { tournament, teams }: LockedTournament,
  fixtures: Fixture[],
  title: string,
): Promise<void> {
  const toPlay = fixtures
    .filter(({ winnerTeamId }) => !winnerTeamId)
    .sort((a, b) => toMs(a.start) - toMs(b.start));
  await Promise.all(
    teams.map(async (team) => {
      const first = toPlay.find(({ teamAId, teamBId }) => [teamAId, teamBId].includes(team.id));
      if (!first) return;
      const detail = `${describeFixture(first, formatDayTime)} · ${tournament.name}`;
      await tell(tx, playersOf([team]), tournament, { title, detail, alert: true });
    }),
  );
}

/** It names nobody, since a stored name would outlive a deleted account. */
export async function tellOfWinners(tx: Tx, { tournament, teams }: LockedTournament) {
  const winners = teams.filter(({ id }) => id === tournament.winnerTeamId);
  const others = teams.filter((team) => !winners.includes(team));
  await Promise.all([
    tell(tx, playersOf(winners), tournament, { title: 'You won the tournament', alert: true }),
    tell(tx, playersOf(others), tournament, { title: 'The final results are in' }),
  ]);
}
