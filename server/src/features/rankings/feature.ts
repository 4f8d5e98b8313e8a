import { rankingRoutes } from '@bwalo/core/api/rankings';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../../runtime/feature';
import { RankingBoard, RankingTally } from './entities';
import { listRankings } from './list';

export const rankings: Feature = {
  entities: [RankingBoard, RankingTally],
  endpoints: [endpoint(rankingRoutes.list, listRankings)],
};
