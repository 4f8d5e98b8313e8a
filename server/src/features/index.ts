import { http } from '../http/feature';
import type { Feature } from '../runtime/feature';
import { account } from './account/feature';
import { activity } from './activity/feature';
import { auth } from './auth/feature';
import { clubs } from './clubs/feature';
import { matches } from './matches/feature';
import { payments } from './payments/feature';
import { players } from './players/feature';
import { texts } from './texts/feature';

/** Lowest first: a feature imports only from those before it. */
export const features: Feature[] = [
  http,
  texts,
  clubs,
  players,
  activity,
  auth,
  payments,
  matches,
  account,
];
