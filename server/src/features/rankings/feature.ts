import { rankingRoutes } from '@bwalo/core/api/rankings';
import { RankingTrigger1799400000000 } from '../../db/migrations/1799400000000-RankingTrigger';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../../runtime/feature';
import { RankingBoard, RankingTally } from './entities';
import { listRankings } from './list';

export const rankings: Feature = {
  entities: [RankingBoard, RankingTally],
  migrations: [RankingTrigger1799400000000],
  endpoints: [endpoint(rankingRoutes.list, listRankings)],
};
