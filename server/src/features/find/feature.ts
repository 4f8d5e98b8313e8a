import { findRoutes } from '@bwalo/core/api/find';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../../runtime/feature';
import { matchRecordedFor } from '../matches/hooks';
import { deletingAccount } from '../players/hooks';
import { Availability } from './Availability';
import { getFour, setFour, tellFour } from './four';
import { listOpenMatches } from './openMatches';
import { listOverlaps } from './overlaps';
import { forgetWindows, listWindows, postWindow, withdrawWindow } from './windows';

export const find: Feature = {
  entities: [Availability],
  endpoints: [
    endpoint(findRoutes.openMatches, listOpenMatches),
    endpoint(findRoutes.four, getFour),
    endpoint(findRoutes.setFour, setFour),
    endpoint(findRoutes.windows, listWindows),
    endpoint(findRoutes.postWindow, postWindow),
    endpoint(findRoutes.withdrawWindow, withdrawWindow),
    endpoint(findRoutes.overlaps, listOverlaps),
  ],
  listeners: [matchRecordedFor.on(tellFour), deletingAccount.on(forgetWindows)],
};
