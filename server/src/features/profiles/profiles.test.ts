import { activityRoutes } from '@bwalo/core/api/activity';
import { meRoutes } from '@bwalo/core/api/me';
import { playerRoutes } from '@bwalo/core/api/players';
import { profileRoutes } from '@bwalo/core/api/profiles';
import { expect, test } from 'vitest';
import { ops } from '#test/ops';
import { confirmedMatch } from '#test/playedMatch';
import { server } from '#test/serverPerFile';

const viewer = await server.newPlayer({ name: 'Viewer' });
const profileOf = ({ id }) => viewer.call(profileRoutes.get, { id });
const follow = (by, { id }, type = 'user') => by.call(playerRoutes.follow, { type, id });

async function readAll(route, { id }) {
  const items = [];
  let cursor;
  do {
    const page = await viewer.call(route, { id, cursor, limit: 2 });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
const namesIn = async (route, subject) => (await readAll(route, subject)).map(({ name }) => name);

test("a profile has the record, the history and results from the player's side, and nothing private", async () => {
  const four = await server.newFour();
  expect(await profileOf(four[2])).toMatchObject({
    history: [],
    nationalPosition: null,
    winCount: 0,
  });
  const matches = [];
  for (const score of ['6-0', '6-1', '2-6', '6-3', '4-6']) {
    matches.push((await confirmedMatch(server, four, score)).id);
  }
  const profile = await profileOf(four[2]);
  expect(profile).toMatchObject({ matchCount: 5, winCount: 2, nationalPosition: 3 });
  expect(profile.history.map(({ matchId }) => matchId)).toEqual(matches);
  expect(profile.history.at(-1).after).toBe(profile.rating);
  expect(profile.recentResults[0]).toMatchObject({
    team: 'B',
    hasWon: true,
    partnerName: 'Mphatso Kalua',
  });
  expect(JSON.stringify(profile)).not.toMatch(/\+265|birthYear|gender|wallet/);
  const results = await readAll(profileRoutes.results, four[2]);
  expect(results.map(({ matchId }) => matchId)).toEqual(matches.toReversed());
});

test("a partner who is a guest shows under the typed name, not the account's", async () => {
  const [organiser, hidden, opponent] = await server.newFour();
  await confirmedMatch(server, [organiser, { name: 'Yami', phone: hidden.phone }, opponent]);
  expect((await profileOf(organiser)).recentResults).toMatchObject([{ partnerName: 'Yami' }]);
  expect((await profileOf(hidden)).recentResults).toEqual([]);
});

test('a profile of 1,000 events is under 6 kB, and its whole history keeps both ends', async () => {
  const four = await server.newFour();
  await confirmedMatch(server, four);
  await server.store.query(
    `INSERT INTO rating_events SELECT (jsonb_populate_record(e, jsonb_build_object(
       'id', gen_random_uuid(), 'number', n, 'after', 2 + n / 250.0))).*
     FROM rating_events e, generate_series(2, 1000) n WHERE user_id = $1`,
    [four[0].id],
  );
  const profile = await profileOf(four[0]);
  expect(JSON.stringify(profile).length).toBeLessThan(6000);
  expect([profile.history.length, profile.hasOlderHistory]).toEqual([25, true]);
  const { items } = await viewer.call(profileRoutes.history, { id: four[0].id });
  expect([items.length, items[0].after, items[12].after, items[24].after]).toEqual([
    25, 3.13, 4, 6,
  ]);
});

test('follow lists hold players and clubs, but nobody blocked, suspended or deleted', async () => {
  const star = await server.newPlayer({ name: 'Star' });
  const fans = await server.newFour();
  for (const fan of fans) await follow(fan, star);
  await follow(fans[0], await server.newClub(star), 'club');
  expect(await namesIn(profileRoutes.followers, star)).toEqual(
    fans.map(({ name }) => name).reverse(),
  );
  expect(await readAll(profileRoutes.following, fans[0])).toMatchObject([
    { name: 'Area 43 Padel', rating: null },
    { name: 'Star', rating: 3 },
  ]);

  await ops('suspend', fans[1].id);
  await fans[2].call(meRoutes.remove, {});
  expect(await profileOf(star)).toMatchObject({ followerCount: 2, followingCount: 0 });
  await expect(profileOf(fans[1])).rejects.toMatchObject({ status: 404 });
  await expect(profileOf(fans[2])).rejects.toMatchObject({ status: 404 });
  await fans[3].call(playerRoutes.block, { id: viewer.id });
  expect(await namesIn(profileRoutes.followers, star)).toEqual([fans[0].name]);
  expect(await profileOf(fans[3])).toMatchObject({ isBlocked: false });
  expect(await fans[3].call(profileRoutes.get, { id: viewer.id })).toMatchObject({
    isBlocked: true,
  });
});

test('a player hears of a follower once', async () => {
  const [fan, star] = await server.newFour();
  await follow(fan, star);
  await fan.call(playerRoutes.unfollow, { type: 'user', id: star.id });
  await follow(fan, star);
  const { items } = await star.call(activityRoutes.list, {});
  expect(items).toMatchObject([{ title: 'Thoko started following you', link: { id: fan.id } }]);
});

test("a club's page counts its followers, and lists its players best first", async () => {
  const club = await server.newClub(viewer, 'Lakeside Padel');
  for (const level of [3, 5, 2, 4])
    await server.newPlayer({ name: `L${level}`, level, clubId: club.id });
  await follow(viewer, club, 'club');
  expect(await viewer.call(profileRoutes.club, { id: club.id })).toMatchObject({
    pin: null,
    playerCount: 4,
    followerCount: 1,
    isFollowed: true,
    topPlayers: [{ name: 'L5' }, { name: 'L4' }, { name: 'L3' }],
  });
  expect(await namesIn(profileRoutes.clubPlayers, club)).toEqual(['L5', 'L4', 'L3', 'L2']);
});
