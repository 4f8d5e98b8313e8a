import { activityRoutes } from '@bwalo/core/api/activity';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../../runtime/feature';
import { accountDeleted } from '../players/hooks';
import { Activity } from './Activity';
import { getAttention, listActivity, markRead } from './inbox';

export const activity: Feature = {
  entities: [Activity],
  endpoints: [
    endpoint(activityRoutes.list, listActivity),
    endpoint(activityRoutes.markRead, markRead),
    endpoint(activityRoutes.attention, getAttention),
  ],
  listeners: [
    accountDeleted.on(async (tx, { id }) => {
      await tx.db.delete(Activity, { userId: id });
    }),
  ],
};
