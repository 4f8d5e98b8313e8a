import { scoreRoutes } from '@bwalo/core/api/scores';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../../runtime/feature';
import { gatheringNeeds } from '../activity/hooks';
import { scoresToConfirm } from './needs';
import { getMatchRatings } from './rating';
import { RatingEvent } from './RatingEvent';
import { confirmScore, enterScore, rejectScore } from './scoring';

export const scores: Feature = {
  entities: [RatingEvent],
  endpoints: [
    endpoint(scoreRoutes.enter, enterScore),
    endpoint(scoreRoutes.confirm, confirmScore),
    endpoint(scoreRoutes.reject, rejectScore),
    endpoint(scoreRoutes.ratings, getMatchRatings),
  ],
  listeners: [gatheringNeeds.on(scoresToConfirm)],
};
