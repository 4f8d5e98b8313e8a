import { activityRoutes } from '@bwalo/core/api/activity';
import { chatRoutes } from '@bwalo/core/api/chat';
import { findRoutes } from '@bwalo/core/api/find';
import { meRoutes } from '@bwalo/core/api/me';
import { playerRoutes } from '@bwalo/core/api/players';
import { CITIES } from '@bwalo/core/rules/cities';
import { formatHours } from '@bwalo/core/rules/freeTime';
import { addDays, atMalawiTime, dayOf } from '@bwalo/core/rules/time';
import { describe, expect, test } from 'vitest';
import { server } from '#test/serverPerFile';
import { User } from '../players/entities';
import { Availability } from './Availability';

const { manager } = server.services.dataSource;
const today = dayOf(server.clock.now());
const thisYear = Number(today.slice(0, 4));
const at = (time, days = 2) => atMalawiTime(addDays(today, days), time).toISOString();
const post = (player, from, to, { days = 2, ...rest } = {}) =>
  player.call(findRoutes.postWindow, { from: at(from, days), to: at(to, days), ...rest });

describe('Available', () => {
  const unusedCities = [...CITIES];

  /** Makes players who are free in a city that no other test uses. */
  function town() {
    const city = unusedCities.pop();
    return async (name, from = '17:00', to = '20:00', profile = {}) => {
      const player = await server.newPlayer({ name, city, ...profile });
      return { ...player, window: await post(player, from, to) };
    };
  }
  const overlapsOf = (viewer, query = {}) =>
    viewer.call(findRoutes.overlaps, { id: viewer.window.id, ...query });
  const namesFor = async (viewer) =>
    (await overlapsOf(viewer)).items.map(({ player }) => player.name).sort();
  const hoursOf = async (player) =>
    (await player.call(findRoutes.windows, {})).items.map(formatHours);

  test('shows who overlaps in the same city and for how long, longest first, page by page', async () => {
    const free = town();
    const viewer = await free('Viewer');
    await free('Late', '19:00', '22:00');
    await free('Early', '15:00', '18:00');
    await free('All day', '00:00', '23:30');
    await free('Inside', '17:30', '19:00');
    await free('Just before', '15:00', '17:00');
    await free('Just after', '20:00', '22:00');
    await town()('Elsewhere');

    const first = await overlapsOf(viewer, { limit: 3 });
    const rest = await overlapsOf(viewer, { cursor: first.nextCursor });
    expect(
      [...first.items, ...rest.items].map((one) => `${one.player.name} ${formatHours(one)}`),
    ).toEqual([
      'All day 17:00–20:00',
      'Inside 17:30–19:00',
      'Early 17:00–18:00',
      'Late 19:00–20:00',
    ]);
    await server.clock.visit(new Date(at('19:00')), async () => {
      expect(await namesFor(viewer)).toEqual(['All day', 'Late']);
    });
    await server.clock.visit(new Date(at('20:00')), async () => {
      expect([await hoursOf(viewer), await namesFor(viewer)]).toEqual([[], []]);
    });
  });

  test('a player under 18 shows only to those whom they follow, also in a four', async () => {
    const free = town();
    const adult = await free('Adult', '17:00', '20:00', { birthYear: thisYear - 18 });
    const minor = await free('Minor', '17:00', '20:00', { birthYear: thisYear - 17 });
    const inFour = async () => (await adult.call(findRoutes.four, {})).players[0].nextFree;
    await adult.call(findRoutes.setFour, { playerIds: [minor.id] });
    await adult.call(playerRoutes.follow, { type: 'user', id: minor.id });
    expect([await namesFor(adult), await inFour()]).toEqual([[], null]);
    expect(await namesFor(minor)).toEqual(['Adult']);

    await minor.call(playerRoutes.follow, { type: 'user', id: adult.id });
    expect(await namesFor(adult)).toEqual(['Minor']);
    expect(await inFour()).toEqual({ from: at('17:00'), to: at('20:00') });
  });

  test('leaves out the withdrawn, blocked, suspended and deleted', async () => {
    const free = town();
    const names = ['Viewer', 'Withdrew', 'Blocked', 'Blocker', 'Suspended', 'Deleted', 'Stays'];
    const [viewer, withdrew, blocked, blocker, suspended, deleted] = await Promise.all(
      names.map((name) => free(name)),
    );
    await withdrew.call(findRoutes.withdrawWindow, { id: withdrew.window.id });
    await viewer.call(playerRoutes.block, { id: blocked.id });
    await blocker.call(playerRoutes.block, { id: viewer.id });
    await manager.update(User, suspended.id, { suspendedAt: new Date() });
    await deleted.call(meRoutes.remove, {});
    expect(await namesFor(viewer)).toEqual(['Stays']);
    expect(await manager.countBy(Availability, { userId: deleted.id })).toBe(0);
  });

  test("nobody can read through, replace or withdraw another's window", async () => {
    const free = town();
    const [owner, other] = [await free('Owner'), await free('Other')];
    const { id } = owner.window;
    await free('Third');
    await other.call(findRoutes.withdrawWindow, { id });
    await expect(post(other, '18:00', '19:00', { id })).rejects.toMatchObject({ status: 409 });
    expect((await overlapsOf(other, { id })).items).toEqual([]);
    expect([await hoursOf(owner), await hoursOf(other)].flat()).toEqual([
      '17:00–20:00',
      '17:00–20:00',
    ]);
  });

  test('a window replaces those that it overlaps or whose id it has, and may be in another city', async () => {
    const player = await town()('Traveller');
    const morning = await post(player, '06:00', '08:00');
    await post(player, '19:00', '21:00');
    await post(player, '21:00', '22:00');
    const host = await town()('Host', '09:00', '12:00');
    const moved = await post(player, '09:00', '10:00', { id: morning.id, city: host.window.city });
    expect(moved.id).toBe(morning.id);
    expect(await hoursOf(player)).toEqual(['09:00–10:00', '19:00–21:00', '21:00–22:00']);
    expect(await namesFor(host)).toEqual(['Traveller']);
  });

  test('a window that makes no sense is refused at its field, and so is a fifteenth', async () => {
    const player = await server.newPlayer();
    for (const [from, to, days, fields] of [
      ['18:00', '17:00', 2, { to: 'The end must come after the start.' }],
      ['18:00', '18:29', 2, { to: 'Leave at least 30 minutes for a game.' }],
      ['18:00', '19:00', -1, { to: 'That time has passed.' }],
      ['18:00', '19:00', 32, { from: 'You can post a time up to 30 days ahead.' }],
    ]) {
      await expect(post(player, from, to, { days })).rejects.toMatchObject({ status: 400, fields });
    }
    const twoDays = { from: at('06:00'), to: at('06:01', 3) };
    await expect(player.call(findRoutes.postWindow, twoDays)).rejects.toThrow('one day at a time');

    const answers = await Promise.allSettled(
      Array.from({ length: 15 }, (_, day) => post(player, '06:00', '07:00', { days: day + 2 })),
    );
    expect(answers.flatMap(({ reason }) => reason?.status ?? [])).toEqual([429]);
  });
});

