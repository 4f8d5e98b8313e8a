import { type Booking, bookingRoutes } from '@bwalo/core/api/bookings';
import type { Topic } from '@bwalo/core/api/live';
import { defineRead } from './define/reads';
import { defineWrite } from './define/writes';

const topics: Topic[] = ['Bookings'];
const withMatch: Topic[] = ['Bookings', 'Matches', 'Money'];

export const useSlots = defineRead(bookingRoutes.slots, { topics });
export const useOwnHold = defineRead(bookingRoutes.ownHold, { topics });
export const useBooking = defineRead(bookingRoutes.get, { topics, offline: true });

const showHold = (booking: Booking) =>
  useOwnHold.entry({}, { hold: booking.status === 'held' ? booking : null });

export const useHoldSlot = defineWrite(bookingRoutes.hold, { changes: topics, shows: showHold });
export const useReleaseHold = defineWrite(bookingRoutes.cancel, {
  changes: topics,
  shows: showHold,
});
export const useConfirmBooking = defineWrite(bookingRoutes.confirm, {
  changes: withMatch,
  shows: showHold,
});
export const useCancelBooking = defineWrite(bookingRoutes.cancel, { changes: withMatch });
