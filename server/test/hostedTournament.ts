import { tournamentRoutes } from '@bwalo/core/api/tournaments';
import { addDays, atMalawiTime, dayOf } from '@bwalo/core/rules/time';
import { clubWithAdmin } from './bookableClub';
import type { TestServer } from './testServer';

const SURNAMES =
  'Banda Mhango Phiri Kalua Gondwe Chirwa Zulu Sidik Nyirenda Mwale Patel Jere Soko Tembo Nkhoma Moyo Lungu Msiska Kumwenda Chikopa Manda Sakala Mbewe Kamanga';

export const A_WINS = [
  { a: 6, b: 3 },
  { a: 6, b: 4 },
];
export const B_WINS = A_WINS.map(({ a, b }) => ({ a: b, b: a }));

/** Up to twelve pairs of new players, strongest first. */
export async function newPairs(server: TestServer, count: number) {
  const players = await Promise.all(
    SURNAMES.split(' ', count * 2).map((surname, index) =>
      server.newPlayer({ name: `Alinafe ${surname}`, level: 5 - index / 10 }),
    ),
  );
  return Array.from({ length: count }, (_, pair) => players.slice(pair * 2, pair * 2 + 2));
}

/** A free tournament, three days ahead, that new pairs have entered. By default its club is new too. */
export async function hostedTournament(server: TestServer, teamCount: number, options = {}) {
  const { club = await clubWithAdmin(server), ...details } = options;
  const { admin } = club;
  const day = addDays(dayOf(server.clock.now()), 3);
  const { id } = await admin.call(tournamentRoutes.create, {
    clubId: club.id,
    name: 'Saturday Open',
    start: day,
    entryFeeMwk: 0,
    maxTeams: 12,
    ...details,
  });
  const enter = (player, partner) =>
    player.call(tournamentRoutes.enter, { id, partnerId: partner.id });
  const pairs = await newPairs(server, teamCount);
  const teamIds = [];
  // The weakest enter first, so that seeds can't come from the order of entry.
  for (const pair of pairs.toReversed()) teamIds.unshift((await enter(...pair)).id);

  const at = (time) => atMalawiTime(day, time);
  return {
    id,
    admin,
    pairs,
    teamIds,
    at,
    enter,
    read: () => admin.call(tournamentRoutes.get, { id }),
    draw: (settings = {}) =>
      admin.call(tournamentRoutes.draw, { id, groupCount: 0, advancePerGroup: 0, ...settings }),
    result: (fixture, sets = A_WINS) =>
      admin.call(tournamentRoutes.result, { id: fixture.id, sets }),
    move: (fixture, time, rest = {}) =>
      admin.call(tournamentRoutes.move, { id: fixture.id, start: at(time).toISOString(), ...rest }),
    advanceTo: (time) => server.advance(at(time) - server.clock.now()),
  };
}
