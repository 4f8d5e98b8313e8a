import { z } from 'zod';
import { AGE_BANDS } from '../rules/rankings';
import { city, id } from './fields';
import { gender } from './me';
import { pageOf, pageQuery, route } from './route';

const rankingFilter = z.object({ city, gender, ageBand: z.enum(AGE_BANDS) }).partial();
export type RankingFilter = z.infer<typeof rankingFilter>;

const rankedPlayer = z.object({
  /** Equal ratings share a position: 1, 2, 2, 4. */
  position: z.int(),
  userId: id,
  name: z.string(),
  city,
  rating: z.number(),
  matchCount: z.int(),
});
export type RankedPlayer = z.infer<typeof rankedPlayer>;

/** `?city=` with no value filters nothing, as leaving it out does. */
const orBlank = <Value extends string>(
  choice: z.ZodType<Value | undefined, Value | undefined>,
  error: string,
) =>
  z
    .union([choice, z.literal('')], error)
    .transform((value) => value || undefined)
    .optional();

// A bare + in a query string arrives as a space.
const ageBand = rankingFilter.shape.ageBand.or(z.literal('50 ').transform(() => '50+' as const));

export const rankingRoutes = {
  list: route('get', '/rankings', {
    summary: "Players with five confirmed matches, best first, and the viewer's own place",
    input: pageQuery.extend({
      city: orBlank(rankingFilter.shape.city, 'Choose a city or town from the list.'),
      gender: orBlank(rankingFilter.shape.gender, 'A gender is male or female.'),
      ageBand: orBlank(ageBand, `The age bands are ${AGE_BANDS.join(', ')}.`),
    }),
    output: pageOf(rankedPlayer).extend({
      total: z.int(),
      /** Null if the viewer is unranked or outside the filter. */
      me: rankedPlayer.nullable(),
    }),
  }),
};
