import { accept, type Parsed, refuse } from './parsed';
import { groupDigits, tidyLine } from './text';

const CURRENCY = /^(?:mwk|mk|k)\.? ?| ?(?:mwk|mk|kwacha|\/[-=])$/g;
const THOUSANDS = /^(\d{1,6})(?:[.,](\d{1,2}))? ?k$/;
const AMOUNT = /^(\d{1,12}|[1-9]\d{0,2}(, ?|[. '])\d{3}(?:\2\d{3}){0,2})(?:([.,])(\d{1,2}))?$/;

export function parseKwacha(typed: string): Parsed<number> {
  const text = tidyLine(typed.normalize('NFKC')).toLowerCase().replace(CURRENCY, '');
  if (text === '') return refuse('Enter an amount, like 20,000.');

  const [, thousands, part = ''] = THOUSANDS.exec(text) ?? [];
  if (thousands) return accept(Number(thousands + part.padEnd(3, '0')));

  const [, whole, groupMark, decimalMark, tambala] = AMOUNT.exec(text) ?? [];
  if (Number(tambala) > 0) return refuse('Whole kwacha only, with no tambala.');
  // "20,00" is as likely a slip for 20,000 as a way to write 20.
  const digitMayBeMissing = decimalMark === (groupMark ?? ',');
  if (!whole || digitMayBeMissing) return refuse('That amount is unclear. Write it like 20,000.');
  return accept(Number(whole.replace(/\D/g, '')));
}

export const formatKwacha = (amountMwk: number): string => `MWK ${groupDigits(amountMwk)}`;

export const totalMwk = (items: readonly { amountMwk: number }[]): number =>
  items.reduce((total, item) => total + item.amountMwk, 0);
