export const MAX_PHOTO_BYTES = 8 * 1024 * 1024;
const MAX_MEGAPIXELS = 50;

/** The longer side of a stored photo, in pixels. The app sends nothing larger. */
export const PHOTO_SIDE = 1600;

export const PHOTO_FAULTS = {
  wrongType: "That file isn't a JPEG or PNG photo.",
  tooHeavy: 'That photo is over 8 MB. Choose a smaller one.',
  tooManyPixels: `That photo is over ${MAX_MEGAPIXELS} megapixels. Choose a smaller one.`,
  damaged: 'That photo is damaged or cut off. Choose another one.',
};

interface Size {
  width: number;
  height: number;
}

export const hasTooManyPixels = ({ width, height }: Size): boolean =>
  width * height > MAX_MEGAPIXELS * 1_000_000;

/** The size is in the name, so that a list can make room for a photo before it loads. */
export const photoName = (secret: string, { width, height }: Size): string =>
  `${secret}-${width}x${height}.jpg`;

const STORED_PHOTO = /^(?:https?:.*\/)?([0-9a-f]{32}-(\d{1,4})x(\d{1,4})\.jpg)$/;

/** Undefined for anything but an uploaded photo, such as a file that is still on the phone. */
export const photoNameIn = (url: string): string | undefined => STORED_PHOTO.exec(url)?.[1];

export const isUploaded = (url: string): boolean => STORED_PHOTO.test(url);

/** The small copy of a photo, by URL or by name. A file on the phone stands for itself. */
export const thumbnailOf = (url: string): string =>
  isUploaded(url) ? url.replace(/\.jpg$/, '.small.webp') : url;

/** Width over height. */
export function aspectOf(url: string): number {
  const [, , width = 4, height = 3] = STORED_PHOTO.exec(url) ?? [];
  return Number(width) / Number(height);
}
