import { randomUUID } from 'node:crypto';
import { clubRoutes } from '@bwalo/core/api/clubs';
import { meRoutes } from '@bwalo/core/api/me';
import { playerRoutes } from '@bwalo/core/api/players';
import { postRoutes } from '@bwalo/core/api/posts';
import { reportRoutes } from '@bwalo/core/api/reports';
import { thumbnailOf } from '@bwalo/core/rules/photos';
import { DAY, later, MINUTE } from '@bwalo/core/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ops } from '#test/ops';
import { plain } from '#test/photos';
import { server } from '#test/serverPerFile';
import { uploadPhoto } from '../../../../dev/server/uploadPhoto';
import { Club } from '../clubs/Club';
import { User } from '../players/entities';
import { Post } from './Post';

const db = server.services.dataSource.manager;
const picture = await plain().jpeg().toBuffer();

const follow = (player, { id }, type = 'user') => player.call(playerRoutes.follow, { type, id });
const post = (player, text, more) => player.call(postRoutes.create, { text, ...more });
const texts = ({ items }) => items.map(({ text }) => text);
const feedOf = async (player) => texts(await player.call(postRoutes.feed, {}));
const pageOf = async ({ id }, viewer) => texts(await viewer.call(postRoutes.by, { sourceId: id }));

async function postWithPhotos(author) {
  const photoUrls = await Promise.all([1, 2].map(() => uploadPhoto(server, author, picture)));
  const created = await post(author, 'Finals day', { photoUrls });
  expect(created.photoUrls).toEqual(photoUrls);
  return created;
}

const filesLeftOf = async ({ photoUrls }) =>
  (
    await Promise.all([...photoUrls, ...photoUrls.map(thumbnailOf)].map((url) => fetch(url)))
  ).filter(({ ok }) => ok).length;

test('deleting a post takes it from every feed, and its files with it', async () => {
  const [author, follower, stranger] = await server.newFour();
  await follow(follower, author);
  const created = await postWithPhotos(author);
  expect((await follower.call(postRoutes.feed, {})).items).toEqual([created]);
  expect([await feedOf(author), await feedOf(stranger)]).toEqual([['Finals day'], []]);

  await expect(follower.call(postRoutes.remove, created)).rejects.toMatchObject({ status: 403 });
  expect(await filesLeftOf(created)).toBe(4);
  await author.call(postRoutes.remove, created);
  expect(await filesLeftOf(created)).toBe(0);
  expect([await feedOf(follower), await pageOf(author, stranger)]).toEqual([[], []]);
  await expect(post(author, '', { photoUrls: created.photoUrls })).rejects.toThrow('unused');
});

test('a post needs text or a photo, and holds 1,000 characters and 4 photos', async () => {
  const author = await server.newPlayer();
  const url = await uploadPhoto(server, author, picture);
  await expect(post(author, ' \n ')).rejects.toThrow('Write something or add a photo.');
  await expect(post(author, 'a'.repeat(1001))).rejects.toThrow('at most 1,000 characters');
  await expect(post(author, '', { photoUrls: Array(5).fill(url) })).rejects.toThrow('at most 4');
  const kept = ['🎾'.repeat(1000), '<b>Zikomo</b> "all"\n\\ 100%'];
  for (const text of kept) await post(author, text);
  expect(await feedOf(author)).toEqual(kept.toReversed());
});

test("a club's post reaches its followers, and only its admins write or delete one", async () => {
  const [admin, coAdmin, member, friend] = await server.newFour();
  const club = await server.newClub(admin, 'Posting Padel');
  await db.update(Club, club.id, { adminIds: [admin.id, coAdmin.id] });
  await follow(member, club, 'club');
  await follow(friend, admin);

  await expect(post(member, 'Closed', { clubId: club.id })).rejects.toMatchObject({ status: 403 });
  const created = await post(admin, 'New lights', { clubId: club.id });
  expect(created.source).toEqual({ type: 'club', id: club.id, name: 'Posting Padel' });
  expect((await member.call(postRoutes.feed, {})).items).toEqual([created]);
  expect([await feedOf(admin), await pageOf(club, friend)]).toEqual([
    ['New lights'],
    ['New lights'],
  ]);
  expect([await feedOf(friend), await pageOf(admin, friend)]).toEqual([[], []]);

  await expect(member.call(postRoutes.remove, created)).rejects.toMatchObject({ status: 403 });
  await coAdmin.call(postRoutes.remove, created);
  expect(await feedOf(member)).toEqual([]);
});

