import { clubRoutes } from '@bwalo/core/api/clubs';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../../runtime/feature';
import { Club } from './Club';
import { addClub, listClubs } from './directory';

export const clubs: Feature = {
  entities: [Club],
  endpoints: [endpoint(clubRoutes.list, listClubs), endpoint(clubRoutes.add, addClub)],
};
