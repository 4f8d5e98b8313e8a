import { SECOND } from '@bwalo/core/rules/time';
import type { PushGateway, Reminder } from '@/services/PushGateway';

function show({ title, body, path }: Reminder) {
  new Notification(title, { body }).onclick = () => {
    window.focus();
    window.location.assign(`/${path}`);
  };
}

/** Reminders as the browser's notifications. Unlike a phone's, they come only while the tab is open. */
export function createBrowserPush(): PushGateway {
  const waiting = new Map<string, Set<Reminder>>();
  let asking: Promise<unknown> | undefined;

  setInterval(() => {
    for (const reminders of waiting.values()) {
      for (const reminder of reminders) {
        if (reminder.at > new Date()) continue;
        reminders.delete(reminder);
        show(reminder);
      }
    }
  }, SECOND);

  return {
    async register() {
      await (asking ??= Notification.requestPermission());
      return Notification.permission === 'granted' ? 'granted' : 'denied';
    },
    schedule: (matchId, times) => Promise.resolve(void waiting.set(matchId, new Set(times))),
    cancel: (matchId) => Promise.resolve(void waiting.delete(matchId)),
  };
}
