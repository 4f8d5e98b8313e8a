import { matchRoutes } from '@bwalo/core/api/matches';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../../runtime/feature';
import { gatheringNeeds } from '../activity/hooks';
import { guestSteppedForward } from '../payments/hooks';
import { checkingDeletion, deletingAccount, playerSignedUp } from '../players/hooks';
import { createMatch } from './create';
import { leaveAllMatches, paidBookingsOf } from './deletion';
import { cancelMatch, editMatch, requestPayment } from './edit';
import { GuestNumber, Match, Seat } from './entities';
import { acceptSeat, claimGuestSeats, revealPayingGuest, seatsToAccept } from './guests';
import { getHabits, listMatches } from './lists';
import { joinMatch, leaveMatch } from './seating';
import { getMatch } from './views';

export const matches: Feature = {
  entities: [Match, Seat, GuestNumber],
  endpoints: [
    endpoint(matchRoutes.create, createMatch),
    endpoint(matchRoutes.list, listMatches),
    endpoint(matchRoutes.get, getMatch),
    endpoint(matchRoutes.edit, editMatch),
    endpoint(matchRoutes.cancel, cancelMatch),
    endpoint(matchRoutes.join, joinMatch),
    endpoint(matchRoutes.leave, leaveMatch),
    endpoint(matchRoutes.accept, acceptSeat),
    endpoint(matchRoutes.requestPayment, requestPayment),
    endpoint(matchRoutes.habits, getHabits),
  ],
  listeners: [
    playerSignedUp.on(claimGuestSeats),
    guestSteppedForward.on(revealPayingGuest),
    checkingDeletion.on(paidBookingsOf),
    deletingAccount.on(leaveAllMatches),
    gatheringNeeds.on(seatsToAccept),
  ],
};
