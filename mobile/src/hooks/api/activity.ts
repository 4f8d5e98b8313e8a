import { activityRoutes } from '@bwalo/core/api/activity';
import { defineList, defineRead } from './define/reads';
import { defineWrite } from './define/writes';

export const useActivity = defineList(activityRoutes.list, { topics: ['Activity'], offline: true });
export const useMarkActivityRead = defineWrite(activityRoutes.markRead, { changes: ['Activity'] });
export const useAttention = defineRead(activityRoutes.attention, {
  topics: ['Activity', 'Money', 'Matches'],
  offline: true,
});
