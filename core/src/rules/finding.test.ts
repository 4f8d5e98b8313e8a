import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatLength, overlapOf } from './freeTime';
import { formatLevelRange } from './openSeats';
import { MINUTE } from './time';

const span = fc
  .tuple(fc.nat(20), fc.integer({ min: 1, max: 20 }))
  .map(([from, length]) => ({ from, to: from + length }));
const level = fc.integer({ min: 100, max: 700 }).map((hundredths) => hundredths / 100);

test('an overlap holds exactly the moments that every span holds', () => {
  const holds = (one, moment) => !!one && one.from <= moment && moment < one.to;
  fc.assert(
    fc.property(span, fc.array(span, { maxLength: 3 }), fc.nat(40), (first, rest, moment) => {
      const isShared = [first, ...rest].every((one) => holds(one, moment));
      expect(holds(overlapOf(first, ...rest), moment)).toBe(isShared);
    }),
  );
});

test('a range is shown with neither end rounded', () => {
  expect(formatLevelRange({ levelMin: 3, levelMax: 4.5 })).toBe('3.0–4.5');
  fc.assert(
    fc.property(level, level, (levelMin, levelMax) => {
      const shown = formatLevelRange({ levelMin, levelMax });
      expect(shown.split('–').map(Number)).toEqual([levelMin, levelMax]);
    }),
  );
});

test('a length reads in hours and minutes', () => {
  const lengths = [45, 60, 150].map((minutes) => formatLength({ from: 0, to: minutes * MINUTE }));
  expect(lengths).toEqual(['45 min', '1 h', '2 h 30 min']);
});
