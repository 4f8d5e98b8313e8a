import { tournamentRoutes } from '@bwalo/core/api/tournaments';
import { useEffect, useSyncExternalStore } from 'react';
import { useOwnFixtures } from '@/hooks/api/tournaments';
import { useIsInFront } from '@/hooks/useIsInFront';
import type { PushGateway } from '@/services/PushGateway';
import { syncReminders } from '@/services/reminders';
import { byPhoneClock, onClockCorrected } from '@/services/serverClock';
import { useAppDispatch, useClients, useIsOnline } from '@/store';
import { markStale } from '@/store/markStale';

/** Keeps the phone's reminders in step with the player's matches, and tells the server which it holds. */
export function ReminderSync({ push }: { push: PushGateway }) {
  const dispatch = useAppDispatch();
  const { http } = useClients();
  const fixtures = useOwnFixtures({}).data?.items;
  const isOnline = useIsOnline();
  // Permission may have changed while the player was in the phone's settings.
  const isInFront = useIsInFront();
  const clockError = useSyncExternalStore(onClockCorrected, () =>
    byPhoneClock(new Date(0)).getTime(),
  );

  useEffect(() => {
    if (!fixtures) return;
    let isCurrent = true;
    void syncReminders(push, fixtures).then(async (held) => {
      const isNews = fixtures.some((fixture) => fixture.isAcknowledged !== held.includes(fixture));
      if (!isCurrent || !isOnline || !isNews) return;
      const scheduled = held.map(({ id, start }) => ({ id, start }));
      const { error } = await http.send({ ...tournamentRoutes.acknowledge, input: { scheduled } });
      if (!error) dispatch(markStale(['Tournaments']));
    });
    return () => void (isCurrent = false);
  }, [push, http, dispatch, fixtures, isOnline, isInFront, clockError]);

  return null;
}