describe('My four', () => {
  const choose = (owner, ...others) =>
    owner.call(findRoutes.setFour, { playerIds: others.map(({ id }) => id) });
  const namesIn = ({ players }) => players.map(({ name }) => name.split(' ')[0]);

  test('keeps one chat whose members follow each change', async () => {
    const [owner, kondwani, chisomo, mphatso] = await server.newFour();
    expect(await choose(owner)).toEqual({ groupId: null, players: [] });
    const [{ groupId }, twin] = await Promise.all([
      choose(owner, kondwani, chisomo),
      choose(owner, kondwani, chisomo, chisomo),
    ]);
    const changed = await choose(owner, chisomo, mphatso);
    expect([twin.groupId, changed.groupId]).toEqual([groupId, groupId]);
    expect(namesIn(changed)).toEqual(['Chisomo', 'Mphatso']);
    await expect(kondwani.call(chatRoutes.get, { id: groupId })).rejects.toThrow("You aren't in");
    expect((await mphatso.call(chatRoutes.get, { id: groupId })).members).toHaveLength(3);
    expect(await mphatso.call(findRoutes.four, {})).toEqual({ groupId: null, players: [] });
  });

  test('takes at most three others who exist and have no block', async () => {
    const [owner, ...friends] = await server.newFour();
    const fifth = await server.newPlayer({ name: 'Rohan Patel' });
    await expect(choose(owner, ...friends, fifth)).rejects.toThrow('you and three others');
    await expect(choose(owner, owner)).rejects.toThrow("You're in your four already.");
    await expect(choose(owner, { id: crypto.randomUUID() })).rejects.toThrow("can't find");
    await fifth.call(playerRoutes.block, { id: owner.id });
    await expect(choose(owner, fifth)).rejects.toThrow("You can't add Rohan Patel.");
  });

  test('loses whoever leaves the chat, blocks its owner or deletes their account', async () => {
    const [owner, leaver, blocker, deleted] = await server.newFour();
    const { groupId, players } = await choose(owner, leaver, blocker, deleted);
    expect(players).toHaveLength(3);
    await leaver.call(chatRoutes.leave, { id: groupId });
    await blocker.call(playerRoutes.block, { id: owner.id });
    await deleted.call(meRoutes.remove, {});
    expect(await owner.call(findRoutes.four, {})).toEqual({ groupId, players: [] });
  });

  test("Invite all tells each of them, and puts the card in no chat but the organiser's four's", async () => {
    const [owner, ...friends] = await server.newFour();
    const { groupId } = await choose(owner, ...friends);
    await server.newMatch(await server.newPlayer(), friends, { groupId });
    await server.newMatch(owner, [{ name: 'Yami' }], { groupId });
    const match = await server.newMatch(owner, friends, { groupId });
    for (const friend of friends) {
      const [latest] = (await friend.call(activityRoutes.list, {})).items;
      expect(latest).toMatchObject({ title: 'Thoko added you to a match', link: { id: match.id } });
      const { items } = await friend.call(chatRoutes.messages, { groupId });
      expect(items).toMatchObject([{ senderId: owner.id, matchId: match.id }]);
    }
  });
});
