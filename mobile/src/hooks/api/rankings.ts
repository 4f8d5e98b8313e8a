import { rankingRoutes } from '@bwalo/core/api/rankings';
import { defineList } from './define/reads';

export const useRankings = defineList(rankingRoutes.list, { topics: ['Ratings'], offline: true });
