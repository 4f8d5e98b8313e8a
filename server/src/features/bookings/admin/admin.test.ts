import { activityRoutes } from '@bwalo/core/api/activity';
import { bookingRoutes } from '@bwalo/core/api/bookings';
import { clubAdminRoutes } from '@bwalo/core/api/clubAdmin';
import { clubRoutes } from '@bwalo/core/api/clubs';
import { matchRoutes } from '@bwalo/core/api/matches';
import { meRoutes } from '@bwalo/core/api/me';
import { paymentRoutes } from '@bwalo/core/api/payments';
import { HOUR, later, timeOf } from '@bwalo/core/rules/time';
import { expect, test } from 'vitest';
import { book, bookableClub, clubWithAdmin, outcome } from '#test/bookableClub';
import { ops } from '#test/ops';
import { server, shareOf } from '#test/serverPerFile';
import { inTransaction } from '../../../runtime/context';
import { Club } from '../../clubs/Club';
import { blockCourtTime, releaseCourtTime } from '../courtTime';

const { hold, confirm, cancel, slots } = bookingRoutes;
const { setup, edit, addCourt, editCourt, removeCourt, diary, block } = clubAdminRoutes;

const everyDay = (slotMin, opens, closes) => ({ slotMin, week: Array(7).fill({ opens, closes }) });
const diaryOf = async ({ admin, id, date }) =>
  (await admin.call(diary, { id, date })).items.map(
    ({ start, kind, label, priceMwk }) => `${timeOf(start)} ${kind} ${label} ${priceMwk}`,
  );

test('a club takes bookings once it has a court and says so, and stops with its last court', async () => {
  const { id, admin } = await clubWithAdmin(server, 'Bwaila Padel');
  const isListed = async () =>
    (await admin.call(clubRoutes.list, { q: 'bwaila', only: 'bookable' })).items.length > 0;
  expect(await outcome(admin.call(edit, { id, bookable: true }))).toBe(
    '409 Add a court before you take bookings.',
  );

  const { courts } = await admin.call(addCourt, {
    id,
    name: ' Centre  Court ',
    pricePerHourMwk: 0,
  });
  expect(
    await outcome(admin.call(addCourt, { id, name: 'centre court', pricePerHourMwk: 0 })),
  ).toMatch(/^400.*already has/);
  expect(await isListed()).toBe(false);
  await admin.call(edit, { id, bookable: true });
  expect(await isListed()).toBe(true);
  expect(await admin.call(removeCourt, { id: courts[0].id })).toMatchObject({
    bookable: false,
    courts: [],
  });
});

test("a club's page keeps what wasn't sent, and refuses a taken name or a pin abroad", async () => {
  const { id, admin } = await clubWithAdmin(server);
  const pin = { lat: -13.92, lng: 33.79 };
  await server.newClub(admin, 'Kawale Padel');
  await admin.call(edit, { id, pin, about: 'Floodlit.' });
  expect(await admin.call(edit, { id, name: 'Ŵanga Padel' })).toMatchObject({
    pin,
    about: 'Floodlit.',
  });
  expect((await admin.call(clubRoutes.list, { q: 'wanga' })).items).toMatchObject([{ id }]);
  expect(await outcome(admin.call(edit, { id, name: 'KAWALE padel' }))).toBe(
    '400 Lilongwe already has a club of that name.',
  );
  expect(await outcome(admin.call(edit, { id, pin: { lat: 51, lng: 0 } }))).toBe(
    '400 Set the pin in Malawi.',
  );
});

