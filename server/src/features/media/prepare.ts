import { hasTooManyPixels, megapixelsOf, PHOTO_FAULTS, PHOTO_SIDE } from '@bwalo/core/rules/photos';
import sharp, { type Sharp } from 'sharp';
import { badField, Refusal } from '../../runtime/refusal';

const MAX_THUMBNAIL_BYTES = 40_000;
/** Tried in turn until one fits: grass and fences need a lower step than sky does. */
const THUMBNAIL_STEPS = [
  { side: 720, quality: 68 },
  { side: 640, quality: 48 },
  { side: 520, quality: 38 },
  { side: 420, quality: 30 },
  { side: 300, quality: 25 },
];
// Other photos are decoded a strip at a time. These are held whole, at up to 8 bytes a pixel.
const MAX_PROGRESSIVE_MEGAPIXELS = 16;

sharp.cache(false);
sharp.concurrency(1);

export interface PreparedPhoto {
  width: number;
  height: number;
  full: Buffer;
  thumbnail: Buffer;
}

export const tooLarge = (message: string) => new Refusal('too_large', message, { file: message });

const within = (side: number) =>
  ({ width: side, height: side, fit: 'inside', withoutEnlargement: true }) as const;

function refuseAsDamaged(): never {
  throw badField('file', PHOTO_FAULTS.damaged);
}

/** Reads the header alone, so that a refusal is quick. */
export async function checkDimensions(path: string): Promise<void> {
  const header = await sharp(path, { limitInputPixels: false }).metadata().catch(refuseAsDamaged);
  if (hasTooManyPixels(header)) throw tooLarge(PHOTO_FAULTS.tooManyPixels);
  if (header.isProgressive && megapixelsOf(header) > MAX_PROGRESSIVE_MEGAPIXELS) {
    throw tooLarge(
      `A progressive or interlaced photo can be at most ${MAX_PROGRESSIVE_MEGAPIXELS} megapixels.`,
    );
  }
}

async function makeThumbnail(picture: Sharp): Promise<Buffer> {
  let thumbnail: Buffer = Buffer.alloc(0);
  for (const { side, quality } of THUMBNAIL_STEPS) {
    thumbnail = await picture.clone().resize(within(side)).webp({ quality }).toBuffer();
    if (thumbnail.length <= MAX_THUMBNAIL_BYTES) break;
  }
  return thumbnail;
}

/** Only upright pixels pass from the upload to the two copies, so no metadata can. */
export async function preparePhoto(path: string): Promise<PreparedPhoto> {
  // Some phones' cameras write harmless faults that the default, 'warning', would refuse.
  const { data, info } = await sharp(path, { failOn: 'error', autoOrient: true })
    .resize(within(PHOTO_SIDE))
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsDamaged);
  const { width, height, channels } = info;
  const picture = sharp(data, { raw: { width, height, channels } });
  const [full, thumbnail] = await Promise.all([
    picture.clone().jpeg({ quality: 78, progressive: true }).toBuffer(),
    makeThumbnail(picture),
  ]);
  return { width, height, full, thumbnail };
}
