import { bookingRoutes } from '@bwalo/core/api/bookings';
import { matchRoutes } from '@bwalo/core/api/matches';
import { meRoutes } from '@bwalo/core/api/me';
import { paymentRoutes } from '@bwalo/core/api/payments';
import { inIso } from '@bwalo/core/rules/slots';
import { addDays, DAY, HOUR, later, MINUTE, SECOND, timeOf } from '@bwalo/core/rules/time';
import { expect, test } from 'vitest';
import { book, bookableClub, outcome } from '#test/bookableClub';
import { server } from '#test/serverPerFile';
import { startServerProcess } from '#test/serverProcess';
import { inTransaction, readContext } from '../../runtime/context';
import { newBooking } from './courtTime';
import { Booking } from './entities';
import { confirmBooking, holdSlot } from './holding';
import { listSlots } from './slots';

const { hold, confirm, cancel, get, ownHold, slots } = bookingRoutes;
const LOST = '409 Slot unavailable';

const takenIn = ({ items }) =>
  items.filter(({ available }) => !available).map(({ start }) => timeOf(start));
const takenAt = async ({ admin, id, date }) => takenIn(await admin.call(slots, { id, date }));
const shifted = ({ courtId, start, end }, ms) => ({
  courtId,
  ...inIso({ start: later(start, ms), end: later(end, ms) }),
});

test('a hold over two slots becomes a booking and a match whose cost is split', async () => {
  const club = await bookableClub(server);
  const [booker, ...friends] = await server.newFour();
  expect((await booker.call(slots, { id: club.id, date: club.date })).items).toHaveLength(2 * 16);

  const booking = await book(booker, club.slot('18:00', 120), friends);
  expect(booking).toMatchObject({ status: 'confirmed', priceMwk: 40_000, holdExpires: null });
  expect(await takenAt(club)).toEqual(['18:00', '19:00']);
  const match = await booker.call(matchRoutes.get, { id: booking.matchId });
  expect(match).toMatchObject({
    bookingId: booking.id,
    courtName: 'Court 1',
    start: booking.start,
    durationMin: 120,
  });
  expect(match.shares.map(({ amountMwk, status }) => `${amountMwk} ${status}`)).toEqual([
    '10000 paid',
    ...Array(3).fill('10000 pending'),
  ]);

  const tries = [
    club.slot('19:00', 120),
    club.slot('17:00'),
    club.slot('20:00'),
    club.slot('18:00', 60, club.courts[1]),
  ];
  expect(await Promise.all(tries.map((time) => outcome(friends[0].call(hold, time))))).toEqual([
    LOST,
    'ok',
    'ok',
    'ok',
  ]);
});

test('50 holds at once on overlapping slots, across two processes, have one winner', async () => {
  const club = await bookableClub(server);
  const { databaseUrl } = server.services.config;
  const processes = await Promise.all([1, 2].map(() => startServerProcess(databaseUrl)));
  const players = [];
  while (players.length < 50) players.push(await server.newPlayer());
  const around18 = [
    club.slot('18:00'),
    club.slot('17:00', 120),
    club.slot('18:00', 180),
    club.slot('16:00', 240),
  ];

  // Each later round also moves the last winner's hold.
  for (const days of [0, 1, 2]) {
    const outcomes = await Promise.all(
      players.map((player, n) =>
        outcome(processes[n % 2].as(player)(hold, shifted(around18[(n >> 1) % 4], days * DAY))),
      ),
    );
    expect(outcomes.sort()).toEqual([...Array(49).fill(LOST), 'ok']);
  }
}, 120_000);

test('the database itself forbids overlap', async () => {
  const { slot } = await bookableClub(server);
  const insert = (time) =>
    inTransaction(server.services, (tx) => tx.db.insert(Booking, newBooking(tx, time, {})));
  await insert(slot('18:00'));
  await insert(slot('19:00'));
  await expect(insert(slot('17:01'))).rejects.toMatchObject({
    constraint: 'bookings_never_overlap',
  });
});

