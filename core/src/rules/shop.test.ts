import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatTimeToPay, MAX_STOCK, parsePickupCode, parseStock, stockAfterEdit } from './shop';
import { groupDigits } from './text';
import { DAY, HOUR, MINUTE, SECOND } from './time';

const stock = fc.nat(MAX_STOCK);

test('an edit never puts a reserved item back on sale', () => {
  fc.assert(
    fc.property(stock, stock, stock, (seen, typed, wanted) => {
      const reserved = Math.min(seen, wanted);
      const left = stockAfterEdit({ now: seen - reserved, seen, typed });
      expect(left + reserved).toBe(Math.max(typed, reserved));
    }),
  );
});

test('stock reads the same however it is grouped or padded', () => {
  fc.assert(
    fc.property(stock, fc.constantFrom(',', '.', ' ', ''), (count, mark) => {
      const typed = ` ${groupDigits(count).replace(',', mark)}\u200b`;
      expect(parseStock(typed)).toEqual({ ok: true, value: count });
    }),
  );
});

test.for(['', '-1', '2.5', '10000', 'two', '1e3'])('a stock of "%s" is refused', (typed) => {
  expect(parseStock(typed).ok).toBe(false);
});

test.for(['042917', '042 917', '042-917', 'Code: 042917.'])('"%s" is the code 042917', (typed) => {
  expect(parsePickupCode(typed)).toEqual({ ok: true, value: '042917' });
});

test.for([
  [DAY - SECOND, '23 h 59 min'],
  [HOUR, '1 h 0 min'],
  [HOUR - SECOND, '59 min'],
  [MINUTE - SECOND, 'Under a minute'],
] as const)('%i ms to pay reads "%s"', ([left, words]) => {
  expect(formatTimeToPay(left, 0)).toBe(words);
});