test('a block hides posts both ways, and a suspension hides them from everyone', async () => {
  const [one, other, third] = await server.newFour();
  await Promise.all([follow(one, other), follow(other, one), follow(third, one)]);
  await Promise.all([post(one, 'One'), post(other, 'Other')]);
  await one.call(playerRoutes.block, other);
  expect([await feedOf(one), await feedOf(other)]).toEqual([['One'], ['Other']]);
  expect([await pageOf(one, other), await pageOf(other, one)]).toEqual([[], []]);

  expect(await feedOf(third)).toEqual(['One']);
  await db.update(User, one.id, { suspendedAt: server.clock.now() });
  expect([await feedOf(third), await pageOf(one, third)]).toEqual([[], []]);
});

test('deleting an account deletes its posts and all its uploads', async () => {
  const author = await server.newPlayer();
  const { photoUrls } = await postWithPhotos(author);
  photoUrls.push(await uploadPhoto(server, author, picture));
  await author.call(meRoutes.remove, {});
  expect(await db.countBy(Post, { authorId: author.id })).toBe(0);
  expect(await filesLeftOf({ photoUrls })).toBe(0);
});

test('the operator sees a reported post, and can take it down', async () => {
  const [author, reader] = await server.newFour();
  const created = await postWithPhotos(author);
  await reader.call(reportRoutes.create, { type: 'post', id: created.id, reason: 'spam' });
  expect(await ops('reports')).toContain(`Finals day ${created.photoUrls[0]}`);
  await ops('remove', 'post', created.id);
  expect(await feedOf(author)).toEqual([]);
  expect(await filesLeftOf(created)).toBe(0);
});

test('suggestions are adults and clubs of the city whom the player could follow', async () => {
  const inZomba = (name, more) => server.newPlayer({ name, city: 'Zomba', ...more });
  const [viewer, poster, followed, blocker] = await Promise.all(
    ['Viewer', 'Poster', 'Followed', 'Blocker'].map((name) => inZomba(name)),
  );
  await inZomba('Newcomer');
  await post(
    await inZomba('Junior', { birthYear: server.clock.now().getUTCFullYear() - 15 }),
    'Hi',
  );
  await post(poster, 'Moni');
  await follow(viewer, followed);
  await blocker.call(playerRoutes.block, viewer);
  const club = await viewer.call(clubRoutes.add, { name: 'Plateau Padel', city: 'Zomba' });

  const { players, clubs } = await viewer.call(postRoutes.suggestions, {});
  expect([players.map(({ name }) => name), clubs]).toEqual([['Poster', 'Newcomer'], [club]]);
  await follow(viewer, club, 'club');
  expect((await viewer.call(postRoutes.suggestions, {})).clubs).toEqual([]);
});

test('a player shares 50 posts a day', async () => {
  const keen = await server.newPlayer();
  const tries = await Promise.allSettled(Array.from({ length: 52 }, () => post(keen, 'Again')));
  expect(tries.flatMap(({ reason }) => reason?.message ?? [])).toEqual(
    Array(2).fill('You can share 50 posts a day.'),
  );
  await server.advance(DAY);
  await post(keen, 'A new day');
});

test('paging gives every followed post once and in order, however crowded the country is', async () => {
  const [reader, ...followed] = await server.newFour();
  const stranger = await server.newPlayer();
  await Promise.all(followed.map((player) => follow(reader, player)));
  const burst = fc.record({
    author: fc.constantFrom(reader.id, ...followed.map(({ id }) => id), stranger.id),
    minutesAgo: fc.nat(5),
    count: fc.integer({ min: 1, max: 4 }),
  });

  async function check(bursts, limit) {
    const now = server.clock.now();
    const rows = bursts.flatMap(({ author, minutesAgo, count }) =>
      Array.from({ length: author === stranger.id ? count * 15 : count }, () => ({
        id: randomUUID(),
        authorId: author,
        sourceId: author,
        text: 'Moni',
        photoNames: [],
        createdAt: later(now, -minutesAgo * MINUTE),
      })),
    );
    await db.deleteAll(Post);
    await db.insert(Post, rows);

    const seen = [];
    let cursor;
    do {
      const page = await reader.call(postRoutes.feed, { cursor, limit });
      seen.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    } while (cursor);
    const expected = rows
      .filter(({ authorId }) => authorId !== stranger.id)
      .sort((a, b) => b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1));
    expect(seen).toEqual(expected.map(({ id }) => id));
  }
  const bursts = fc.array(burst, { minLength: 4, maxLength: 12 });
  await fc.assert(fc.asyncProperty(bursts, fc.integer({ min: 2, max: 6 }), check), { numRuns: 30 });
});
