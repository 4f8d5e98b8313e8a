import { totalMwk } from '@bwalo/core/rules/kwacha';
import { In } from 'typeorm';
import { getBalances } from '../../src/features/payments/shares/statements';
import { Transfer } from '../../src/features/payments/Transfer';
import { readContext } from '../../src/runtime/context';

/** What is wrong with a history that has come to rest, going by the provider's own record. */
export async function judge({ services, people, scenario, marked, shares, record }) {
  const ctx = readContext(services);
  const faults = [];
  const moved = (kind, phone) =>
    totalMwk(
      record.filter(
        (one) =>
          one.kind === kind && one.ending.state === 'paid' && (!phone || one.phone === phone),
      ),
    );

  if (moved('collect') !== moved('payout')) {
    faults.push(`${moved('collect')} was collected but ${moved('payout')} went out`);
  }

  for (const me of people.filter(({ id }) => id !== scenario.payeeId)) {
    const mine = (settledBy, role) =>
      totalMwk(marked.filter((one) => one.settledBy === settledBy && one[role] === me.id));
    const outOfPocket =
      moved('collect', me.phone) -
      moved('payout', me.phone) +
      mine('cash', 'payerId') -
      mine('cash', 'payeeId');
    const { owedToMeMwk, iOweMwk } = await getBalances({ ...ctx, me });
    const excess = outOfPocket + iOweMwk - owedToMeMwk - scenario.priceFor(me);
    if (excess > mine('waiver', 'payeeId')) faults.push(`${me.name} bears ${excess} too much`);
    if (excess < 0 && mine('waiver', 'payerId') === 0)
      faults.push(`${me.name} bears ${-excess} too little`);
  }

  const transfers = await ctx.db.findBy(Transfer, { shareId: In(shares.map(({ id }) => id)) });
  const isStuck = ({ status, settledBy, payout }) =>
    status === 'requested' || (settledBy === 'wallet' && payout !== 'in_wallet');
  if (shares.some(isStuck) || transfers.some(({ state }) => state === 'open' || state === 'held')) {
    faults.push('a share is stuck');
  }

  const shareOf = ({ reference }) =>
    transfers.find((transfer) => transfer.reference === reference)?.shareId;
  const prompts = record.filter(({ kind }) => kind === 'collect');
  if (
    prompts.some((prompt) => prompt.openBeside.some((other) => shareOf(other) === shareOf(prompt)))
  ) {
    faults.push('two prompts were open for one share');
  }
  return faults;
}
