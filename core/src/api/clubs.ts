import { z } from 'zod';
import { city, id, line } from './fields';
import { pageOf, pageQuery, route } from './route';

export const club = z.object({ id, name: z.string(), city, bookable: z.boolean() });
export type Club = z.infer<typeof club>;

export const clubName = line(60, "Enter the club's name.");

export const clubRoutes = {
  list: route('get', '/clubs', {
    summary: "Clubs by name, those in the player's city first",
    access: 'account',
    input: pageQuery.extend({ q: line(60).optional(), only: z.enum(['bookable']).optional() }),
    output: pageOf(club),
  }),
  add: route('post', '/clubs', {
    summary: 'Add a missing club, or get the one of that name in that city',
    access: 'account',
    input: z.object({ name: clubName, city }),
    output: club,
  }),
};
