import type { ActivityKind } from './activity';

/** Kinds of data that a write can make stale. The app uses them as its cache tags. */
export const TOPICS = [
  'Me',
  'Players',
  'Clubs',
  'Matches',
  'Money',
  'Activity',
  'Ratings',
  'Posts',
  'Groups',
  'Availability',
  'Bookings',
  'Tournaments',
  'Products',
  'Orders',
] as const;
export type Topic = (typeof TOPICS)[number];

export interface ServerEvents {
  changed: (topics: Topic[]) => void;
  /** News that is worth a toast. */
  alert: (alert: { kind: ActivityKind; title: string }) => void;
}

export interface ClientEvents {
  /** Asks for `changed` events about something public, such as a tournament. */
  watch: (id: string) => void;
  unwatch: (id: string) => void;
}
