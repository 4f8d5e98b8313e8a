import { z } from 'zod';
import { MAX_GAMES, MAX_SETS, setsWon, winnerOf } from '../rules/score';
import { plural } from '../rules/text';
import { byId, id } from './fields';
import { match } from './matches';
import { route } from './route';

const games = z.int(`A team wins 0 to ${MAX_GAMES} games in a set.`).min(0).max(MAX_GAMES);

/** A score that has a winner. */
export const sets = z
  .array(z.object({ a: games, b: games }))
  .min(1, { error: 'Enter at least one set.', abort: true })
  .max(MAX_SETS, `A match has at most ${MAX_SETS} sets.`)
  .superRefine((played, context) => {
    if (winnerOf(played)) return;
    const each = setsWon(played, 'A');
    const why =
      each === 0 ? 'Neither team has won a set' : `Each team has won ${plural(each, 'set')}`;
    context.addIssue({
      code: 'custom',
      message: `${why}, so the match is level. Add the set or tie-break that decided it.`,
    });
  });

const matchRating = z.object({
  userId: id,
  before: z.number(),
  after: z.number(),
  hasWon: z.boolean(),
  teamStrength: z.number(),
  opponentStrength: z.number(),
  k: z.number(),
});

const answer = (action: string, summary: string) =>
  route('post', `/matches/:id/score/${action}`, {
    summary,
    input: z.object({ id, scoreId: id }),
    output: match,
  });

export const scoreRoutes = {
  enter: route('post', '/matches/:id/score', {
    summary: "Enter a match's score, in place of any that isn't confirmed",
    input: z.object({ id, sets }),
    output: match,
  }),
  confirm: answer('confirm', "Agree with the other team's score, which rates the match"),
  reject: answer('reject', 'Dispute a score'),
  ratings: route('get', '/matches/:id/ratings', {
    summary: "How a confirmed match moved each player's rating, and why",
    input: byId,
    output: z.object({ items: z.array(matchRating) }),
  }),
};
