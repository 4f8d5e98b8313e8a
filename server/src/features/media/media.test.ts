import { readdir } from 'node:fs/promises';
import { postRoutes } from '@bwalo/core/api/posts';
import { aspectOf, thumbnailOf } from '@bwalo/core/rules/photos';
import { DAY } from '@bwalo/core/rules/time';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import * as photos from '#test/photos';
import { server } from '#test/serverPerFile';
import { uploadPhoto } from '../../../../dev/server/uploadPhoto';

const { download, noise, plain, topAndBottomOf } = photos;

const player = await server.newPlayer();
const small = await plain(8, 8).jpeg().toBuffer();
const upload = (bytes, options) => uploadPhoto(server, player, bytes, options);
const storedFiles = () => readdir(server.services.config.mediaDir);
const statusOf = async (url) => (await fetch(url)).status;

test('a sideways phone photo comes out upright, with no location in it', async () => {
  const original = await photos.sidewaysPhonePhoto();
  expect(await sharp(original).metadata()).toMatchObject({ width: 2400, orientation: 6 });
  expect(original.includes('PhoneMaker')).toBe(true);

  const url = await upload(original);
  expect(aspectOf(url)).toBe(0.75);
  for (const [copy, height] of [
    [url, 1600],
    [thumbnailOf(url), 720],
  ]) {
    const bytes = await download(copy);
    const { exif, xmp, iptc, ...rest } = await sharp(bytes).metadata();
    expect(rest).toMatchObject({ width: height * 0.75, height });
    expect([exif, xmp, iptc].filter(Boolean)).toEqual([]);
    expect(bytes.includes('PhoneMaker')).toBe(false);
    expect(await topAndBottomOf(bytes)).toEqual(['red', 'blue']);
  }
});

const red = () => plain(640, 480, 'red');

test.each([
  ['a progressive JPEG', 'photo.jpg', () => red().jpeg({ progressive: true }).toBuffer(), 'red'],
  ['a transparent PNG', 'logo.png', photos.transparentPng, 'white'],
  ['a file named .JPG', 'IMG_0042.JPG', () => red().jpeg().toBuffer(), 'red'],
  ['a PNG with no extension', 'photo', () => red().png().toBuffer(), 'red'],
  ['a 16-bit PNG', 'deep.png', () => red().toColourspace('rgb16').png().toBuffer(), 'red'],
  [
    "a printer's CMYK JPEG",
    'poster.jpg',
    () => red().toColourspace('cmyk').jpeg().toBuffer(),
    'red',
  ],
  [
    'a grey JPEG',
    'grey.jpg',
    () => plain(9, 9, 'white').toColourspace('b-w').jpeg().toBuffer(),
    'white',
  ],
  ['a sliver', 'line.png', () => plain(20_000, 1, 'red').png().toBuffer(), 'red'],
  [
    '50 megapixels',
    'big.jpg',
    () => plain(10_000, 5000, 'red').jpeg({ optimiseCoding: false }).toBuffer(),
    'red',
  ],
])('%s works', async (_, fileName, make, colour) => {
  const url = await upload(await make(), { fileName });
  expect(await topAndBottomOf(await download(url))).toEqual([colour, colour]);
  expect(await topAndBottomOf(await download(thumbnailOf(url)))).toEqual([colour, colour]);
});

