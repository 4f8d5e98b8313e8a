import { addDays, atMalawiTime, dayOf } from '@bwalo/core/rules/time';
import { openForBookings, timeOn } from '../../dev/server/demo/bookings';
import { Club } from '../src/features/clubs/Club';
import type { TestServer } from './testServer';

export { book } from '../../dev/server/demo/bookings';

/** "ok", or a refusal's status and message. */
export const outcome = (call: Promise<unknown>) =>
  call.then(
    () => 'ok',
    ({ status, message }) => `${status} ${message}`,
  );

/** A new club with no courts, and its admin. */
export async function clubWithAdmin(server: TestServer, name = `Club ${server.newPhone()}`) {
  const admin = await server.newPlayer({ name: 'Grace Kachale' });
  const { id } = await server.newClub(admin, name);
  await server.services.dataSource.manager.update(Club, id, { adminIds: [admin.id] });
  return { id, admin };
}

/** A new club that sells two courts by the hour, at MWK 20,000 and 12,000. */
export async function bookableClub(server: TestServer, name?: string) {
  const { id, admin } = await clubWithAdmin(server, name);
  const { courts } = await openForBookings(admin, id, { prices: [20_000, 12_000] });
  const date = addDays(dayOf(server.clock.now()), 3);
  return {
    id,
    admin,
    courts,
    date,
    /** Court time on `date`, which is three days ahead. */
    slot: (time = '18:00', minutes = 60, court = courts[0]) =>
      timeOn(court, atMalawiTime(date, time), minutes),
  };
}
