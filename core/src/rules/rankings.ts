import { dayOf, type Instant } from './time';

export const MATCHES_TO_BE_RANKED = 5;

export const AGE_BANDS = ['under18', '18-34', '35-49', '50+'] as const;
type AgeBand = (typeof AGE_BANDS)[number];

const AGES: Record<AgeBand, [youngest: number, oldest: number]> = {
  under18: [0, 17],
  '18-34': [18, 34],
  '35-49': [35, 49],
  '50+': [50, 200],
};

/** Age is the year in Malawi minus the birth year, so everyone moves up on 1 January. */
export function birthYearsOf(band: AgeBand, now: Instant) {
  const year = Number(dayOf(now).slice(0, 4));
  const [youngest, oldest] = AGES[band];
  return { bornFrom: year - oldest, bornTo: year - youngest };
}
