import { paymentRoutes } from '@bwalo/core/api/payments';
import { applyOutcome } from '../src/features/payments/transfers/applyOutcome';
import { server } from './serverPerFile';

/** One new player who owes another half of a match, from a wallet that behaves as told. */
export async function owedShare(behaviour = 'normal', details = {}) {
  const payee = await server.newPlayer({ name: 'Thoko Banda' });
  const payer = await server.newPlayer({ name: 'Chisomo Phiri' });
  const match = await server.newMatch(payee, [payer], { costMwk: 10_000, ...details });
  const { id, payUrl } = match.shares[1];
  await server.money.setBehaviour(payer.phone, behaviour);
  return {
    payee,
    payer,
    match,
    id,
    payUrl,
    read: (by = payer) => by.call(paymentRoutes.get, { id }),
    request: async (by = payee) => {
      const share = await by.call(paymentRoutes.request, { id });
      await server.runDueWork();
      return share;
    },
  };
}

/** What a callback from the provider would do. */
export const report = (reference, outcome) =>
  applyOutcome(server.services, reference, outcome).then(server.runDueWork);
