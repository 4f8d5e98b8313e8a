import { dayOf, type Instant } from './time';

export const ADULT_AGE = 18;

/** Age is the year in Malawi minus the birth year, so everyone moves up on 1 January. */
export const birthYearAt = (age: number, now: Instant): number =>
  Number(dayOf(now).slice(0, 4)) - age;