test.each([
  ['a renamed PDF', photos.renamedPdf, 400, "isn't a JPEG or PNG"],
  ['a renamed WebP', () => red().webp().toBuffer(), 400, "isn't a JPEG or PNG"],
  ['an empty file', () => Buffer.alloc(0), 400, "isn't a JPEG or PNG"],
  ['a cut-off JPEG', photos.cutOffJpeg, 400, 'cut off'],
  [
    'a cut-off PNG',
    async () => photos.cutInHalf(await noise(200, 200).png().toBuffer()),
    400,
    'cut off',
  ],
  [
    'a cut-off progressive JPEG',
    async () => photos.cutInHalf(await noise(400, 400).jpeg({ progressive: true }).toBuffer()),
    400,
    'cut off',
  ],
  [
    'a cut-off camera JPEG',
    async () => photos.cutInHalf(await photos.sidewaysPhonePhoto()),
    400,
    'cut off',
  ],
  ['the first bytes of a JPEG', () => small.subarray(0, 20), 400, 'cut off'],
  [
    'a huge progressive JPEG',
    () => plain(5100, 5000).jpeg({ progressive: true, chromaSubsampling: '4:4:4' }).toBuffer(),
    413,
    'over 150 MB',
  ],
  ['9 MB', () => photos.jpegOfMegabytes(9), 413, 'over 8 MB'],
  ['60 megapixels', photos.sixtyMegapixels, 413, 'over 50 megapixels'],
])('%s is refused with the cause, and nothing is stored', async (_, make, status, cause) => {
  const before = await storedFiles();
  await expect(upload(await make())).rejects.toMatchObject({
    status,
    message: expect.stringContaining(cause),
  });
  expect(await storedFiles()).toEqual(before);
});

test('exactly 8 MB is taken', async () => {
  expect(await statusOf(await upload(await photos.jpegOfMegabytes(8)))).toBe(200);
});

test('even pure noise has a thumbnail of at most 40 kB', async () => {
  const url = await upload(await noise(720, 720).png().toBuffer());
  expect((await download(thumbnailOf(url))).length).toBeLessThanOrEqual(40_000);
});

test('a photo is read with no token and cached for good, and the folder lists nothing', async () => {
  const url = await upload(small);
  expect(url).toMatch(/\/media\/[0-9a-f]{32}-8x8\.jpg$/);
  expect(Object.fromEntries((await fetch(url)).headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'private, max-age=31536000, immutable',
    'cross-origin-resource-policy': 'cross-origin',
  });
  expect(await statusOf(`${server.url}/media/`)).toBe(404);
});

test('a repeated key stores nothing more, and is refused with another photo', async () => {
  const key = { idempotencyKey: 'one' };
  const url = await upload(small, key);
  const before = await storedFiles();
  expect(await upload(small, key)).toBe(url);
  await expect(upload(await red().jpeg().toBuffer(), key)).rejects.toMatchObject({ status: 409 });
  expect(await storedFiles()).toEqual(before);
});

test('only its uploader can attach a photo, and only once', async () => {
  const photoUrls = [await upload(small)];
  const other = await server.newPlayer();
  await expect(other.call(postRoutes.create, { photoUrls })).rejects.toThrow('your unused uploads');
  const { id } = await player.call(postRoutes.create, { photoUrls });
  await expect(player.call(postRoutes.create, { photoUrls })).rejects.toThrow(
    'your unused uploads',
  );
  await expect(player.call(postRoutes.create, { id, text: 'Again' })).rejects.toThrow('already');
  await expect(
    player.call(postRoutes.create, { photoUrls: [`${server.url}/elsewhere.jpg`] }),
  ).rejects.toThrow('Upload the photo');
  expect(await statusOf(photoUrls[0])).toBe(200);
});

test('an upload waits a month for its post, and is then swept away', async () => {
  const [used, forgotten] = [await upload(small), await upload(small)];
  await server.advance(29 * DAY);
  await player.call(postRoutes.create, { photoUrls: [used] });
  await server.advance(3 * DAY);
  const statuses = await Promise.all([used, forgotten, thumbnailOf(forgotten)].map(statusOf));
  expect(statuses).toEqual([200, 404, 404]);
});

test('a player uploads 200 photos a day', async () => {
  const keen = await server.newPlayer();
  await server.store.query(
    `INSERT INTO photos (name, uploader_id, created_at) SELECT n, $1, $2 FROM generate_series(1, 199) n`,
    [keen.id, server.clock.now()],
  );
  await uploadPhoto(server, keen, small);
  await expect(uploadPhoto(server, keen, small)).rejects.toThrow('200 photos a day');
});

test('the OpenAPI document describes the upload as multipart', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  expect(paths['/media'].post.requestBody.content).toMatchObject({
    'multipart/form-data': {
      schema: { properties: { file: { type: 'string', format: 'binary' } }, required: ['file'] },
    },
  });
});
