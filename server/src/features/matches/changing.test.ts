import { activityRoutes } from '@bwalo/core/api/activity';
import { matchRoutes } from '@bwalo/core/api/matches';
import { paymentRoutes } from '@bwalo/core/api/payments';
import { DAY } from '@bwalo/core/rules/time';
import { expect, test } from 'vitest';
import { server, shareOf } from '#test/serverPerFile';
import { lineup } from '../../../../dev/server/demo/matches';

/** A match in which the first friend has paid. */
async function scene() {
  const [organiser, paid, unpaid, third] = await server.newFour();
  const match = await server.newMatch(organiser, [paid, unpaid, third]);
  await paid.call(paymentRoutes.request, shareOf(match, paid));
  await server.settle();
  const { id } = match;
  const edit = (changes) => organiser.call(matchRoutes.edit, { id, ...changes });
  return { organiser, paid, unpaid, third, match, id, edit };
}

const ledger = (match, seat) =>
  match.shares
    .filter(({ debtor }) => debtor === String(seat))
    .map(({ kind, amountMwk, status }) => `${kind} ${amountMwk} ${status}`);

test('a higher cost tops up a paid share, and a lower one refunds it', async () => {
  const { edit, organiser, paid } = await scene();
  const dearer = await edit({ costMwk: 24_000 });
  expect(ledger(dearer, 0)).toEqual(['share 6000 paid']);
  expect(ledger(dearer, 1)).toEqual(['share 5000 paid', 'share 1000 pending']);
  expect(ledger(dearer, 2)).toEqual(['share 6000 pending']);

  const cheaper = await edit({ costMwk: 16_000 });
  expect(ledger(cheaper, 1)).toEqual([
    'share 5000 paid',
    'share 1000 waived',
    'refund 1000 pending',
  ]);
  await organiser.call(paymentRoutes.request, { id: cheaper.shares.at(-1).id });
  await server.settle();
  expect(await server.movementsOf(paid)).toEqual(['collect 5000 paid', 'payout 1000 paid']);
});

test("a waived share stays waived and raises nobody else's", async () => {
  const { edit, organiser, unpaid, match } = await scene();
  await organiser.call(paymentRoutes.waive, shareOf(match, unpaid));
  const dearer = await edit({ costMwk: 24_000 });
  expect([ledger(dearer, 2), ledger(dearer, 3)]).toEqual([
    ['share 6000 waived'],
    ['share 6000 pending'],
  ]);
});

test('an open prompt stops a change of price, but not of time, and never a cancellation', async () => {
  const { edit, organiser, unpaid, match, id } = await scene();
  await server.money.setBehaviour(unpaid.phone, 'waiting');
  await organiser.call(paymentRoutes.request, shareOf(match, unpaid));
  await expect(edit({ costMwk: 24_000 })).rejects.toMatchObject({ status: 409 });
  await expect(edit({ costMwk: 16_000 })).rejects.toMatchObject({ status: 409 });
  expect(await edit({ durationMin: 60 })).toMatchObject({ durationMin: 60, costMwk: 20_000 });

  await organiser.call(matchRoutes.cancel, { id });
  const cancelled = await organiser.call(matchRoutes.cancel, { id });
  expect(ledger(cancelled, 1)).toEqual(['share 5000 paid', 'refund 5000 pending']);
  expect(ledger(cancelled, 2)).toEqual(['share 5000 waived']);

  await server.money.setBehaviour(unpaid.phone, 'normal');
  await server.settle();
  expect(await server.movementsOf(unpaid)).toEqual(['collect 5000 paid', 'payout 5000 paid']);
});

test('a replaced player is refunded and told, and owes nothing more if they are put back', async () => {
  const { edit, paid, unpaid, third } = await scene();
  const replaced = await edit({ players: lineup([await server.newPlayer(), unpaid, third]) });
  expect(ledger(replaced, 1)).toEqual(['share 5000 paid', 'refund 5000 pending']);
  expect(ledger(replaced, 4)).toEqual(['share 5000 pending']);
  expect((await paid.call(activityRoutes.list, {})).items[0].title).toBe(
    'Thoko took you out of a match',
  );
  expect((await paid.call(matchRoutes.list, {})).items).toEqual([]);

  await edit({ players: lineup([unpaid, paid, third]) });
  expect(await paid.call(paymentRoutes.balances, {})).toEqual({ owedToMeMwk: 0, iOweMwk: 0 });
});

test('the organiser carries a seat that was left, until they edit the match', async () => {
  const { edit, organiser, unpaid, id } = await scene();
  await unpaid.call(matchRoutes.leave, { id });
  const left = await organiser.call(matchRoutes.get, { id });
  expect([0, 2, 3].flatMap((seat) => ledger(left, seat))).toEqual([
    'share 10000 paid',
    'share 5000 waived',
    'share 5000 pending',
  ]);
  expect(ledger(await edit({}), 3)).toEqual(['share 6667 pending']);
});

test('after the start, only someone who has not paid can say "Not my match"', async () => {
  const { organiser, paid, unpaid, id } = await scene();
  await server.advance(2 * DAY);
  await expect(paid.call(matchRoutes.leave, { id })).rejects.toMatchObject({ status: 409 });
  await expect(organiser.call(matchRoutes.leave, { id })).rejects.toMatchObject({ status: 409 });
  expect((await unpaid.call(matchRoutes.leave, { id })).players).toHaveLength(3);
});

test('undoing cash after a cancellation takes its refund away too', async () => {
  const { organiser, unpaid, match, id } = await scene();
  await organiser.call(paymentRoutes.cash, shareOf(match, unpaid));
  await organiser.call(matchRoutes.cancel, { id });
  expect(await unpaid.call(paymentRoutes.balances, {})).toEqual({ owedToMeMwk: 5_000, iOweMwk: 0 });
  await organiser.call(paymentRoutes.undo, shareOf(match, unpaid));
  expect(await unpaid.call(paymentRoutes.balances, {})).toEqual({ owedToMeMwk: 0, iOweMwk: 0 });
});

test('only the organiser edits or cancels', async () => {
  const { paid, id } = await scene();
  await expect(paid.call(matchRoutes.edit, { id, costMwk: 100 })).rejects.toMatchObject({
    status: 403,
  });
  await expect(paid.call(matchRoutes.cancel, { id })).rejects.toMatchObject({ status: 403 });
});