test('a player has one hold, keeps it if the next is lost, and gains no time by asking twice', async () => {
  const club = await bookableClub(server);
  const [one, other] = await server.newFour();
  const first = await one.call(hold, club.slot('08:00'));
  const second = await one.call(hold, club.slot('08:00', 120));
  expect(await one.call(hold, club.slot('08:00', 120))).toEqual(second);
  expect(await outcome(one.call(confirm, { id: first.id }))).toBe(`${LOST}. Your hold has ended.`);

  await other.call(hold, club.slot('12:00'));
  expect(await outcome(one.call(hold, club.slot('12:00')))).toBe(LOST);
  expect(await one.call(ownHold, {})).toEqual({ hold: second });
  await one.call(cancel, { id: second.id });
  expect(await takenAt(club)).toEqual(['12:00']);

  await Promise.all(
    ['14:00', '15:00', '16:00', '17:00'].map((time) => one.call(hold, club.slot(time))),
  );
  expect(await takenAt(club)).toHaveLength(2);
});

test("two players who reach for each other's slot at once both get a clean refusal", async () => {
  const [here, there] = [await bookableClub(server), await bookableClub(server)];
  const [one, other] = await server.newFour();
  await Promise.all([one.call(hold, here.slot()), other.call(hold, there.slot())]);
  for (let round = 0; round < 10; round++) {
    const swap = [one.call(hold, there.slot()), other.call(hold, here.slot())];
    expect(await Promise.all(swap.map(outcome))).toEqual([LOST, LOST]);
  }
});

test("an expired hold frees its slot at once and can't be confirmed, before any due work has run", async () => {
  const club = await bookableClub(server);
  const [slow, quick] = await server.newFour();
  const held = await slow.call(hold, club.slot());
  const row = await server.services.dataSource.manager.findOneBy(Booking, { id: held.id });
  expect(row.holdExpires).toEqual(later(row.createdAt, 10 * MINUTE));

  // A clock for these calls alone, so that the server's own jobs see nothing due.
  const at = (ms) => ({ ...server.services, clock: { now: () => later(held.holdExpires, ms) } });
  const as = (me, service, input) =>
    outcome(inTransaction(at(0), (tx) => service({ ...tx, me }, input)));
  expect(takenIn(await listSlots(readContext(at(-1)), club))).toEqual(['18:00']);
  expect(takenIn(await listSlots(readContext(at(0)), club))).toEqual([]);
  expect(await as(slow, confirmBooking, held)).toMatch('Your hold has ended.');
  expect(await as(quick, holdSlot, club.slot())).toBe('ok');

  expect(await outcome(slow.call(confirm, { id: held.id }))).toMatch(LOST);
  expect((await slow.call(matchRoutes.list, {})).items).toEqual([]);
});

