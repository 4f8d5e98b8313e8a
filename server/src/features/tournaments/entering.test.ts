import { activityRoutes } from '@bwalo/core/api/activity';
import { meRoutes } from '@bwalo/core/api/me';
import { paymentRoutes } from '@bwalo/core/api/payments';
import { playerRoutes } from '@bwalo/core/api/players';
import { tournamentRoutes } from '@bwalo/core/api/tournaments';
import { addDays, dayOf } from '@bwalo/core/rules/time';
import { expect, test } from 'vitest';
import { clubWithAdmin } from '#test/bookableClub';
import { hostedTournament, newPairs } from '#test/hostedTournament';
import { server } from '#test/serverPerFile';

const owes = async (player) => {
  const { iOweMwk, owedToMeMwk } = await player.call(paymentRoutes.balances, {});
  return iOweMwk - owedToMeMwk;
};

async function payFee(player, id) {
  const { items } = await player.call(tournamentRoutes.fees, { id });
  const share = items.find(({ actions }) => actions.includes('pay'));
  await player.call(paymentRoutes.request, { id: share.id });
  await server.settle();
}

const refusalsOf = async (attempts) =>
  (await Promise.allSettled(attempts)).flatMap(({ reason }) => reason ?? []);

test("only a club's admin creates a tournament, on a day to come, and only they change it", async () => {
  const club = await clubWithAdmin(server);
  const yesterday = addDays(dayOf(server.clock.now()), -1);
  await expect(hostedTournament(server, 0, { club, start: yesterday })).rejects.toMatchObject({
    fields: { start: 'That time has passed.' },
  });
  const { id, pairs } = await hostedTournament(server, 3, { club });
  const [[player]] = pairs;
  const attempts = [
    hostedTournament(server, 0, { club: { ...club, admin: player } }),
    player.call(tournamentRoutes.edit, { id, name: 'Mine' }),
    player.call(tournamentRoutes.draw, { id, groupCount: 0 }),
    player.call(tournamentRoutes.cancel, { id }),
  ];
  expect((await refusalsOf(attempts)).map(({ status }) => status)).toEqual([403, 403, 403, 403]);
});

test('a race for the last place has one winner, and the rest are told that it is full', async () => {
  const { enter, read } = await hostedTournament(server, 2, { maxTeams: 3 });
  const refusals = await refusalsOf((await newPairs(server, 5)).map((pair) => enter(...pair)));
  expect(refusals.map(({ status, message }) => `${status} ${message}`)).toEqual(
    Array(4).fill('409 This tournament is full: the last place has been taken.'),
  );
  expect((await read()).teams).toHaveLength(3);
});

test('a race for one partner has one winner, and the partner owes once', async () => {
  const { enter } = await hostedTournament(server, 0, { entryFeeMwk: 20_000 });
  const [wanted, ...suitors] = await server.newFour();
  const refusals = await refusalsOf(suitors.map((suitor) => enter(suitor, wanted)));
  expect(refusals.map(({ message }) => message)).toEqual(
    Array(2).fill('Thoko Banda is already in a team. Choose another partner.'),
  );
  expect(await owes(wanted)).toBe(10_000);
});

test('entry is refused with oneself, across a block, twice, and from the start on', async () => {
  const { enter, pairs, advanceTo, admin, id } = await hostedTournament(server, 1);
  const [one, other, blocker] = await server.newFour();
  await blocker.call(playerRoutes.block, { id: one.id });
  await expect(enter(one, one)).rejects.toThrow('someone else');
  await expect(enter(one, blocker)).rejects.toMatchObject({ status: 403 });
  await expect(enter(pairs[0][1], one)).rejects.toThrow("You're already in a team");
  await advanceTo('08:00');
  await expect(enter(one, other)).rejects.toThrow('Entries have closed.');
  const { needs } = await admin.call(activityRoutes.attention, {});
  expect(needs).toMatchObject([{ title: 'Make the draw', link: { id } }]);
});

test('one created late at night for today takes entries until its draw', async () => {
  await (await hostedTournament(server, 0)).advanceTo('23:30');
  const { enter, draw } = await hostedTournament(server, 3, { start: dayOf(server.clock.now()) });
  const { matches } = await draw();
  expect(new Date(matches[0].start) > server.clock.now()).toBe(true);
  const [latecomers] = await newPairs(server, 1);
  await expect(enter(...latecomers)).rejects.toThrow('The draw has already been made.');
});

