const JPEG_START = [0xff, 0xd8, 0xff];
const JPEG_SCAN = [0xff, 0xda];
const JPEG_END = [0xff, 0xd9];
const PNG_START = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const PNG_END = [0x49, 0x45, 0x4e, 0x44];

const hasAt = (bytes: Uint8Array, at: number, mark: number[]) =>
  mark.every((byte, index) => bytes[at + index] === byte);

/** Searches from the end, since that is where the mark nearly always is. */
function hasAfter(bytes: Uint8Array, from: number, mark: number[]): boolean {
  for (let at = bytes.length - mark.length; at >= from; at--) {
    if (bytes[at] === mark[0] && hasAt(bytes, at, mark)) return true;
  }
  return false;
}

/** Skips a JPEG's headers, in which a camera's preview has an end mark of its own. */
function startOfPicture(bytes: Uint8Array): number {
  let at = 2;
  while (bytes[at] === 0xff && !hasAt(bytes, at, JPEG_SCAN)) {
    const [, marker, high = 0, low = 0] = bytes.subarray(at, at + 4);
    at += marker === 0xff ? 1 : 2 + high * 256 + low;
  }
  return at;
}

/** Judged by the first 8 bytes, whatever the file is called. */
export function formatOf(bytes: Uint8Array): 'jpeg' | 'png' | undefined {
  if (hasAt(bytes, 0, JPEG_START)) return 'jpeg';
  return hasAt(bytes, 0, PNG_START) ? 'png' : undefined;
}

/**
 * A phone draws what there is of a half-downloaded photo and says nothing, so the app looks for the
 * end mark. It needn't come last: a motion photo keeps its video after it.
 */
export const isCutOff = (bytes: Uint8Array): boolean =>
  formatOf(bytes) === 'png'
    ? !hasAfter(bytes, 0, PNG_END)
    : !hasAfter(bytes, startOfPicture(bytes), JPEG_END);
