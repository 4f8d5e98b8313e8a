// Joiners (U+200C, U+200D) stay: several scripts and emoji need them.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const APOSTROPHES = /['’‘ʼʻ`´′]/g;

export const codePointLength = (text: string): number => [...text].length;

/** One line, without the stray spaces and invisible marks that pasting brings along. */
export const tidyLine = (text: string): string =>
  text.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim().normalize('NFC');

/** The form in which names are compared: no case, accents or apostrophes. */
export const searchKey = (text: string): string =>
  tidyLine(
    text
      .replace(APOSTROPHES, '')
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase(),
  );

export const DELETED_PLAYER_NAME = 'Deleted player';

export const firstName = (name: string): string =>
  name === DELETED_PLAYER_NAME ? name : (name.split(' ')[0] ?? name);

export function initials(name: string): string {
  const letters = name.split(' ').flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  const [first = [...name][0] ?? '', ...rest] = letters;
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

export const groupDigits = (count: number): string =>
  String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const plural = (count: number, one: string, many = `${one}s`): string =>
  `${groupDigits(count)} ${count === 1 ? one : many}`;
