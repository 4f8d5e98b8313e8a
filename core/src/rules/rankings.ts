import { ADULT_AGE, birthYearAt } from './age';
import type { Instant } from './time';

export const MATCHES_TO_BE_RANKED = 5;

export const AGE_BANDS = ['under18', '18-34', '35-49', '50+'] as const;
type AgeBand = (typeof AGE_BANDS)[number];

const AGES: Record<AgeBand, [youngest: number, oldest: number]> = {
  under18: [0, ADULT_AGE - 1],
  '18-34': [ADULT_AGE, 34],
  '35-49': [35, 49],
  '50+': [50, 200],
};

export function birthYearsOf(band: AgeBand, now: Instant) {
  const [youngest, oldest] = AGES[band];
  return { bornFrom: birthYearAt(oldest, now), bornTo: birthYearAt(youngest, now) };
}
