import type { Booking } from '@bwalo/core/api/bookings';
import type { ClubSetup } from '@bwalo/core/api/clubAdmin';
import type { Lineup } from '@/components/matchForm/matchDraft';
import { BookCourtScreen } from '@/screens/booking/BookCourtScreen';
import { ConfirmBookingScreen } from '@/screens/booking/ConfirmBookingScreen';
import { ClubAdminScreen } from '@/screens/clubAdmin/ClubAdminScreen';
import { ClubPageFormScreen } from '@/screens/clubAdmin/ClubPageFormScreen';
import { type FeatureRoutes, screen } from '../screens';

/** Who is coming, and the group that hears of the match. */
interface Party {
  lineup?: Lineup;
  groupId?: string;
}

declare global {
  interface ScreenParams {
    BookCourt: (Party & { clubId?: string; day?: string }) | undefined;
    /** `from` is the key of the Book court screen beneath. */
    ConfirmBooking: Party & { hold: Booking; from: string };
    ClubAdmin: { id: string };
    ClubPageForm: { club: ClubSetup };
  }
}

export const bookingScreens: FeatureRoutes = {
  screens: [
    screen('BookCourt', BookCourtScreen),
    screen('ConfirmBooking', ConfirmBookingScreen),
    screen('ClubAdmin', ClubAdminScreen, 'club/:id/admin'),
    screen('ClubPageForm', ClubPageFormScreen),
  ],
};
