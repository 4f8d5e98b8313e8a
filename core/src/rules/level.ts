import { accept, type Parsed, refuse } from './parsed';
import { tidyLine } from './text';

export const MIN_LEVEL = 1;
export const MAX_LEVEL = 7;
export const LEVEL_MESSAGE = 'Choose a level from 1.0 to 7.0.';

export const clampLevel = (level: number): number =>
  Math.min(MAX_LEVEL, Math.max(MIN_LEVEL, Math.round(level * 100) / 100));

/** The levels that make a good game for a player. */
export const levelRangeAround = (level: number) => ({
  levelMin: clampLevel(level - 0.5),
  levelMax: clampLevel(level + 0.5),
});

export function parseLevel(typed: string): Parsed<number> {
  const text = tidyLine(typed).replace(',', '.');
  const level = Number(text);
  return /^\d(\.\d{0,2})?$/.test(text) && level === clampLevel(level)
    ? accept(level)
    : refuse(LEVEL_MESSAGE);
}

export const formatRating = (rating: number): string => rating.toFixed(2);

const BEGINNER = { name: 'Beginner', meaning: 'New to padel, and learning the rules and grip.' };
const LEVELS_FROM_TWO = [
  { name: 'Improver', meaning: 'You keep a slow rally going, but the glass still surprises you.' },
  { name: 'Intermediate', meaning: 'You serve, volley and lob, and return off the back glass.' },
  { name: 'Strong club player', meaning: 'You hold the net as a pair and have a steady bandeja.' },
  { name: 'Advanced', meaning: 'You build points, use spin and defend off both walls.' },
  { name: 'Competitor', meaning: 'You train every week and go deep in national tournaments.' },
  { name: 'Professional', meaning: 'You play at international standard.' },
];

export const describeLevel = (level: number) => LEVELS_FROM_TWO[Math.floor(level) - 2] ?? BEGINNER;
