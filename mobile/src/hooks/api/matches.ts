import { findRoutes } from '@bwalo/core/api/find';
import type { Topic } from '@bwalo/core/api/live';
import { type Match, matchRoutes, type MatchSummary } from '@bwalo/core/api/matches';
import type { Page } from '@bwalo/core/api/route';
import { useAppSelector } from '@/store';
import { defineList, defineRead } from './define/reads';
import { defineQueuedWrite, defineWrite } from './define/writes';

const topics: Topic[] = ['Matches', 'Money'];

export const useMatches = defineList(matchRoutes.list, { topics, offline: true });
export const useMatch = defineRead(matchRoutes.get, { topics, offline: true });
export const useMatchHabits = defineRead(matchRoutes.habits, {
  topics: ['Matches'],
  offline: true,
});

/** What Play and Find already know of a match, to show while the rest loads or when it can't. */
export const useListedMatch = (id: string) =>
  useAppSelector(({ saved }) =>
    [matchRoutes.list, findRoutes.openMatches]
      .flatMap(({ path }) => saved.answers[path] ?? [])
      .flatMap(({ data }) => (data as Page<MatchSummary>).items)
      .find((match) => match.id === id),
  );

export const changesMatch = {
  changes: topics,
  shows: (match: Match) => useMatch.entry({ id: match.id }, match),
};

export const useAddMatch = defineQueuedWrite(matchRoutes.create, changesMatch);
export const useEditMatch = defineQueuedWrite(matchRoutes.edit, changesMatch);
export const useCancelMatch = defineWrite(matchRoutes.cancel, changesMatch);
export const useLeaveMatch = defineWrite(matchRoutes.leave, changesMatch);
export const useAcceptSeat = defineWrite(matchRoutes.accept, changesMatch);
export const useRequestPayment = defineWrite(matchRoutes.requestPayment, {
  changes: topics,
  shows: ({ match }) => changesMatch.shows(match),
});
