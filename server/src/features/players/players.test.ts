import { clubRoutes } from '@bwalo/core/api/clubs';
import { playerRoutes } from '@bwalo/core/api/players';
import { expect, test } from 'vitest';
import { server } from '#test/serverPerFile';

const viewer = await server.newPlayer();
const ngoma = await server.newPlayer({ name: 'Takondwa Ng’oma' });
await server.newPlayer({ name: 'Yankho Chiŵaya' });
await server.newPlayer({ name: '100% Padel' });

const search = async (q) =>
  (await viewer.call(playerRoutes.search, { q })).items.map(({ name }) => name);

test.each([
  ["ng'oma", ['Takondwa Ng’oma']],
  ['  NGOMA   tako ', ['Takondwa Ng’oma']],
  ['chiwaya', ['Yankho Chiŵaya']],
  ['%', ['100% Padel']],
  ['_', []],
  ['\\', []],
])('searching for %j finds %j', async (q, names) => {
  expect(await search(q)).toEqual(names);
});

test('others never see a number, wallet or birth year', async () => {
  const seen = await viewer.call(playerRoutes.get, { id: ngoma.id });
  expect(seen).toEqual({
    id: ngoma.id,
    name: ngoma.name,
    rating: 3,
    city: 'Lilongwe',
    isFollowed: false,
  });
});

test('a block ends a follow, and hides each from the other', async () => {
  const other = await server.newPlayer({ name: 'Limbani Chirwa' });
  const target = { type: 'user', id: other.id };
  await viewer.call(playerRoutes.follow, target);
  expect(await search('')).toEqual(['Limbani Chirwa']);

  await other.call(playerRoutes.block, { id: viewer.id });
  expect([await search(''), await search('limbani')]).toEqual([[], []]);
  await expect(viewer.call(playerRoutes.follow, target)).rejects.toMatchObject({ status: 403 });
  await other.call(playerRoutes.unblock, { id: viewer.id });
  expect(await search('limbani')).toEqual(['Limbani Chirwa']);
});

test('a club added twice under different spellings is one club, which takes no bookings', async () => {
  const club = await server.newClub(viewer, "Ng'ombe Padel");
  await server.newClub(ngoma, ' NGOMBE  padel');
  expect((await viewer.call(clubRoutes.list, {})).items).toEqual([{ ...club, bookable: false }]);
});
