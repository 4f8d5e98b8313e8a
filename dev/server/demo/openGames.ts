import { chatRoutes } from '@bwalo/core/api/chat';
import { findRoutes } from '@bwalo/core/api/find';
import { matchRoutes } from '@bwalo/core/api/matches';
import { meRoutes } from '@bwalo/core/api/me';
import type { Account } from '../client';
import { lineup } from './matches';
import type { DemoWorld } from './world';

/** The half-level marks around these players, whose results have moved their ratings. */
async function rangeAround(players: Account[]) {
  const accounts = await Promise.all(players.map(({ call }) => call(meRoutes.get, {})));
  const halves = accounts.map(({ rating }) => rating * 2);
  return {
    levelMin: Math.ceil(Math.min(...halves) - 1) / 2,
    levelMax: Math.floor(Math.max(...halves) + 1) / 2,
  };
}

type Game = [
  clubId: string,
  start: Date,
  costMwk: number,
  seated: [Account, ...Account[]],
  alsoFor?: Account,
];

async function addOpenMatches({ people, clubIds, at }: DemoWorld): Promise<void> {
  const { thoko, blessings, tiyamike, mphatso, yankho, grace, aisha, chisomo } = people;
  const { dalitso, limbani, pemphero, rohan, wongani, tamanda } = people;
  const { area43, capital, lakeside, michiru, viphya, plateau } = clubIds;
  const games: Game[] = [
    [capital, at(1, '06:30'), 18_000, [blessings, tiyamike, mphatso], thoko],
    [area43, at(3, '17:30'), 20_000, [chisomo, yankho], thoko],
    [area43, at(4, '07:00'), 24_000, [grace, aisha]],
    [capital, at(5, '16:00'), 30_000, [tiyamike], thoko],
    [capital, at(3, '19:00'), 30_000, [dalitso, aisha]],
    [michiru, at(3, '17:00'), 22_000, [rohan], thoko],
    [michiru, at(4, '18:00'), 22_000, [limbani, pemphero, rohan]],
    [lakeside, at(2, '08:00'), 24_000, [yankho], thoko],
    [viphya, at(2, '15:00'), 16_000, [wongani]],
    [plateau, at(6, '09:00'), 16_000, [tamanda]],
  ];
  for (const [clubId, start, costMwk, [organiser, ...others], alsoFor] of games) {
    await organiser.call(matchRoutes.create, {
      clubId,
      start: start.toISOString(),
      durationMin: 90,
      costMwk,
      players: lineup(others),
      isOpen: true,
      ...(await rangeAround([organiser, ...others, alsoFor ?? organiser])),
    });
  }
}

async function addThokosFour({ server, people, at }: DemoWorld): Promise<void> {
  const { thoko, kondwani, chisomo, mphatso } = people;
  const four = await server.clock.visit(at(-20, '19:45'), () =>
    thoko.call(findRoutes.setFour, { playerIds: [kondwani.id, chisomo.id, mphatso.id] }),
  );
  const groupId = four.groupId ?? '';
  const talk: [Account, Date, string][] = [
    [kondwani, at(-6, '19:50'), 'That last set! We want a rematch.'],
    [thoko, at(-2, '12:15'), "I'll get us a court at Area 43. Who's in?"],
    [chisomo, at(-2, '12:22'), 'Ndilipo! I have new balls.'],
    [kondwani, at(-2, '13:05'), 'In, any time after five.'],
    [mphatso, at(-1, '08:40'), "Pepani, I'm on late shifts. Can Yami take my place?"],
    [thoko, at(-1, '09:02'), "Yami's in. See you next week, Mphatso."],
  ];
  for (const [sender, when, text] of talk) {
    await server.clock.visit(when, () => sender.call(chatRoutes.send, { groupId, text }));
  }
  await thoko.call(chatRoutes.markRead, { groupId, upTo: at(0, '00:00').toISOString() });
}

async function addFreeTimes({ people, at }: DemoWorld): Promise<void> {
  const windows: [keyof typeof people, days: number, from: string, to: string][] = [
    ['thoko', 2, '16:00', '20:00'],
    ['blessings', 2, '15:00', '21:00'],
    ['kondwani', 2, '17:00', '21:00'],
    ['grace', 2, '16:30', '19:00'],
    ['tiyamike', 2, '12:00', '17:00'],
    ['aisha', 2, '18:00', '21:00'],
    ['thoko', 6, '06:00', '09:00'],
    ['mphatso', 6, '06:00', '12:00'],
    ['dalitso', 6, '07:00', '10:00'],
    ['limbani', 2, '17:00', '21:00'],
    ['pemphero', 2, '18:00', '20:00'],
  ];
  for (const [name, days, from, to] of windows) {
    const span = { from: at(days, from).toISOString(), to: at(days, to).toISOString() };
    await people[name].call(findRoutes.postWindow, span);
  }
}

export async function addOpenGames(world: DemoWorld): Promise<void> {
  await addOpenMatches(world);
  await addThokosFour(world);
  await addFreeTimes(world);
}
