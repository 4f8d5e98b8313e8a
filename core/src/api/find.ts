import { z } from 'zod';
import { byId, city, id, instant } from './fields';
import { matchSummary } from './matches';
import { player } from './players';
import { nothing, pageOf, pageQuery, route } from './route';

const span = z.object({ from: instant, to: instant });

const availability = span.extend({ id, city });
export type Availability = z.infer<typeof availability>;

/** Another player's window, cut down to the part that the viewer shares. */
const overlap = span.extend({ id, player });
export type Overlap = z.infer<typeof overlap>;

const regular = player.extend({ nextFree: span.nullable() });
export type Regular = z.infer<typeof regular>;

const four = z.object({
  /** The four's chat. Null until somebody is chosen. */
  groupId: id.nullable(),
  /** Everyone but the viewer. */
  players: z.array(regular),
});
export type Four = z.infer<typeof four>;

export const OTHERS_IN_A_FOUR = 3;

export const findRoutes = {
  openMatches: route('get', '/open-matches', {
    summary: "A city's coming matches with a free seat near the player's level, soonest first",
    input: pageQuery.extend({ city: city.optional(), only: z.enum(['joinable']).optional() }),
    output: pageOf(matchSummary),
  }),
  four: route('get', '/me/four', {
    summary: "The player's regular four",
    input: nothing,
    output: four,
  }),
  setFour: route('put', '/me/four', {
    summary: 'Choose the others in the regular four, and so in its chat',
    input: z.object({
      playerIds: z.array(id).max(OTHERS_IN_A_FOUR, 'A four is you and three others.'),
    }),
    output: four,
  }),
  windows: route('get', '/me/availability', {
    summary: 'The times at which the player is free, soonest first',
    input: nothing,
    output: z.object({ items: z.array(availability) }),
  }),
  postWindow: route('post', '/availability', {
    summary:
      "Post a free time, in place of any of the player's that it overlaps or whose id it has",
    input: availability.partial({ id: true, city: true }),
    output: availability,
  }),
  withdrawWindow: route('delete', '/availability/:id', {
    summary: 'Withdraw a free time',
    input: byId,
    output: nothing,
  }),
  overlaps: route('get', '/availability/:id/overlaps', {
    summary: "Who else is free during one of the player's times, longest overlap first",
    input: pageQuery.extend({ id }),
    output: pageOf(overlap),
  }),
};
