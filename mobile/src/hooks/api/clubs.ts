import { clubRoutes } from '@bwalo/core/api/clubs';
import { defineList } from './define/reads';
import { defineWrite } from './define/writes';

export const useClubs = defineList(clubRoutes.list, { topics: ['Clubs'], offline: true });
export const useClubSearch = defineList(clubRoutes.list, { topics: ['Clubs'] });
export const useAddClub = defineWrite(clubRoutes.add, { changes: ['Clubs'] });
