import { paymentRoutes } from '@bwalo/core/api/payments';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../../runtime/feature';
import { gatheringNeeds } from '../activity/hooks';
import { accountDeleted, checkingDeletion, deletingAccount, walletChanged } from '../players/hooks';
import { forgetWallets, holdUnpaidShares, moneyInTheWay, waiveUnpaidShares } from './deletion';
import { addMoneyCommands } from './operator/commands';
import { servePayLinks } from './payLink/routes';
import { Share } from './Share';
import { markCash, undoMark, waive } from './shares/marking';
import { getReceipt } from './shares/receipt';
import { remindByHand, sendDueReminders } from './shares/reminders';
import { requestShare } from './shares/requesting';
import { getBalances, listHistory, listPeople, sharesToPay } from './shares/statements';
import { getShare } from './shares/views';
import { Transfer } from './Transfer';
import { serveCallbacks } from './transfers/callback';
import { moveDueTransfers } from './transfers/dueTransfers';
import { redirectPayouts } from './transfers/outgoing';

export const payments: Feature = {
  entities: [Share, Transfer],
  endpoints: [
    endpoint(paymentRoutes.balances, getBalances),
    endpoint(paymentRoutes.people, listPeople),
    endpoint(paymentRoutes.history, listHistory),
    endpoint(paymentRoutes.get, getShare),
    endpoint(paymentRoutes.receipt, getReceipt),
    endpoint(paymentRoutes.request, requestShare),
    endpoint(paymentRoutes.remind, remindByHand),
    endpoint(paymentRoutes.cash, markCash),
    endpoint(paymentRoutes.waive, waive),
    endpoint(paymentRoutes.undo, undoMark),
  ],
  pages: (router, services) => {
    serveCallbacks(router, services);
    servePayLinks(router, services);
  },
  listeners: [
    gatheringNeeds.on(sharesToPay),
    walletChanged.on(redirectPayouts),
    checkingDeletion.on(moneyInTheWay),
    deletingAccount.on(holdUnpaidShares),
    accountDeleted.on(waiveUnpaidShares),
    accountDeleted.on(forgetWallets),
  ],
  commands: addMoneyCommands,
  dueJobs: { transfers: moveDueTransfers, shareReminders: sendDueReminders },
};
