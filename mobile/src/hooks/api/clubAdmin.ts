import { clubAdminRoutes, type ClubSetup } from '@bwalo/core/api/clubAdmin';
import type { Topic } from '@bwalo/core/api/live';
import { defineRead } from './define/reads';
import { defineWrite } from './define/writes';

// The desk still needs to know who is coming when its data runs out.
export const useClubSetup = defineRead(clubAdminRoutes.setup, { topics: ['Clubs'], offline: true });
export const useDiary = defineRead(clubAdminRoutes.diary, { topics: ['Bookings'], offline: true });

const changesSetup = {
  changes: ['Clubs', 'Bookings', 'Me'] satisfies Topic[],
  shows: (setup: ClubSetup) => useClubSetup.entry({ id: setup.id }, setup),
};

export const useEditClub = defineWrite(clubAdminRoutes.edit, changesSetup);
export const useAddCourt = defineWrite(clubAdminRoutes.addCourt, changesSetup);
export const useEditCourt = defineWrite(clubAdminRoutes.editCourt, changesSetup);
export const useRemoveCourt = defineWrite(clubAdminRoutes.removeCourt, changesSetup);
export const useBlockSlot = defineWrite(clubAdminRoutes.block, { changes: ['Bookings'] });
