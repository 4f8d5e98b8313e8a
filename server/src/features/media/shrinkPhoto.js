// Runs as a process of its own, given a path and the longest side. It writes a serialised
// PreparedPhoto, or null for a damaged photo. It is JavaScript so that plain Node can run it from
// the source as well as from the build.
import { serialize } from 'node:v8';
import sharp from 'sharp';

const MAX_THUMBNAIL_BYTES = 40_000;
/** Tried in turn until one fits: grass and fences need a lower step than sky does. */
const THUMBNAIL_STEPS = [
  { side: 720, quality: 68 },
  { side: 640, quality: 48 },
  { side: 520, quality: 38 },
  { side: 420, quality: 30 },
  { side: 300, quality: 25 },
];

const within = (side) => ({ width: side, height: side, fit: 'inside', withoutEnlargement: true });

async function makeThumbnail(picture) {
  let thumbnail;
  for (const { side, quality } of THUMBNAIL_STEPS) {
    thumbnail = await picture.clone().resize(within(side)).webp({ quality }).toBuffer();
    if (thumbnail.length <= MAX_THUMBNAIL_BYTES) break;
  }
  return thumbnail;
}

/** Only pixels pass from the upload to the two copies, so no metadata can. */
async function makeCopies({ data, info: { width, height, channels } }) {
  const picture = sharp(data, { raw: { width, height, channels } });
  const [full, thumbnail] = await Promise.all([
    picture.clone().jpeg({ quality: 75, progressive: true }).toBuffer(),
    makeThumbnail(picture),
  ]);
  return { width, height, full, thumbnail };
}

const [path, side] = process.argv.slice(2);

sharp.cache(false);
// Some phones' cameras write harmless faults that the default, 'warning', would refuse.
const photo = await sharp(path, { failOn: 'error', autoOrient: true })
  .resize(within(Number(side)))
  .flatten({ background: 'white' })
  .raw()
  .toBuffer({ resolveWithObject: true })
  .then(makeCopies, () => null);
process.stdout.write(serialize(photo));
