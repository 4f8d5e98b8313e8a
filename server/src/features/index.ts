import { http } from '../http/feature';
import type { Feature } from '../runtime/feature';
import { account } from './account/feature';
import { activity } from './activity/feature';
import { auth } from './auth/feature';
import { bookings } from './bookings/feature';
import { chat } from './chat/feature';
import { clubs } from './clubs/feature';
import { find } from './find/feature';
import { matches } from './matches/feature';
import { media } from './media/feature';
import { payments } from './payments/feature';
import { players } from './players/feature';
import { posts } from './posts/feature';
import { profiles } from './profiles/feature';
import { rankings } from './rankings/feature';
import { reports } from './reports/feature';
import { scores } from './scores/feature';
import { shop } from './shop/feature';
import { texts } from './texts/feature';
import { tournaments } from './tournaments/feature';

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
  reports,
  media,
  scores,
  rankings,
  profiles,
  posts,
  chat,
  find,
  bookings,
  tournaments,
  shop,
  account,
];
