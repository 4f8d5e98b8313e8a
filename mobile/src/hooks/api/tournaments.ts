import { bookingRoutes } from '@bwalo/core/api/bookings';
import type { Topic } from '@bwalo/core/api/live';
import { tournamentRoutes } from '@bwalo/core/api/tournaments';
import type { Tournament } from '@bwalo/core/api/tournamentShapes';
import { defineList, defineRead } from './define/reads';
import { defineWrite } from './define/writes';

const topics: Topic[] = ['Tournaments'];
const changes: Topic[] = ['Tournaments', 'Matches', 'Money', 'Bookings'];

export const useTournaments = defineList(tournamentRoutes.list, { topics, offline: true });
export const useTournament = defineRead(tournamentRoutes.get, { topics, offline: true });
export const useOwnFixtures = defineRead(tournamentRoutes.ownFixtures, { topics, offline: true });
export const useFees = defineRead(tournamentRoutes.fees, { topics: ['Money'], offline: true });
export const useClubCourts = defineRead(bookingRoutes.courts, { topics: ['Bookings', 'Clubs'] });
export const useDrawPreview = defineRead(tournamentRoutes.previewDraw, { topics });

const changesTournament = {
  changes,
  shows: (tournament: Tournament) => useTournament.entry({ id: tournament.id }, tournament),
};

export const useCreateTournament = defineWrite(tournamentRoutes.create, changesTournament);
export const useEditTournament = defineWrite(tournamentRoutes.edit, changesTournament);
export const useCancelTournament = defineWrite(tournamentRoutes.cancel, changesTournament);
export const useEnterTournament = defineWrite(tournamentRoutes.enter, { changes });
export const useWithdrawTeam = defineWrite(tournamentRoutes.withdraw, changesTournament);
export const useRequestFees = defineWrite(tournamentRoutes.requestFees, { changes: ['Money'] });
export const useMakeDraw = defineWrite(tournamentRoutes.draw, changesTournament);
export const useUndoDraw = defineWrite(tournamentRoutes.undoDraw, changesTournament);
export const useDelayMatches = defineWrite(tournamentRoutes.delay, changesTournament);
export const useMoveFixture = defineWrite(tournamentRoutes.move, changesTournament);
export const useSaveResult = defineWrite(tournamentRoutes.result, changesTournament);
