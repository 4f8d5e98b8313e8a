import { paymentRoutes } from '@bwalo/core/api/payments';
import type { Request } from '@bwalo/core/api/route';
import { tournamentRoutes } from '@bwalo/core/api/tournaments';
import type { Fixture } from '@bwalo/core/api/tournamentShapes';
import { dayOf, later, MINUTE, toMs } from '@bwalo/core/rules/time';
import type { Account } from '../client';
import type { DemoWorld } from './world';

const MATCH_MINUTES = 45;
const QUARTER_HOUR = 15 * MINUTE;

// Each pair beats those after it.
const PAIRS = [
  ['dalitso', 'limbani'],
  ['thoko', 'kondwani'],
  ['pemphero', 'aisha'],
  ['wongani', 'tamanda'],
  ['rohan', 'grace'],
  ['chisomo', 'mphatso'],
  ['blessings', 'yankho'],
  ['takondwa', 'tiyamike'],
] as const;
type Pair = (typeof PAIRS)[number];

const WINNERS_SCORES = ['6-3 6-4', '7-5 6-2', '4-6 6-3 10-7', '6-1 7-6', '6-4 6-4'];

/** Creates a tournament and enters the pairs, of whom the first `paid` pay in cash. */
async function host(
  { people }: DemoWorld,
  organiser: Account,
  details: Request<typeof tournamentRoutes.create>,
  pairs: readonly Pair[],
  paid = pairs.length,
) {
  const { id } = await organiser.call(tournamentRoutes.create, details);
  const teamIds: (string | null)[] = [];
  for (const [entrant, partner] of pairs) {
    const entry = { id, partnerId: people[partner].id };
    teamIds.push((await people[entrant].call(tournamentRoutes.enter, entry)).id);
  }
  const { items } = await organiser.call(tournamentRoutes.fees, { id });
  for (const share of items.slice(0, paid * 2)) {
    if (share.status === 'pending') await organiser.call(paymentRoutes.cash, { id: share.id });
  }

  function play({ id: fixtureId, number, teamAId, teamBId }: Fixture) {
    const aWins = teamIds.indexOf(teamAId) < teamIds.indexOf(teamBId);
    const sets = WINNERS_SCORES[number % WINNERS_SCORES.length]?.split(' ').map((set) => {
      const [won = 0, lost = 0] = set.split('-').map(Number);
      return aWins ? { a: won, b: lost } : { a: lost, b: won };
    });
    return organiser.call(tournamentRoutes.result, { id: fixtureId, sets });
  }
  return { id, organiser, teamIds, play };
}

/** Enters each wanted result at the time when its match ends. */
async function playThrough(
  { server }: DemoWorld,
  { id, organiser, play }: Awaited<ReturnType<typeof host>>,
  isWanted: (fixture: Fixture) => boolean,
) {
  let { matches } = await organiser.call(tournamentRoutes.get, { id });
  for (const index of matches.keys()) {
    const fixture = matches[index];
    if (!fixture?.matchId || !isWanted(fixture)) continue;
    const end = later(fixture.start, MATCH_MINUTES * MINUTE);
    ({ matches } = await server.clock.visit(end, () => play(fixture)));
  }
}

async function addFinished(world: DemoWorld): Promise<void> {
  const { server, people, clubIds, at } = world;
  const details = {
    clubId: clubIds.michiru,
    name: 'Michiru Mountain Cup',
    start: dayOf(at(-19, '08:00')),
    entryFeeMwk: 0,
    maxTeams: 8,
  };
  const cup = await server.clock.visit(at(-22, '10:00'), async () => {
    const hosted = await host(world, people.rohan, details, [
      PAIRS[0],
      ...PAIRS.slice(2, 7),
      PAIRS[1],
    ]);
    await people.rohan.call(tournamentRoutes.draw, { id: hosted.id, groupCount: 0 });
    return hosted;
  });
  await playThrough(world, cup, () => true);
}

/** Whatever the time of day, one semi-final has just ended and Thoko's is within the hour. */
async function addRunning(world: DemoWorld): Promise<void> {
  const { server, people, clubIds, at } = world;
  const { grace } = people;
  const semisStart = (Math.floor(toMs(server.clock.now()) / QUARTER_HOUR) - 3) * QUARTER_HOUR;
  const details = {
    clubId: clubIds.area43,
    name: 'Lilongwe Open',
    about: 'Two sets, with a tie-break to ten if they are shared. Golden point at deuce.',
    start: dayOf(at(-1, '08:00')),
    entryFeeMwk: 20_000,
    maxTeams: 8,
  };
  const open = await server.clock.visit(at(-4, '17:00'), async () => {
    const hosted = await host(world, grace, details, PAIRS);
    const format = { id: hosted.id, groupCount: 2, advancePerGroup: 2 };
    const { matches } = await grace.call(tournamentRoutes.draw, format);
    const minutes = (semisStart - toMs(matches.at(-2)?.start ?? 0)) / MINUTE;
    await grace.call(tournamentRoutes.delay, { id: hosted.id, minutes });
    return hosted;
  });
  const isThokos = ({ teamAId, teamBId }: Fixture) =>
    [teamAId, teamBId].some((teamId) => teamId === open.teamIds[1]);
  await playThrough(world, open, (fixture) => !fixture.bracket || !isThokos(fixture));
  await grace.call(tournamentRoutes.delay, { id: open.id, minutes: 2 * MATCH_MINUTES });
}

export async function addTournaments(world: DemoWorld): Promise<void> {
  const { server, people, clubIds, at } = world;
  await addFinished(world);
  await addRunning(world);
  const classic = {
    clubId: clubIds.area43,
    name: 'Warm Heart Classic',
    about: 'For every level. Groups in the morning, knockout after lunch, and a braai to finish.',
    start: dayOf(at(9, '08:00')),
    entryFeeMwk: 30_000,
    maxTeams: 12,
  };
  const sundowner = {
    clubId: clubIds.capital,
    name: 'Capital Sundowner',
    start: dayOf(at(16, '08:00')),
    startTime: '16:00',
    entryFeeMwk: 0,
    maxTeams: 4,
  };
  await server.clock.visit(at(-2, '09:00'), async () => {
    await host(world, people.grace, classic, PAIRS.slice(2, 7), 3);
    await host(world, people.dalitso, sundowner, PAIRS.slice(5));
  });
}
