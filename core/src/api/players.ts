import { z } from 'zod';
import { byId, city, id, line } from './fields';
import { nothing, pageOf, pageQuery, route } from './route';

/** What any signed-in player may know of another. */
export const player = z.object({
  id,
  name: z.string(),
  rating: z.number(),
  city: city.nullable(),
  isFollowed: z.boolean(),
});
export type Player = z.infer<typeof player>;

const followTarget = z.object({ type: z.enum(['user', 'club']), id });
export type FollowTarget = z.infer<typeof followTarget>;

export const playerRoutes = {
  search: route('get', '/users', {
    summary: 'Players by name; with no `q`, those whom the player follows',
    input: pageQuery.extend({ q: line(60).optional() }),
    output: pageOf(player),
  }),
  get: route('get', '/users/:id', { summary: 'One player', input: byId, output: player }),
  follow: route('put', '/follows/:type/:id', {
    summary: 'Follow a player or a club',
    input: followTarget,
    output: nothing,
  }),
  unfollow: route('delete', '/follows/:type/:id', {
    summary: 'Stop following a player or a club',
    input: followTarget,
    output: nothing,
  }),
  blocked: route('get', '/blocks', {
    summary: 'Players whom the player has blocked',
    input: pageQuery,
    output: pageOf(player),
  }),
  block: route('put', '/blocks/:id', {
    summary: 'Stop invitations, prompts, messages and posts, both ways',
    input: byId,
    output: nothing,
  }),
  unblock: route('delete', '/blocks/:id', { summary: 'Unblock', input: byId, output: nothing }),
};