test('confirming twice, even at once, makes one match', async () => {
  const club = await bookableClub(server);
  const booker = await server.newPlayer();
  const { id } = await booker.call(hold, club.slot());
  const answers = await Promise.all(Array.from({ length: 6 }, () => booker.call(confirm, { id })));
  const withNoBody = await fetch(`${server.url}/bookings/${id}/confirm`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${booker.tokens.accessToken}` },
  });
  answers.push(await withNoBody.json());

  const { items } = await booker.call(matchRoutes.list, {});
  expect(items).toHaveLength(1);
  expect(answers.map(({ matchId }) => matchId)).toEqual(Array(7).fill(items[0].id));
});

test('a refused line-up leaves the hold as it was, and only its holder can use it', async () => {
  const club = await bookableClub(server);
  const [booker, stranger] = await server.newFour();
  const { id } = await booker.call(hold, club.slot());
  const players = [{ userId: crypto.randomUUID(), team: 'B' }];
  expect(await outcome(booker.call(confirm, { id, players }))).toMatch(/^400/);
  for (const route of [get, confirm, cancel])
    expect(await outcome(stranger.call(route, { id }))).toMatch(/^403/);
  expect(await outcome(club.admin.call(confirm, { id }))).toMatch(/^403/);
  expect(await booker.call(get, { id })).toMatchObject({ status: 'held', matchId: null });
});

test("a time that the club doesn't sell is refused with the cause", async () => {
  const { id, date, slot } = await bookableClub(server);
  const player = await server.newPlayer();
  const tryHolding = (time) => outcome(player.call(hold, time));
  expect(await tryHolding(slot('18:30'))).toMatch(/^409.*isn't one of the club's times/);
  expect(await tryHolding(slot('21:00', 120))).toMatch(/^409.*isn't one of the club's times/);
  expect(await tryHolding(shifted(slot(), -5 * DAY))).toMatch(/^409.*has passed/);
  expect(await tryHolding(shifted(slot(), 90 * DAY))).toMatch(/^409.*90 days ahead/);
  expect(await tryHolding(slot('18:00', 0))).toBe('400 The end must be after the start.');
  expect(await tryHolding(slot('08:00', 300))).toBe('400 That is longer than 4 hours.');
  for (const days of [-5, 90]) {
    expect(takenIn(await player.call(slots, { id, date: addDays(date, days) }))).toHaveLength(32);
  }
  expect(await outcome(player.call(slots, { id, date: '2027-02-30' }))).toMatch(/^400/);
});

test.each([
  ['booking', (booker, { id }) => booker.call(cancel, { id })],
  ['match', (booker, { matchId }) => booker.call(matchRoutes.cancel, { id: matchId })],
])('cancelling the %s cancels both, until 24 hours before the start', async (_, callOff) => {
  const club = await bookableClub(server);
  const [booker, friend] = await server.newFour();
  const booking = await book(booker, club.slot(), [friend]);
  const tryAt = (ms) =>
    server.clock.visit(later(booking.start, ms), () => outcome(callOff(booker, booking)));

  expect(await tryAt(-24 * HOUR + SECOND)).toMatch(/^409.*less than 24 hours/);
  expect(await takenAt(club)).toEqual(['18:00']);
  expect(await tryAt(-24 * HOUR - MINUTE)).toBe('ok');
  expect(await tryAt(-HOUR)).toBe('ok');

  expect(await takenAt(club)).toEqual([]);
  expect(await outcome(booker.call(confirm, { id: booking.id }))).toBe(
    '409 This booking was cancelled.',
  );
  const match = await booker.call(matchRoutes.get, { id: booking.matchId });
  expect([match.status, match.shares[1].status]).toEqual(['cancelled', 'waived']);
});

test("a booked match can't be moved, though its cost and players can change", async () => {
  const club = await bookableClub(server);
  const [booker, friend] = await server.newFour();
  const { id, matchId, start } = await book(booker, club.slot());
  const edit = (changes) => outcome(booker.call(matchRoutes.edit, { id: matchId, ...changes }));
  const moves = [
    { start: later(start, 7 * DAY).toISOString() },
    { durationMin: 120 },
    { clubId: (await server.newClub(booker)).id },
  ];
  for (const move of moves)
    expect(await edit(move)).toMatch(/^409 A booked match keeps its court and time/);

  expect(await edit({ start, costMwk: 26_000, players: [{ userId: friend.id, team: 'B' }] })).toBe(
    'ok',
  );
  expect(await booker.call(get, { id })).toMatchObject({ status: 'confirmed', priceMwk: 20_000 });
});

test('deleting an account frees its hold and the bookings ahead', async () => {
  const club = await bookableClub(server);
  const [leaver, friend] = await server.newFour();
  const { matchId } = await book(leaver, club.slot('08:00'), [friend]);
  await leaver.call(hold, club.slot('10:00'));
  await book(friend, club.slot('12:00'), [leaver]);
  await leaver.call(meRoutes.remove, {});
  expect(await takenAt(club)).toEqual(['12:00']);
  expect((await friend.call(matchRoutes.get, { id: matchId })).status).toBe('cancelled');
});

test("a booker can't delete their account and keep what players paid for the court", async () => {
  const club = await bookableClub(server);
  const [leaver, friend] = await server.newFour();
  const { matchId } = await book(leaver, club.slot('08:00'), [friend]);
  const { shares } = await friend.call(matchRoutes.get, { id: matchId });
  await friend.call(paymentRoutes.request, { id: shares[1].id }).then(server.settle);
  expect(await outcome(leaver.call(meRoutes.remove, {}))).toMatch(/^409 Players have paid you/);
  expect(await takenAt(club)).toEqual(['08:00']);
});

test("one player can't take a whole club", async () => {
  const { slot } = await bookableClub(server);
  const [booker, browser] = await server.newFour();
  for (let days = 0; days < 20; days++) await book(booker, shifted(slot(), days * DAY));
  expect(await outcome(booker.call(hold, slot('06:00')))).toBe(
    '429 You can have 20 bookings ahead.',
  );
  for (let turn = 0; turn < 60; turn++)
    await browser.call(hold, slot(turn % 2 ? '07:00' : '08:00'));
  expect(await outcome(browser.call(hold, slot('06:00')))).toBe('429 You can hold 60 slots a day.');
});