test('new hours and prices leave bookings and holds alone', async () => {
  const club = await bookableClub(server);
  const { id, admin, date, courts } = club;
  const [thoko, kondwani, chisomo] = await server.newFour();
  await book(thoko, club.slot('06:00'));
  const held = await kondwani.call(hold, club.slot('18:00'));

  await admin.call(editCourt, { ...courts[0], pricePerHourMwk: 30_001 });
  await admin.call(edit, { id, timetable: everyDay(90, '17:00', '00:00') });
  await kondwani.call(confirm, { id: held.id });
  await chisomo.call(hold, club.slot('20:00', 90));
  expect(await diaryOf(club)).toEqual([
    '06:00 booking Thoko Banda 20000',
    '18:00 booking Kondwani Mhango 20000',
    '20:00 hold Chisomo Phiri 45002',
  ]);
  const { items } = await thoko.call(slots, { id, date });
  expect(items.slice(0, 4).map(({ start, available }) => `${timeOf(start)} ${available}`)).toEqual([
    '17:00 false',
    '18:30 false',
    '20:00 false',
    '21:30 true',
  ]);

  await admin.call(edit, { id, bookable: false });
  expect((await thoko.call(slots, { id, date })).items).toEqual([]);
  expect(await outcome(thoko.call(hold, items[3]))).toMatch(/^409.*isn't taking bookings/);
  expect(await diaryOf(club)).toHaveLength(3);
  expect(
    await outcome(admin.call(edit, { id, timetable: everyDay(60, '22:00', '06:00') })),
  ).toMatch(/^400 Monday must close/);
});

test("a court's new name reaches the matches that are booked on it", async () => {
  const { admin, courts, slot } = await bookableClub(server);
  const booker = await server.newPlayer();
  const { matchId } = await book(booker, slot());
  await admin.call(editCourt, { ...courts[0], name: 'Centre Court' });
  await admin.call(editCourt, { ...courts[1], name: 'Garden Court' });
  expect((await booker.call(matchRoutes.get, { id: matchId })).courtName).toBe('Centre Court');
});

test('a block keeps players out, and its note from them, until it is lifted', async () => {
  const club = await bookableClub(server);
  const { id, admin, date, slot } = club;
  const player = await server.newPlayer();
  const blocked = await admin.call(block, { ...slot('17:30', 60), note: 'Mr Phiri, by phone' });
  expect(await diaryOf(club)).toEqual(['17:30 block Mr Phiri, by phone 0']);
  expect(JSON.stringify(await player.call(slots, { id, date }))).not.toContain('Phiri');
  expect(await outcome(player.call(hold, slot()))).toBe('409 Slot unavailable');
  expect(await outcome(admin.call(removeCourt, { id: blocked.courtId }))).toMatch(
    /^409 Court 1 is taken/,
  );

  await admin.call(cancel, { id: blocked.id });
  await player.call(hold, slot());
  expect(await outcome(admin.call(block, slot()))).toBe('409 Slot unavailable');
});

test("an owner's blocks go round bookings, and only the owner releases them", async () => {
  const club = await bookableClub(server);
  await book(await server.newPlayer(), club.slot('10:00'));
  const owner = { clubId: club.id, ownerId: crypto.randomUUID(), note: 'Open' };
  const times = [club.slot('09:15', 45), club.slot('10:45', 45)];
  expect(await inTransaction(server.services, (tx) => blockCourtTime(tx, owner, times))).toEqual([
    times[1],
  ]);

  const { items } = await club.admin.call(diary, { id: club.id, date: club.date });
  expect(await outcome(club.admin.call(cancel, { id: items[0].id }))).toMatch(/^409.*tournament/);
  await inTransaction(server.services, (tx) => releaseCourtTime(tx, owner));
  expect(await diaryOf(club)).toEqual(['10:00 booking Test Player 20000']);
});

test('an admin cancels within 24 hours: the booker is told why, and what was paid is owed back', async () => {
  const club = await bookableClub(server, 'Chilinde Padel');
  const [booker, friend] = await server.newFour();
  const { id, matchId, start } = await book(booker, club.slot(), [friend]);
  const readMatch = () => booker.call(matchRoutes.get, { id: matchId });
  await booker.call(paymentRoutes.cash, shareOf(await readMatch(), friend));
  await server.clock.visit(later(start, -HOUR), async () => {
    await Promise.all([1, 2].map(() => club.admin.call(cancel, { id, reason: 'Flooded' })));
    await server.runDueWork();
  });

  const match = await readMatch();
  expect(match.status).toBe('cancelled');
  expect(match.shares.filter(({ kind }) => kind === 'refund')).toMatchObject([
    { amountMwk: 10_000 },
  ]);
  expect((await booker.call(activityRoutes.list, {})).items[0]).toMatchObject({
    title: 'Chilinde Padel cancelled your booking',
    detail: expect.stringMatching(/Court 1 · Flooded$/),
  });
  expect(
    (await server.sms.sent(booker.phone)).filter(({ text }) => text.includes('cancelled')),
  ).toHaveLength(1);
});

test("one club's admin can't touch another club", async () => {
  const club = await bookableClub(server);
  const { admin: rival } = await bookableClub(server);
  const { id, date, courts } = club;
  const booking = await book(await server.newPlayer(), club.slot('08:00'));
  const blocked = await club.admin.call(block, club.slot('10:00'));
  const readAll = () => Promise.all([club.admin.call(setup, { id }), diaryOf(club)]);
  const before = await readAll();

  const attempts = [
    rival.call(setup, { id }),
    rival.call(diary, { id, date }),
    rival.call(edit, { id, bookable: false }),
    rival.call(addCourt, { id, name: 'Mine', pricePerHourMwk: 0 }),
    rival.call(editCourt, { ...courts[0], pricePerHourMwk: 0 }),
    rival.call(removeCourt, { id: courts[1].id }),
    rival.call(block, club.slot()),
    rival.call(cancel, { id: booking.id }),
    rival.call(cancel, { id: blocked.id }),
  ];
  for (const refusal of await Promise.all(attempts.map(outcome))) expect(refusal).toMatch(/^403/);
  expect(await readAll()).toEqual(before);
});

test('the operator makes and unmakes an admin, and a deleted account stops being one', async () => {
  const player = await server.newPlayer({ name: 'Aisha Sidik', phone: '+265991234567' });
  const { id } = await server.newClub(player, "Ng'oma Padel");
  const roles = async () =>
    (await player.call(meRoutes.get, {})).adminOfClubs.map((club) => club.id);
  const adminIds = async () =>
    (await server.services.dataSource.manager.findOneBy(Club, { id })).adminIds;

  expect(await ops('club-admin', '0991 234 567', 'ngoma padel')).toContain(
    "Aisha Sidik is an admin of Ng'oma Padel",
  );
  await ops('club-admin', player.phone, id);
  expect([await roles(), await adminIds()]).toEqual([[id], [player.id]]);
  expect(await ops('clubs', 'ngoma')).toMatch(new RegExp(`${id}.*Aisha Sidik`));
  await ops('club-admin', player.phone, id, '--remove');
  expect(await outcome(player.call(setup, { id }))).toMatch(/^403/);

  await player.call(clubRoutes.add, { name: "Ng'oma Padel", city: 'Zomba' });
  await expect(ops('club-admin', player.phone, 'ngoma padel')).rejects.toThrow('Several clubs');
  await expect(ops('club-admin', '0991000999', id)).rejects.toThrow("can't find that player");
  await ops('club-admin', player.phone, id);
  await player.call(meRoutes.remove, {});
  expect(await adminIds()).toEqual([]);
});

test('a club stops taking bookings when its last admin goes, and not before', async () => {
  const isBookable = async ({ id }) =>
    (await server.services.dataSource.manager.findOneBy(Club, { id })).bookable;
  const [shared, lone] = [await bookableClub(server), await bookableClub(server)];
  const deputy = await server.newPlayer();
  await ops('club-admin', deputy.phone, shared.id);
  for (const { admin } of [shared, lone]) await admin.call(meRoutes.remove, {});
  expect([await isBookable(shared), await isBookable(lone)]).toEqual([true, false]);
  await ops('club-admin', deputy.phone, shared.id, '--remove');
  expect(await isBookable(shared)).toBe(false);
});
