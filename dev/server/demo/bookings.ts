import { bookingRoutes, type Court } from '@bwalo/core/api/bookings';
import { clubAdminRoutes } from '@bwalo/core/api/clubAdmin';
import { inIso, type Timetable, USUAL_TIMETABLE } from '@bwalo/core/rules/slots';
import { HOUR, later, MINUTE, toMs } from '@bwalo/core/rules/time';
import type { Account } from '../client';
import { lineup } from './matches';
import type { DemoWorld } from './world';

interface Offer {
  /** Each court's price for an hour. */
  prices: number[];
  slotMin?: Timetable['slotMin'];
  about?: string;
}

/** Has a club's admin add "Court 1" and so on, and take bookings every day from 06:00 to 22:00. */
export async function openForBookings(
  admin: Account,
  id: string,
  { prices, slotMin = 60, about }: Offer,
) {
  for (const [index, pricePerHourMwk] of prices.entries()) {
    await admin.call(clubAdminRoutes.addCourt, { id, name: `Court ${index + 1}`, pricePerHourMwk });
  }
  const timetable = { ...USUAL_TIMETABLE, slotMin };
  return admin.call(clubAdminRoutes.edit, { id, about, timetable, bookable: true });
}

export const timeOn = (court: Court | undefined, start: Date, minutes: number) => ({
  courtId: court?.id ?? '',
  ...inIso({ start, end: later(start, minutes * MINUTE) }),
});

export async function book(by: Account, time: ReturnType<typeof timeOn>, others: Account[] = []) {
  const { id } = await by.call(bookingRoutes.hold, time);
  return by.call(bookingRoutes.confirm, { id, players: lineup(others) });
}

export async function addBookings({ server, people, clubIds, at }: DemoWorld): Promise<void> {
  const { grace, dalitso, rohan, aisha, tiyamike, blessings, mphatso, limbani, pemphero } = people;
  const { courts: area43 } = await openForBookings(grace, clubIds.area43, {
    prices: [16_000, 16_000, 12_000],
    slotMin: 90,
    about: 'Three floodlit courts, with rackets for hire and a shaded veranda. Pay at the desk.',
  });
  const { courts: capital } = await openForBookings(dalitso, clubIds.capital, {
    prices: [20_000, 20_000],
    about: 'Two covered courts in City Centre, dry all through the rains.',
  });
  const { courts: michiru } = await openForBookings(rohan, clubIds.michiru, {
    prices: [14_000, 14_000],
    slotMin: 30,
    about: 'Two courts under the mountain, with coaching for juniors on Saturdays.',
  });

  const block = (time: ReturnType<typeof timeOn>, note: string) =>
    grace.call(clubAdminRoutes.block, { ...time, note });

  // The hours around now belong to the tournament that is running.
  const today = ['06:00', '07:30', '16:30', '18:00', '19:30']
    .map((time) => at(0, time))
    .filter((start) => Math.abs(toMs(start) - toMs(server.clock.now())) > 6 * HOUR);

  await server.clock.visit(at(-2, '13:00'), async () => {
    for (const [index, start] of today.entries()) {
      await book(
        [aisha, blessings, mphatso][index] ?? tiyamike,
        timeOn(area43[index % 3], start, 90),
        [people.yankho],
      );
    }
    await book(aisha, timeOn(area43[1], at(1, '16:30'), 180), [dalitso, grace, blessings]);
    await book(tiyamike, timeOn(area43[2], at(1, '15:00'), 90), [grace]);
    await book(blessings, timeOn(area43[0], at(1, '19:30'), 90), [mphatso, tiyamike]);
    await book(mphatso, timeOn(area43[0], at(2, '06:00'), 90), [blessings]);
    await book(aisha, timeOn(area43[1], at(2, '07:30'), 90), [tiyamike, grace, dalitso]);
    await book(mphatso, timeOn(capital[0], at(1, '17:00'), 120), [people.takondwa]);
    await book(limbani, timeOn(michiru[0], at(2, '17:30'), 90), [pemphero, rohan]);
    await block(timeOn(area43[0], at(1, '18:00'), 90), 'Thoko Banda, by phone');
    await block(timeOn(area43[2], at(2, '07:30'), 180), 'Junior coaching');
  });
}
