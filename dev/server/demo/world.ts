import { clubRoutes } from '@bwalo/core/api/clubs';
import { playerRoutes } from '@bwalo/core/api/players';
import { addDays, atMalawiTime, dayOf } from '@bwalo/core/rules/time';
import { Club } from '@bwalo/server/features/clubs/Club';
import { User } from '@bwalo/server/features/players/entities';
import { type Account, signUp } from '../client';
import type { DevServer } from '../devServer';
import { ADMINS, CAST, CLUBS } from './cast';

/** The players and clubs on which each feature's demo data builds. */
export interface DemoWorld {
  server: DevServer;
  people: Record<keyof typeof CAST, Account>;
  clubIds: Record<keyof typeof CLUBS, string>;
  /** A Malawi time of day, some days from today. */
  at: (days: number, time: string) => Date;
}

const entriesOf = <T extends object>(record: T) =>
  Object.entries(record) as [keyof T, T[keyof T]][];

export async function createWorld(server: DevServer): Promise<DemoWorld> {
  const today = dayOf(server.clock.now());
  const at = (days: number, time: string) => atMalawiTime(addDays(today, days), time);
  const world = { server, at, people: {}, clubIds: {} } as DemoWorld;
  const { people, clubIds } = world;
  const { manager } = server.services.dataSource;

  await server.clock.visit(at(-120, '09:00'), async () => {
    for (const [key, { club, ...profile }] of entriesOf(CAST)) {
      const account = (people[key] = await signUp(server, profile));
      clubIds[club] = (await account.call(clubRoutes.add, CLUBS[club])).id;
      await manager.update(User, account.id, { clubId: clubIds[club] });
    }
    for (const [club, { lat, lng }] of entriesOf(CLUBS)) {
      await manager.update(Club, clubIds[club], { lat, lng });
    }
    for (const [club, admin] of entriesOf(ADMINS)) {
      await manager.update(Club, clubIds[club], { adminIds: [people[admin].id] });
    }
    const everyone = Object.values(people);
    for (const [index, follower] of everyone.entries()) {
      for (const { id } of [...everyone, ...everyone].slice(index + 1, index + 7)) {
        await follower.call(playerRoutes.follow, { type: 'user', id });
      }
      await follower.call(playerRoutes.follow, { type: 'club', id: clubIds.area43 });
    }
  });
  return world;
}
