import { scoreRoutes } from '@bwalo/core/api/scores';
import { HOUR, later } from '@bwalo/core/rules/time';
import { enterScore } from '../../dev/server/demo/results';

export { enterScore, setsOf } from '../../dev/server/demo/results';

/** A free match that has ended. The players are an organiser, a partner, then opponents. */
export const playedMatch = (server, [organiser, ...others]) =>
  server.newMatch(organiser, others, {
    costMwk: 0,
    start: later(server.clock.now(), -2 * HOUR).toISOString(),
  });

/** The same with the organiser's score waiting. Gives what a confirmation takes. */
export const scoredMatch = async (server, players, score = '6-3 6-4') =>
  enterScore(players[0], (await playedMatch(server, players)).id, score);

export const confirmedMatch = async (server, players, score = undefined) =>
  players[2].call(scoreRoutes.confirm, await scoredMatch(server, players, score));
