import { chatRoutes, type Head } from '@bwalo/core/api/chat';
import type { Request } from '@bwalo/core/api/route';
import { isBehind, type MessagePage, type Thread } from '@bwalo/core/rules/thread';
import type { Answer, ApiError } from '@/services/http';
import type { Thunk } from '.';
import { pageFetched, type PageUse, threadOf } from './chatSlice';

const PAGE_SIZE = 30;
const MOST_MISSED = 100;

type Query = Omit<Request<typeof chatRoutes.messages>, 'groupId'>;
type Fetch = (query: Query) => Promise<Answer<MessagePage>>;
type Plan = (thread: Thread, fetch: Fetch) => Promise<[PageUse, Answer<MessagePage>] | undefined>;

const turns = new Map<string, Promise<unknown>>();

/** A group's fetches take turns, so that each starts from what the last one left. */
const inTurn =
  (groupId: string, plan: Plan): Thunk<Promise<ApiError | undefined>> =>
  (dispatch, getState, { http }) => {
    const { playerId } = getState().app;
    const { method, path } = chatRoutes.messages;
    const fetch: Fetch = (query) => http.send({ method, path, input: { ...query, groupId } });

    const turn = Promise.resolve(turns.get(groupId)).then(async () => {
      const fetched = await plan(threadOf(getState().chats, groupId), fetch);
      if (!fetched || playerId !== getState().app.playerId) return undefined;
      const [use, { data: page, error }] = fetched;
      if (page) dispatch(pageFetched({ groupId, use, page }));
      return error;
    });
    turns.set(groupId, turn);
    return turn;
  };

/** Fetches what was sent or deleted after the last time seen, unless `latest` shows that nothing was. */
export const fetchMissed = (groupId: string, latest?: Head) =>
  inTurn(groupId, async (thread, fetch) => {
    if (latest && !isBehind(thread, latest)) return undefined;
    if (thread.head) {
      const missed = await fetch({ after: thread.head.changedAt, limit: MOST_MISSED });
      const fitsOn = missed.data?.head.edition === thread.head.edition && !missed.data.nextCursor;
      if (missed.error || fitsOn) return ['missed', missed];
    }
    // After a long absence too: the rest then loads only if the player scrolls back to it.
    return ['newest', await fetch({ limit: PAGE_SIZE })];
  });

export const fetchOlder = (groupId: string, cursor: string) =>
  inTurn(groupId, async (thread, fetch) =>
    thread.olderCursor === cursor
      ? ['older', await fetch({ cursor, limit: PAGE_SIZE })]
      : undefined,
  );
