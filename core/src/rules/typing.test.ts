import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { oneTimeCode } from '../api/auth';
import { personName } from '../api/fields';
import { formatKwacha, parseKwacha } from './kwacha';
import { parseLevel } from './level';
import { formatWallet, parsePhone } from './phone';
import { initials, searchKey } from './text';

describe('phone numbers', () => {
  test.each([
    '0991234567',
    '0991 234 567',
    '991234567',
    '+265 99 123 4567',
    '265991234567',
    '00265991234567',
    '+265 (0) 99 123 4567',
    '099-123-4567',
    '(0991) 234567',
    '\u202a+265 991\u200b234\u00a0567\u202c',
  ])('%j is one number', (typed) => {
    expect(parsePhone(typed)).toEqual({ ok: true, value: '+265991234567' });
  });

  test.each(['', '099123456', '09912345678', '01 234 567', '+447911123456', 'Thoko'])(
    '%j is refused',
    (typed) => {
      expect(parsePhone(typed)).toEqual({
        ok: false,
        message: expect.stringContaining('Malawi mobile'),
      });
    },
  );

  test('a wallet shows its network', () => {
    expect(formatWallet('+265981234567')).toBe('Airtel Money · 0981 23 45 67');
    expect(formatWallet('+265891234567')).toBe('TNM Mpamba · 0891 23 45 67');
  });
});

describe('kwacha', () => {
  test.each([
    '20000',
    '20,000',
    '20 000',
    '20.000',
    'K20,000',
    'MK 20 000',
    'MWK 20,000.00',
    '20k',
    ' k20K ',
    '20.000,00',
    '20, 000',
    '20\u202f000 kwacha',
    '20,000/=',
  ])('%j is 20,000 and never 20', (typed) => {
    expect(parseKwacha(typed)).toEqual({ ok: true, value: 20_000 });
  });

  test.each([
    ['20.50', 'Whole kwacha'],
    ['20,000.5', 'Whole kwacha'],
    ['20,00', 'unclear'],
    ['2,0000', 'unclear'],
    ['-500', 'unclear'],
    ['1e5', 'unclear'],
    ['20,000k', 'unclear'],
    ['', 'Enter an amount'],
  ])('%j is refused with the cause', (typed, cause) => {
    expect(parseKwacha(typed)).toEqual({ ok: false, message: expect.stringContaining(cause) });
  });

  test('part of a thousand is exact', () => {
    expect(parseKwacha('16.1k')).toEqual({ ok: true, value: 16_100 });
  });

  test('any amount reads back as it is shown, whatever groups its digits', () => {
    fc.assert(
      fc.property(fc.nat(5_000_000), fc.constantFrom(',', '.', ' ', ''), (value, mark) => {
        expect(parseKwacha(formatKwacha(value).replaceAll(',', mark))).toEqual({ ok: true, value });
      }),
    );
  });
});

test('a level takes a point or a comma, from 1 to 7', () => {
  expect(['3.5', '3,5', ' 3.50 '].map((typed) => parseLevel(typed).value)).toEqual([3.5, 3.5, 3.5]);
  expect(['0.9', '7.1', '35', ''].filter((typed) => parseLevel(typed).ok)).toEqual([]);
});

test('a code is found when spaced or pasted with its text', () => {
  const typed = ['042917', '042 917', '042917 is your Bwalo sign-in code.'];
  expect(typed.map((text) => oneTimeCode.parse(text))).toEqual(['042917', '042917', '042917']);
  expect(oneTimeCode.safeParse('0429171').success).toBe(false);
});

describe('names', () => {
  test('are compared without case, accents, extra spaces or apostrophes', () => {
    expect(["Ng'oma", 'Ng’oma', ' NGOMA '].map(searchKey)).toEqual(['ngoma', 'ngoma', 'ngoma']);
    expect(searchKey('Yankho   Chiŵaya')).toBe('yankho chiwaya');
  });

  test('are measured in code points', () => {
    expect(personName.safeParse('𝒜'.repeat(60)).success).toBe(true);
    expect(personName.safeParse('a'.repeat(61)).success).toBe(false);
  });

  test.each(['\u200b ', '\u200d', 'a\u0000b', 'a\ud800'])('%j is refused', (name) => {
    expect(personName.safeParse(name).success).toBe(false);
  });

  test('give initials that are letters', () => {
    expect(['Thoko Grace Banda', 'Fatsani (work)', '李'].map(initials)).toEqual(['TB', 'FW', '李']);
  });
});
