import type { Feature } from '../../runtime/feature';
import { RankingBoard, RankingTally } from './entities';

export const rankings: Feature = { entities: [RankingBoard, RankingTally] };
