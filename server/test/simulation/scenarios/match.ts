import { DAY, later } from '@bwalo/core/rules/time';
import { lineup } from '../../../../dev/server/demo/matches';
import { addClub } from '../../../src/features/clubs/directory';
import { createMatch } from '../../../src/features/matches/create';
import { cancelMatch, editMatch } from '../../../src/features/matches/edit';
import { leaveMatch } from '../../../src/features/matches/seating';

export async function matchScenario({ services, people: [organiser, ...friends], chance, as }) {
  let seated = friends.slice(0, 3);
  let costMwk = 20_000;
  let eachMwk = 5_000;
  const { id } = await as(organiser, createMatch, {
    clubId: (await as(organiser, addClub, { name: 'Area 43 Padel', city: 'Lilongwe' })).id,
    start: later(services.clock.now(), 2 * DAY).toISOString(),
    durationMin: 90,
    costMwk,
    players: lineup(seated),
  });

  async function edit(nextCost, nextSeated) {
    if (!(await as(organiser, editMatch, { id, costMwk: nextCost, players: lineup(nextSeated) })))
      return;
    [costMwk, seated, eachMwk] = [
      nextCost,
      nextSeated,
      Math.round(nextCost / (nextSeated.length + 1)),
    ];
  }
  const reprice = () => edit(chance.pick([0, 16_000, 20_000, 20_002, 24_000, 31_111]), seated);
  const reseat = () => edit(costMwk, friends.filter(() => chance.odds(0.75)).slice(0, 3));
  const leave = async () => {
    const friend = chance.pick(friends);
    if (await as(friend, leaveMatch, { id })) seated = seated.filter((other) => other !== friend);
  };
  const cancel = async () => {
    if (await as(organiser, cancelMatch, { id })) seated = [];
  };

  return {
    subjectId: id,
    payeeId: organiser.id,
    moves: [reprice, reprice, reprice, reprice, reseat, reseat, reseat, leave, leave, cancel],
    priceFor: (person) => (seated.includes(person) ? eachMwk : 0),
  };
}
