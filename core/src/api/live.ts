import type { ActivityKind } from './activity';
import type { chatRoutes, Head, Message } from './chat';
import type { ErrorBody } from './errors';
import type { Request } from './route';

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

/** `previousAt` is the time of the group's change before this one, by which a gap shows. */
type MessageEvent = (message: Message, previousAt: string) => void;

export interface ServerEvents {
  changed: (topics: Topic[]) => void;
  /** News that is worth a toast. */
  alert: (alert: { kind: ActivityKind; title: string }) => void;
  'message:new': MessageEvent;
  'message:deleted': MessageEvent;
}

export type SocketAnswer<T> =
  { data: T; error?: undefined } | { data?: undefined; error: ErrorBody };
type Asking<Payload, T> = (payload: Payload, ack: (answer: SocketAnswer<T>) => void) => void;

export interface ClientEvents {
  /** Asks for `changed` events about something public, such as a tournament. */
  watch: (id: string) => void;
  unwatch: (id: string) => void;
  /** Opens a chat. The answer tells a member whether there is anything to fetch. */
  'group:join': Asking<{ groupId: string }, Head>;
  'group:read': Asking<Request<typeof chatRoutes.markRead>, object>;
  'message:send': Asking<Request<typeof chatRoutes.send>, Message>;
}
