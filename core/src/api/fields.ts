import { z } from 'zod';
import { CITIES } from '../rules/cities';
import { formatKwacha } from '../rules/kwacha';
import { clampLevel, LEVEL_MESSAGE, MAX_LEVEL, MIN_LEVEL } from '../rules/level';
import type { Parsed } from '../rules/parsed';
import { parsePhone } from '../rules/phone';
import { MAX_COST_MWK, MIN_COST_MWK } from '../rules/split';
import { codePointLength, groupDigits, tidyLine } from '../rules/text';

// For rules that bring no sentence of their own.
z.config({
  customError: ({ path, input }) =>
    `${path?.length ? `"${path.join('.')}"` : 'This'} ${input === undefined ? 'is missing' : "isn't valid"}.`,
});

/** A string read by one of the rules that understand what people type. */
export const typed = <T>(parse: (text: string) => Parsed<T>) =>
  z
    .string()
    .max(100, 'That is too long.')
    .transform((text, context) => {
      const parsed = parse(text);
      if (parsed.ok) return parsed.value;
      context.addIssue({ code: 'custom', message: parsed.message });
      return z.NEVER;
    });

// Control characters and halves of surrogate pairs, which PostgreSQL can't store.
const UNSTORABLE = /[^\P{Cc}\n\t]|\p{Cs}/u;

const text = (tidy: (text: string) => string) => (max: number, whenEmpty?: string) =>
  z
    .string(whenEmpty)
    .overwrite(tidy)
    .refine((value) => !whenEmpty || /[^\u200c\u200d\s]/.test(value), whenEmpty)
    .refine((value) => !UNSTORABLE.test(value), "This has a character that can't be saved.")
    .refine(
      (value) => codePointLength(value) <= max,
      `Use at most ${groupDigits(max)} characters.`,
    );

/** One line of text. It is required if there is a `whenEmpty` message. */
export const line = text(tidyLine);
/** Text that keeps its line breaks. It is required if there is a `whenEmpty` message. */
export const paragraphs = text((value) => value.replace(/\r\n?/g, '\n').trim());

export const id = z.guid().toLowerCase();
export const byId = z.object({ id });
export const personName = line(60, 'Enter a name.');
export const phone = typed(parsePhone);
export const city = z.enum(CITIES, 'Choose a city or town from the list.');

export const latitude = z.number('Set the pin in Malawi.').min(-17.5).max(-9);
export const longitude = z.number('Set the pin in Malawi.').min(32.5).max(36.2);

export const instant = z.iso
  .datetime({ offset: true, error: 'Give a date and time with its offset.' })
  .refine((value) => value.startsWith('2') && Date.parse(value) > 0, 'That date is out of range.')
  .overwrite((value) => new Date(value).toJSON() ?? value);

export const level = z.number(LEVEL_MESSAGE).min(MIN_LEVEL).max(MAX_LEVEL).overwrite(clampLevel);

export const costMwk = z
  .int('Whole kwacha only, with no tambala.')
  .refine(
    (cost) => cost === 0 || (cost >= MIN_COST_MWK && cost <= MAX_COST_MWK),
    `A cost is 0, or from ${formatKwacha(MIN_COST_MWK)} to ${formatKwacha(MAX_COST_MWK)}.`,
  );
