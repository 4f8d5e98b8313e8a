import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { deserialize } from 'node:v8';
import {
  hasTooManyPixels,
  MAX_PHOTO_BYTES,
  PHOTO_FAULTS,
  PHOTO_SIDE,
} from '@bwalo/core/rules/photos';
import { MINUTE } from '@bwalo/core/rules/time';
import sharp, { type Metadata } from 'sharp';
import { badField, Refusal } from '../../runtime/refusal';

/** Enough for an ordinary progressive JPEG of 50 megapixels. */
const MAX_BYTES_HELD = 150_000_000;
const STRIP_ROWS = 1000;

sharp.cache(false);

export interface PreparedPhoto {
  width: number;
  height: number;
  full: Buffer;
  thumbnail: Buffer;
}

export const tooLarge = (message: string) => new Refusal('too_large', message, { file: message });

function refuseAsDamaged(): never {
  throw badField('file', PHOTO_FAULTS.damaged);
}

/** Most photos are decoded a strip at a time, but a progressive one is held whole. */
function bytesHeld({ isProgressive, width, height, channels, depth, ...header }: Metadata): number {
  const rows = isProgressive ? height : Math.min(height, STRIP_ROWS);
  const samples = width * rows * channels * (header.chromaSubsampling === '4:2:0' ? 0.5 : 1);
  return samples * (header.format === 'png' && depth === 'uchar' ? 1 : 2);
}

/** Reads the header alone, so that a refusal is quick. */
export async function checkHeader(path: string): Promise<void> {
  const header = await sharp(path, { limitInputPixels: false }).metadata().catch(refuseAsDamaged);
  if (hasTooManyPixels(header)) throw tooLarge(PHOTO_FAULTS.tooManyPixels);
  if (bytesHeld(header) > MAX_BYTES_HELD) {
    throw tooLarge('That photo unpacks to over 150 MB. Choose a smaller one.');
  }
}

/**
 * In a process of its own, because malloc never gives back what decoding took, and because a
 * decoder that crashes must not take payments down with it.
 */
export async function preparePhoto(path: string): Promise<PreparedPhoto> {
  const script = fileURLToPath(new URL('shrinkPhoto.js', import.meta.url));
  const { stdout } = await promisify(execFile)(process.execPath, [script, path, `${PHOTO_SIDE}`], {
    encoding: 'buffer',
    // The server's environment holds its secrets.
    env: {},
    maxBuffer: MAX_PHOTO_BYTES,
    timeout: MINUTE,
  });
  return (deserialize(stdout) as PreparedPhoto | null) ?? refuseAsDamaged();
}
