import { bookingRoutes } from '@bwalo/core/api/bookings';
import { clubAdminRoutes } from '@bwalo/core/api/clubAdmin';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../../runtime/feature';
import { beforeMatchChanges } from '../matches/hooks';
import { accountDeleted } from '../players/hooks';
import { addClubCommands, leaveClubs } from './admin/admins';
import { addCourt, editCourt, removeCourt } from './admin/courts';
import { blockSlot, getDiary } from './admin/diary';
import { editClub, getSetup } from './admin/setup';
import { cancelBooking, followMatch, freeCourtsOf } from './cancelling';
import { Booking, Court } from './entities';
import { clearExpiredHolds } from './expiry';
import { confirmBooking, getOwnHold, holdSlot } from './holding';
import { listCourts, listSlots } from './slots';
import { getBooking } from './views';

export const bookings: Feature = {
  entities: [Court, Booking],
  endpoints: [
    endpoint(bookingRoutes.courts, listCourts),
    endpoint(bookingRoutes.slots, listSlots),
    endpoint(bookingRoutes.hold, holdSlot),
    endpoint(bookingRoutes.ownHold, getOwnHold),
    endpoint(bookingRoutes.get, getBooking),
    endpoint(bookingRoutes.confirm, confirmBooking),
    endpoint(bookingRoutes.cancel, cancelBooking),
    endpoint(clubAdminRoutes.setup, getSetup),
    endpoint(clubAdminRoutes.edit, editClub),
    endpoint(clubAdminRoutes.addCourt, addCourt),
    endpoint(clubAdminRoutes.editCourt, editCourt),
    endpoint(clubAdminRoutes.removeCourt, removeCourt),
    endpoint(clubAdminRoutes.diary, getDiary),
    endpoint(clubAdminRoutes.block, blockSlot),
  ],
  listeners: [
    beforeMatchChanges.on(followMatch),
    // Last of all, since a diary's lock must follow those of matches and tournaments.
    accountDeleted.on(freeCourtsOf),
    accountDeleted.on(leaveClubs),
  ],
  dueJobs: { holds: clearExpiredHolds },
  commands: addClubCommands,
};
