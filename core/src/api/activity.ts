import { z } from 'zod';
import { id, instant } from './fields';
import { nothing, pageOf, pageQuery, route } from './route';

/** Something in the app that a notice or a share can open. */
export const link = z.object({
  type: z.enum(['match', 'share', 'tournament', 'order', 'player', 'club', 'group']),
  id,
});
export type Link = z.infer<typeof link>;

const activity = z.object({
  id,
  kind: z.enum([
    'added',
    'asked',
    'paid',
    'failed',
    'returned',
    'changed',
    'cancelled',
    'reminder',
    'score',
    'rating',
    'follow',
    'tournament',
    'order',
  ]),
  title: z.string(),
  detail: z.string(),
  link,
  createdAt: instant,
  isRead: z.boolean(),
});
export type Activity = z.infer<typeof activity>;
export type ActivityKind = Activity['kind'];

const need = z.object({
  /** `pay` links to a share. */
  action: z.enum(['pay', 'review']),
  personName: z.string(),
  title: z.string(),
  detail: z.string(),
  link,
});
export type Need = z.infer<typeof need>;

export const activityRoutes = {
  list: route('get', '/activity', {
    summary: 'What has happened to the player, newest first',
    input: pageQuery,
    output: pageOf(activity),
  }),
  markRead: route('post', '/activity/read', {
    summary: 'Mark activity as read, up to a time',
    input: z.object({ upTo: instant }),
    output: nothing,
  }),
  attention: route('get', '/me/attention', {
    summary: 'The unread count, and what waits for the player to act',
    input: nothing,
    output: z.object({ unread: z.int(), needs: z.array(need) }),
  }),
};
