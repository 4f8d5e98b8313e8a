import { playerRoutes } from '@bwalo/core/api/players';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../../runtime/feature';
import { getPlayer, searchPlayers } from './directory';
import { Block, Follow, User } from './entities';
import { accountDeleted } from './hooks';
import { block, follow, forgetRelations, listBlocked, unblock, unfollow } from './relations';

export const players: Feature = {
  entities: [User, Follow, Block],
  endpoints: [
    endpoint(playerRoutes.search, searchPlayers),
    endpoint(playerRoutes.get, getPlayer),
    endpoint(playerRoutes.follow, follow),
    endpoint(playerRoutes.unfollow, unfollow),
    endpoint(playerRoutes.blocked, listBlocked),
    endpoint(playerRoutes.block, block),
    endpoint(playerRoutes.unblock, unblock),
  ],
  listeners: [accountDeleted.on(forgetRelations)],
};
