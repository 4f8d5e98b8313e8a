import type { Topic } from '@bwalo/core/api/live';
import { scoreRoutes } from '@bwalo/core/api/scores';
import { defineRead } from './define/reads';
import { defineQueuedWrite } from './define/writes';
import { changesMatch } from './matches';

const { shows } = changesMatch;
const changes: Topic[] = ['Matches', 'Tournaments'];

export const useMatchRatings = defineRead(scoreRoutes.ratings, {
  topics: ['Matches'],
  offline: true,
});

export const useEnterScore = defineQueuedWrite(scoreRoutes.enter, { changes, shows });
export const useRejectScore = defineQueuedWrite(scoreRoutes.reject, { changes, shows });
export const useConfirmScore = defineQueuedWrite(scoreRoutes.confirm, {
  changes: [...changes, 'Me', 'Ratings', 'Players'],
  shows,
});

/** What the player has said of this match's score that the server hasn't taken yet. */
export const useUnsentScoring = (matchId: string) =>
  [...useEnterScore().queued, ...useConfirmScore().queued, ...useRejectScore().queued].filter(
    ({ input }) => input.id === matchId,
  );
