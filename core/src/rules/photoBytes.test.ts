import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatOf, isCutOff } from './photoBytes';

const END = [0xff, 0xd9];
const anyBytes = fc.array(fc.nat(255), { maxLength: 400, size: 'max' });

const header = (content) => [
  0xff,
  0xe1,
  (content.length + 2) >> 8,
  (content.length + 2) & 255,
  ...content,
];

/** Each header holds an end mark, as a camera's preview does. In the picture, 0 follows any 255. */
const jpeg = fc
  .tuple(fc.array(anyBytes), anyBytes)
  .map(([headers, picture]) => [
    ...[0xff, 0xd8],
    ...headers.flatMap((content) => header([...content, ...END])),
    ...[0xff, 0xda],
    ...picture.flatMap((byte) => (byte === 0xff ? [byte, 0] : byte)),
    ...END,
  ]);

test('a whole JPEG passes, whatever a camera puts after it', () => {
  fc.assert(
    fc.property(jpeg, anyBytes, (whole, video) => {
      const bytes = Uint8Array.from([...whole, ...video]);
      expect([formatOf(bytes), isCutOff(bytes)]).toEqual(['jpeg', false]);
    }),
  );
});

test('a JPEG cut off anywhere is found out', () => {
  fc.assert(
    fc.property(jpeg, fc.nat(), (whole, cut) => {
      expect(isCutOff(Uint8Array.from(whole.slice(0, cut % whole.length)))).toBe(true);
    }),
  );
});
