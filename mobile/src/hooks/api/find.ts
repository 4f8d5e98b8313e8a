import { type Availability, findRoutes } from '@bwalo/core/api/find';
import { matchRoutes } from '@bwalo/core/api/matches';
import { toMs } from '@bwalo/core/rules/time';
import type { Remote } from '@/shared/remote';
import { useNow } from '../useNow';
import { useSearchCity } from '../useSearchCity';
import { defineList, defineRead } from './define/reads';
import { defineQueuedWrite, defineWrite } from './define/writes';
import { changesMatch } from './matches';

const useOpenMatchList = defineList(findRoutes.openMatches, {
  topics: ['Matches', 'Me'],
  offline: true,
});

/** A saved list may be days old, so what has started since is left out. */
function useStillAhead(filter: { only?: 'joinable'; limit?: number }) {
  const list = useOpenMatchList({ city: useSearchCity(), ...filter });
  const now = useNow();
  return { ...list, data: list.data?.filter(({ start }) => toMs(start) > now) };
}

/** The few that Play shows. */
export const useSuggestedMatches = () => useStillAhead({ only: 'joinable', limit: 3 });

/** Offline on a first visit, Play's few are better than nothing. */
export function useOpenMatches() {
  const all = useStillAhead({});
  const few = useSuggestedMatches().data;
  const isStandingIn = !all.data && all.error?.code === 'offline' && !!few?.length;
  return isStandingIn ? { ...all, data: few } : all;
}

export const useJoinMatch = defineWrite(matchRoutes.join, changesMatch);

export const useFour = defineRead(findRoutes.four, {
  topics: ['Groups', 'Availability'],
  offline: true,
});
export const useSetFour = defineWrite(findRoutes.setFour, {
  changes: ['Groups'],
  shows: (four) => useFour.entry({}, four),
});

const AVAILABILITY = { topics: ['Availability' as const], offline: true };
const useSavedWindows = defineRead(findRoutes.windows, AVAILABILITY);
export const useOverlaps = defineList(findRoutes.overlaps, AVAILABILITY);
export const usePostWindow = defineQueuedWrite(findRoutes.postWindow, {
  changes: ['Availability'],
});
export const useWithdrawWindow = defineQueuedWrite(findRoutes.withdrawWindow, {
  changes: ['Availability'],
});

/** The player's windows, less those that have ended or whose withdrawal is on its way. */
export function useWindows(): Remote<Availability[]> {
  const remote = useSavedWindows({});
  const { queued } = useWithdrawWindow();
  const now = useNow();
  const data = remote.data?.items.filter(
    ({ id, to }) => toMs(to) > now && !queued.some(({ input }) => input.id === id),
  );
  return { ...remote, data };
}
