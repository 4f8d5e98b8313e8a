import { type Match, matchRoutes } from '@bwalo/core/api/matches';
import { paymentRoutes } from '@bwalo/core/api/payments';
import type { Request } from '@bwalo/core/api/route';
import { later, MINUTE } from '@bwalo/core/rules/time';
import type { Account } from '../client';
import type { DemoWorld } from './world';

type Guest = { name: string; phone?: string };

/** A partner first, then the two opponents. */
export const lineup = (
  others: (Account | Guest)[],
): Request<typeof matchRoutes.create>['players'] =>
  others.map((other, index) => ({
    ...('id' in other ? { userId: other.id } : { guest: other }),
    team: index === 0 ? 'A' : 'B',
  }));

export const shareOf = (match: Match, payer: Account) => ({
  id: match.shares.find(({ payerId }) => payerId === payer.id)?.id ?? '',
});

/** Lets the stand-in answer the open prompts, without moving the clock for good. */
export async function letPaymentsLand({ server }: DemoWorld): Promise<void> {
  await server.runDueWork();
  await server.clock.visit(later(server.clock.now(), MINUTE), () => server.advance(0));
}

export async function addMatches(world: DemoWorld): Promise<void> {
  const { server, clubIds, at } = world;
  const { thoko, kondwani, chisomo, mphatso } = world.people;
  const yami = { name: 'Yami Nkhoma', phone: '0881000099' };
  const record = (
    by: Account,
    clubId: string,
    start: Date,
    costMwk: number,
    others: (Account | Guest)[],
  ) =>
    by.call(matchRoutes.create, {
      clubId,
      start: start.toISOString(),
      durationMin: 90,
      costMwk,
      players: lineup(others),
    });

  for (const days of [-13, -6]) {
    await server.clock.visit(at(days, '12:10'), async () => {
      const match = await record(thoko, clubIds.area43, at(days, '18:00'), 20_000, [
        kondwani,
        chisomo,
        mphatso,
      ]);
      await thoko.call(paymentRoutes.cash, shareOf(match, mphatso));
      await thoko.call(matchRoutes.requestPayment, { id: match.id });
      await letPaymentsLand(world);
    });
  }

  await server.clock.visit(at(-3, '10:30'), () =>
    record(chisomo, clubIds.lakeside, at(-3, '08:00'), 24_000, [thoko, kondwani, mphatso]),
  );

  await server.clock.visit(later(server.clock.now(), -45 * MINUTE), async () => {
    const match = await record(thoko, clubIds.area43, at(1, '18:00'), 20_000, [
      kondwani,
      chisomo,
      yami,
    ]);
    await server.money.setBehaviour(chisomo.phone, 'decline');
    await thoko.call(matchRoutes.requestPayment, { id: match.id });
    await letPaymentsLand(world);
    await server.money.setBehaviour(chisomo.phone, 'normal');
  });
}
