import type { OwnFixture } from '@bwalo/core/api/tournamentShapes';
import { describeFixture, remindersAhead, reminderTitle } from '@bwalo/core/rules/fixtures';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PushGateway, Reminder } from './PushGateway';
import { byPhoneClock, serverNow } from './serverClock';

// Reminders outlive the app, so the matches that have some must be known at the next launch.
const SCHEDULED_IDS = 'bwalo.reminders';

const remindersFor = (fixture: OwnFixture): Reminder[] =>
  remindersAhead(fixture.start, serverNow()).map(({ minutes, at }) => ({
    at: byPhoneClock(at),
    title: reminderTitle(minutes),
    body: `${describeFixture(fixture)} · ${fixture.tournamentName}`,
    path: `app/tournament/${fixture.tournamentId}`,
  }));

async function replaceReminders(push: PushGateway, fixtures: OwnFixture[]) {
  const isAllowed = fixtures.length > 0 && (await push.register()) === 'granted';
  const wanted = isAllowed ? fixtures : [];
  const ids = wanted.map(({ id }) => id);
  const before = JSON.parse((await AsyncStorage.getItem(SCHEDULED_IDS)) ?? '[]') as string[];
  for (const id of before) if (!ids.includes(id)) await push.cancel(id);
  await AsyncStorage.setItem(SCHEDULED_IDS, JSON.stringify(ids));
  for (const fixture of wanted) await push.schedule(fixture.id, remindersFor(fixture));
  return wanted;
}

let latest = Promise.resolve<OwnFixture[]>([]);

/**
 * Makes the phone hold reminders for these matches and no others, and gives those for which it
 * surely does: none, if the phone refuses or fails. Calls run in turn, so the last one stands.
 */
export const syncReminders = (push: PushGateway, fixtures: OwnFixture[]): Promise<OwnFixture[]> =>
  (latest = latest.then(() => replaceReminders(push, fixtures)).catch(() => []));
