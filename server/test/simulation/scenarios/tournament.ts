import { addDays, dayOf } from '@bwalo/core/rules/time';
import { Club } from '../../../src/features/clubs/Club';
import { addClub } from '../../../src/features/clubs/directory';
import { enterTeam, withdrawTeam } from '../../../src/features/tournaments/entering';
import { requestFees } from '../../../src/features/tournaments/fees';
import {
  cancelTournament,
  createTournament,
  editTournament,
} from '../../../src/features/tournaments/hosting';

export async function tournamentScenario({ services, people, chance, as }) {
  const [organiser, ...friends] = people;
  const club = await as(organiser, addClub, { name: 'Capital Courts', city: 'Lilongwe' });
  await services.dataSource.manager.update(Club, club.id, { adminIds: [organiser.id] });
  let feeMwk = 20_000;
  let teams = [];
  const { id } = JSON.parse(
    await as(organiser, createTournament, {
      clubId: club.id,
      name: 'Saturday Open',
      start: addDays(dayOf(services.clock.now()), 10),
      entryFeeMwk: feeMwk,
      maxTeams: 8,
    }),
  );

  async function enter(entrant, partner) {
    const team = await as(entrant, enterTeam, { id, partnerId: partner.id });
    if (team) teams.push({ id: team.id, players: [entrant, partner] });
  }
  const teamOf = (person) => teams.find(({ players }) => players.includes(person));
  const pairUp = () => {
    const free = people.filter((person) => !teamOf(person));
    return enter(chance.pick(free), chance.pick(free));
  };
  const withdraw = async () => {
    const team = chance.pick(teams);
    if (team && (await as(chance.pick([...team.players, organiser]), withdrawTeam, team))) {
      teams = teams.filter((other) => other !== team);
    }
  };
  const swap = () => withdraw().then(pairUp);
  const reprice = async () => {
    const entryFeeMwk = chance.pick([0, 15_001, 20_000, 30_000]);
    if (await as(organiser, editTournament, { id, entryFeeMwk })) feeMwk = entryFeeMwk;
  };
  const askEveryone = () => as(organiser, requestFees, { id });
  const cancel = async () => {
    if (await as(organiser, cancelTournament, { id })) teams = [];
  };

  await enter(friends[0], friends[1]);
  await enter(friends[2], friends[3]);
  return {
    subjectId: id,
    payeeId: organiser.id,
    moves: [pairUp, pairUp, withdraw, withdraw, swap, swap, reprice, reprice, askEveryone, cancel],
    priceFor: (person) => {
      const team = teamOf(person);
      return team ? Math[team.players[0] === person ? 'ceil' : 'floor'](feeMwk / 2) : 0;
    },
  };
}
