import { activityRoutes } from '@bwalo/core/api/activity';
import { authRoutes } from '@bwalo/core/api/auth';
import { bookingRoutes } from '@bwalo/core/api/bookings';
import { matchRoutes } from '@bwalo/core/api/matches';
import { tournamentRoutes } from '@bwalo/core/api/tournaments';
import { timeOf } from '@bwalo/core/rules/time';
import { expect, test } from 'vitest';
import { bookableClub, clubWithAdmin } from '#test/bookableClub';
import { hostedTournament } from '#test/hostedTournament';
import { server } from '#test/serverPerFile';

const slotsOf = ({ matches }) =>
  matches.map(({ start, courtName }) => `${timeOf(start)} ${courtName}`).join(', ');

async function book(slot) {
  const player = await server.newPlayer();
  const { id } = await player.call(bookingRoutes.hold, slot);
  return player.call(bookingRoutes.confirm, { id });
}

const noticesOf = async (player, kind) =>
  (await player.call(activityRoutes.list, {})).items
    .filter((notice) => notice.kind === kind)
    .map(({ title }) => title)
    .reverse();

const textsTo = async ({ phone }) =>
  (await server.sms.sent(phone))
    .map(({ text }) => text)
    .filter((text) => text.includes("You're on"));

const acknowledge = async (player) => {
  const { items } = await player.call(tournamentRoutes.ownFixtures, {});
  await player.call(tournamentRoutes.acknowledge, { scheduled: items });
};

test('the draw goes around bookings as its preview says, and holds its courts until cancelled', async () => {
  const club = await bookableClub(server);
  const { id, admin, at, draw } = await hostedTournament(server, 4, { club });
  await book(club.slot('08:00'));
  expect(await admin.call(tournamentRoutes.previewDraw, { id, groupCount: 0 })).toMatchObject({
    matchCount: 3,
    finish: at('10:15').toISOString(),
    avoidsBookings: true,
  });
  expect(slotsOf(await draw())).toBe('08:00 Court 2, 08:45 Court 2, 09:30 Court 1');
  await expect(book(club.slot('10:00'))).rejects.toThrow('Slot unavailable');
  await admin.call(tournamentRoutes.cancel, { id });
  expect((await book(club.slot('10:00'))).status).toBe('confirmed');
});

test('two tournaments share a club that has no courts on record', async () => {
  const club = await clubWithAdmin(server);
  await (await hostedTournament(server, 4, { club })).draw();
  const second = await (await hostedTournament(server, 4, { club })).draw();
  expect(slotsOf(second)).toBe('08:45 Court 2, 09:30 Court 1, 10:15 Court 1');
});

test('a delay moves what has no score, past any booking, and tells each player once', async () => {
  const club = await bookableClub(server);
  const { id, admin, pairs, at, draw, result } = await hostedTournament(server, 4, { club });
  await result((await draw()).matches[0]);
  await book(club.slot('10:00'));
  const delayed = await admin.call(tournamentRoutes.delay, { id, minutes: 60 });
  expect(slotsOf(delayed)).toBe('08:00 Court 1, 09:00 Court 2, 11:00 Court 1');
  const [player] = pairs[1];
  expect(await noticesOf(player, 'tournament')).toEqual([
    'The draw is out',
    'Your match has moved',
  ]);
  const { items } = await player.call(matchRoutes.list, {});
  expect(items).toMatchObject([{ start: at('09:00').toISOString() }]);
  await expect(book(club.slot('11:00'))).rejects.toThrow('Slot unavailable');
  expect((await book(club.slot('08:00', 60, club.courts[1]))).status).toBe('confirmed');
});

test('a move says what is in its way, and pushes other matches back only when told to', async () => {
  const club = await bookableClub(server);
  const { draw, move, result } = await hostedTournament(server, 4, { club });
  const [first, second, final] = (await draw()).matches;
  await book(club.slot('12:00'));
  await expect(move(final, '11:30')).rejects.toThrow(/Court 1 is booked until .* 13:00/);
  await expect(move(final, '08:30')).rejects.toThrow('must end first');
  const toCourtOne = { courtName: 'court 1' };
  await expect(move(second, '08:00', toCourtOne)).rejects.toThrow('2 other matches');
  const moved = await move(second, '08:00', { ...toCourtOne, pushOthers: true });
  expect(slotsOf(moved)).toBe('08:00 Court 1, 08:45 Court 1, 09:30 Court 1');
  expect(moved.matches.map(({ number }) => number)).toEqual([2, 1, 3]);
  await result(first);
  await expect(move(first, '15:00')).rejects.toThrow('has a score');
});

test("all four are reminded three times in the app, and a phone that hasn't heard gets one text", async () => {
  const { pairs, draw, move, advanceTo } = await hostedTournament(server, 3, {
    startTime: '17:30',
  });
  const [semi] = (await draw()).matches;
  const [heard, stale, signedOut, silent] = pairs.slice(1).flat();
  await acknowledge(stale);
  await move(semi, '18:00', { pushOthers: true });
  await acknowledge(heard);
  await acknowledge(signedOut);
  await server.anonymous(authRoutes.signOut, signedOut.tokens);

  await advanceTo('17:40');
  expect(await noticesOf(silent, 'reminder')).toEqual([]);
  for (const time of ['17:45', '17:50', '17:55']) await advanceTo(time);
  const text = "Bwalo: You're on in 15 minutes. Semi-final on Court 1 at 18:00, Saturday Open.";
  for (const player of [heard, stale, signedOut, silent]) {
    expect(await noticesOf(player, 'reminder')).toEqual(
      [15, 10, 5].map((minutes) => `You're on in ${minutes} minutes`),
    );
    expect(await textsTo(player)).toEqual(player === heard ? [] : [text]);
  }
});

test('reminders already past are skipped, and a team that awaits its opponents gets its own', async () => {
  const { pairs, draw, move, advanceTo } = await hostedTournament(server, 3, {
    startTime: '18:00',
  });
  const [semi] = (await draw()).matches;
  await advanceTo('17:00');
  await move(semi, '17:08');
  await advanceTo('17:03');
  await advanceTo('18:30');
  await advanceTo('19:00');
  expect(await noticesOf(pairs[1][0], 'reminder')).toEqual(["You're on in 5 minutes"]);
  expect(await noticesOf(pairs[0][0], 'reminder')).toEqual(["You're on in 15 minutes"]);
});
