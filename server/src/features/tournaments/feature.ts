import { tournamentRoutes } from '@bwalo/core/api/tournaments';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../../runtime/feature';
import { gatheringNeeds } from '../activity/hooks';
import { checkingDeletion, deletingAccount, playerSignedOut } from '../players/hooks';
import { scoreChanged } from '../scores/hooks';
import { feesHeldBy, leaveTournaments } from './departure';
import { drawsToMake, makeDraw, undoDraw } from './draw/drawing';
import { previewDraw } from './draw/planning';
import { enterTeam, withdrawTeam } from './entering';
import { Fixture, PhoneReminders, Team, Tournament } from './entities';
import { listFees, requestFees } from './fees';
import { cancelTournament, createTournament, editTournament } from './hosting';
import { followPlayersScore, saveResult } from './play/results';
import {
  acknowledgeReminders,
  forgetPhoneReminders,
  listOwnFixtures,
  sendDueMatchReminders,
} from './reminders';
import { delayMatches, moveFixture } from './schedule/moving';
import { getTournament, listTournaments } from './views';

export const tournaments: Feature = {
  entities: [Tournament, Team, Fixture, PhoneReminders],
  endpoints: [
    endpoint(tournamentRoutes.list, listTournaments),
    endpoint(tournamentRoutes.get, getTournament),
    endpoint(tournamentRoutes.create, createTournament),
    endpoint(tournamentRoutes.edit, editTournament),
    endpoint(tournamentRoutes.cancel, cancelTournament),
    endpoint(tournamentRoutes.enter, enterTeam),
    endpoint(tournamentRoutes.withdraw, withdrawTeam),
    endpoint(tournamentRoutes.fees, listFees),
    endpoint(tournamentRoutes.requestFees, requestFees),
    endpoint(tournamentRoutes.previewDraw, previewDraw),
    endpoint(tournamentRoutes.draw, makeDraw),
    endpoint(tournamentRoutes.undoDraw, undoDraw),
    endpoint(tournamentRoutes.delay, delayMatches),
    endpoint(tournamentRoutes.move, moveFixture),
    endpoint(tournamentRoutes.result, saveResult),
    endpoint(tournamentRoutes.ownFixtures, listOwnFixtures),
    endpoint(tournamentRoutes.acknowledge, acknowledgeReminders),
  ],
  listeners: [
    scoreChanged.on(followPlayersScore),
    gatheringNeeds.on(drawsToMake),
    playerSignedOut.on(forgetPhoneReminders),
    checkingDeletion.on(feesHeldBy),
    deletingAccount.on(leaveTournaments),
    deletingAccount.on(forgetPhoneReminders),
  ],
  dueJobs: { matchReminders: sendDueMatchReminders },
};