test('the fee is split; withdrawing refunds it, and what was paid counts on entering again', async () => {
  const hosted = await hostedTournament(server, 2, { entryFeeMwk: 20_001 });
  const { id, admin, pairs, teamIds, enter } = hosted;
  const [[entrant, partner], [rival]] = pairs;
  expect([await owes(entrant), await owes(partner)]).toEqual([10_001, 10_000]);
  const seenBy = async (player) => (await player.call(tournamentRoutes.fees, { id })).items.length;
  const newPartner = await server.newPlayer();
  expect(await Promise.all([admin, partner, newPartner].map(seenBy))).toEqual([4, 2, 0]);

  await payFee(entrant, id);
  const withdraw = (player) => player.call(tournamentRoutes.withdraw, { id: teamIds[0] });
  await expect(withdraw(rival)).rejects.toMatchObject({ status: 403 });
  await withdraw(partner);
  expect([await owes(entrant), await owes(partner)]).toEqual([-10_001, 0]);

  await enter(entrant, newPartner);
  await withdraw(partner);
  expect([await owes(entrant), await owes(newPartner)]).toEqual([0, 10_000]);
  expect(await server.movementsOf(entrant)).toEqual(['collect 10001 paid']);
});

test('a new fee tops up those who paid, and cancelling refunds them once', async () => {
  const { id, admin, pairs } = await hostedTournament(server, 4, { entryFeeMwk: 20_000 });
  const [[paid, unpaid]] = pairs;
  await payFee(paid, id);
  await expect(admin.call(tournamentRoutes.edit, { id, maxTeams: 3 })).rejects.toThrow('4 teams');
  await admin.call(tournamentRoutes.edit, { id, entryFeeMwk: 24_000 });
  expect([await owes(paid), await owes(unpaid)]).toEqual([2_000, 12_000]);
  await admin.call(tournamentRoutes.cancel, { id });
  await admin.call(tournamentRoutes.cancel, { id });
  expect([await owes(paid), await owes(unpaid)]).toEqual([-10_000, 0]);
});

test("a club's list pages, and says how far each tournament has come", async () => {
  const club = await clubWithAdmin(server);
  const first = await hostedTournament(server, 3, { club });
  const second = await hostedTournament(server, 1, { club, startTime: '16:00' });
  await first.result((await first.draw()).matches[0]);
  const list = (cursor) =>
    first.pairs[0][1].call(tournamentRoutes.list, { clubId: club.id, limit: 1, cursor });
  const page = await list();
  expect(page.items).toMatchObject([{ id: second.id, startTime: '16:00', isEntered: false }]);
  expect(await list(page.nextCursor)).toMatchObject({
    items: [{ status: 'running', teamCount: 3, playedCount: 1, matchCount: 2, isEntered: true }],
    nextCursor: null,
  });
});

test("a deleted player's team withdraws before the draw, and gives walkovers after it", async () => {
  const { pairs, teamIds, draw, read } = await hostedTournament(server, 5);
  await pairs[4][0].call(meRoutes.remove, {});
  expect((await draw()).teams).toHaveLength(4);
  await pairs[0][1].call(meRoutes.remove, {});
  const { teams, matches } = await read();
  expect(teams[0]).toMatchObject({ hasRetired: true, players: [{}, { name: 'Deleted player' }] });
  expect(matches[0]).toMatchObject({ isWalkover: true, winnerTeamId: teamIds[3] });
});

test('an organiser can go, which cancels the tournament, unless someone has paid for it', async () => {
  const paidFor = await hostedTournament(server, 1, { entryFeeMwk: 20_000 });
  await payFee(paidFor.pairs[0][0], paidFor.id);
  await expect(paidFor.admin.call(meRoutes.remove, {})).rejects.toThrow('have paid you');

  const { id, admin, pairs } = await hostedTournament(server, 1, { entryFeeMwk: 20_000 });
  await admin.call(meRoutes.remove, {});
  expect((await pairs[0][0].call(tournamentRoutes.get, { id })).status).toBe('cancelled');
  expect(await owes(pairs[0][0])).toBe(0);
});
