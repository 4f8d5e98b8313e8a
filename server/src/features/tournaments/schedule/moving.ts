import type { Input } from '@bwalo/core/api/route';
import type { tournamentRoutes } from '@bwalo/core/api/tournaments';
import { plural, searchKey } from '@bwalo/core/rules/text';
import { formatDayTime, later, MINUTE, toMs } from '@bwalo/core/rules/time';
import { In, IsNull, Not } from 'typeorm';
import type { PlayerTx, Tx } from '../../../runtime/context';
import { badField, conflict, Refusal } from '../../../runtime/refusal';
import { lockDiaries } from '../../bookings/courtTime';
import { Match } from '../../matches/entities';
import { feeds } from '../draw/pairings';
import type { Fixture } from '../entities';
import { type LockedTournament, lockFixtureToOrganise, lockToOrganise } from '../lockTournament';
import { saveFixtures, withChanges } from '../play/saveFixtures';
import { getTournament } from '../views';
import { courtsOnRecord, holdCourts, requireAhead, takenByOthers } from './courts';
import { clash, createTimetable } from './timetable';

/** The matches with no score yet, in order of play, and what they must fit around. */
async function lockSchedule(tx: Tx, { tournament, fixtures }: LockedTournament) {
  await lockDiaries(tx, [tournament.clubId]);
  const undecided = fixtures.filter(({ winnerTeamId }) => !winnerTeamId);
  const scored = await tx.db.findBy(Match, {
    id: In(undecided.flatMap(({ matchId }) => matchId ?? [])),
    score: Not(IsNull()),
  });
  const remaining = undecided
    .filter(({ matchId }) => !scored.some(({ id }) => id === matchId))
    .sort((a, b) => toMs(a.start) - toMs(b.start));
  const from = new Date(Math.min(toMs(tx.now), toMs(remaining[0]?.start ?? tx.now)));
  const taken = await takenByOthers(tx, tournament, from);
  return { remaining, taken, matchMs: tournament.matchMinutes * MINUTE };
}

async function saveSchedule(tx: PlayerTx, locked: LockedTournament, moved: Fixture[]) {
  const fixtures = withChanges(locked.fixtures, moved);
  await holdCourts(tx, locked.tournament, fixtures);
  await saveFixtures(tx, locked, fixtures);
  return getTournament(tx, locked.tournament);
}

export async function delayMatches(tx: PlayerTx, input: Input<typeof tournamentRoutes.delay>) {
  const locked = await lockToOrganise(tx, input.id, 'running');
  const { remaining, ...conditions } = await lockSchedule(tx, locked);
  const place = createTimetable(conditions);
  const delayed = remaining.map((fixture) => ({
    ...fixture,
    ...place(fixture, later(fixture.start, input.minutes * MINUTE), [fixture]),
  }));
  return saveSchedule(tx, locked, delayed);
}

async function courtNamed(tx: Tx, { tournament, fixtures }: LockedTournament, name: string) {
  const courts = [...(await courtsOnRecord(tx, tournament)), ...fixtures];
  const court = courts.find(({ courtName }) => searchKey(courtName) === searchKey(name));
  if (!court) throw badField('courtName', "We can't find that court.");
  return court;
}

export async function moveFixture(tx: PlayerTx, input: Input<typeof tournamentRoutes.move>) {
  const { locked, fixture } = await lockFixtureToOrganise(tx, input.id);
  const { remaining, taken, matchMs } = await lockSchedule(tx, locked);
  if (!remaining.includes(fixture)) throw conflict("This match has a score, so it can't be moved.");
  const wanted = { start: new Date(input.start), end: later(input.start, matchMs) };
  requireAhead(tx, 'start', wanted.start);
  const court = input.courtName ? await courtNamed(tx, locked, input.courtName) : fixture;
  const booking = taken.find((other) => clash(other, { ...court, ...wanted }));
  if (booking) throw conflict(`${court.courtName} is booked until ${formatDayTime(booking.end)}.`);

  // The moved match goes in first, and the rest keep their times unless they are in its way.
  const place = createTimetable({ taken, matchMs });
  const moved = { ...fixture, ...place(fixture, wanted.start, [court]) };
  const others = remaining.filter((other) => other !== fixture);
  const refitted = others.map((other) => ({ ...other, ...place(other, other.start, [other]) }));

  const feeder = refitted.findLast(
    (other) => feeds(other, moved) && later(other.start, matchMs) > moved.start,
  );
  if (feeder) throw conflict(`Match ${feeder.number} decides who plays, so it must end first.`);
  const pushed = refitted.filter((one, at) => toMs(one.start) !== others[at]?.start.getTime());
  if (pushed.length > 0 && !input.pushOthers) {
    const count = plural(pushed.length, 'other match', 'other matches');
    throw new Refusal('slot_unavailable', `To make room, ${count} would have to start later.`);
  }
  return saveSchedule(tx, locked, [moved, ...pushed]);
}
