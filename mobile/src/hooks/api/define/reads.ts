import type { Topic } from '@bwalo/core/api/live';
import type { Output, Page, Request, Route } from '@bwalo/core/api/route';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import type { z } from 'zod';
import type { ApiError } from '@/services/http';
import type { Remote, RemoteList } from '@/shared/remote';
import { useAppSelector } from '@/store';
import { api, type Read } from '@/store/api';
import { savedAnswer } from '@/store/savedSlice';

interface ReadOptions {
  /** It is fetched again when one of these changes. */
  topics: Topic[];
  /** The last answer (a list's first page) is kept on the phone and shown at once. */
  offline?: boolean;
}

const useSaved = (read: Read | null) =>
  useAppSelector(({ saved }) => (read?.offline ? savedAnswer(saved, read) : undefined));

/** Makes the hook for a GET route. Given null, the hook fetches nothing. */
export function defineRead<R extends Route>({ path }: R, options: ReadOptions) {
  const readOf = (input: object): Read => ({ path, input, ...options });

  function useRead(input: Request<R> | null, pollingInterval = 0): Remote<Output<R>> {
    const read = input && readOf(input);
    const query = api.useReadQuery(read ?? skipToken, { pollingInterval });
    const saved = useSaved(read);
    const error = query.error as ApiError | undefined;
    const isGone = error?.code === 'not_found' || error?.code === 'forbidden';
    return {
      data: (isGone ? undefined : (query.currentData ?? saved)) as Output<R> | undefined,
      error,
      refresh: async () => void (read && (await query.refetch())),
    };
  }

  /** The action that puts a write's answer in this read's place, for `defineWrite`'s `shows`. */
  const entry = (input: Request<R>, value: Output<R>) =>
    api.util.upsertQueryEntries([
      { endpointName: 'read', arg: readOf(input), value: value as object },
    ]);

  return Object.assign(useRead, { entry });
}

type ListRoute = Route<z.ZodObject, z.ZodType<Page<unknown>>>;

/** Makes the hook for a GET route that gives pages. */
export function defineList<R extends ListRoute>({ path }: R, options: ReadOptions) {
  type Item = Output<R>['items'][number];

  return function useList(input: Request<R> | null): RemoteList<Item> & { firstPage?: Output<R> } {
    const read = input && { path, input, ...options };
    const query = api.useListInfiniteQuery(read ?? skipToken);
    const saved = useSaved(read) as Output<R> | undefined;
    const fetched = query.currentData?.pages as Output<R>[] | undefined;
    const data = useMemo(
      () => fetched?.flatMap((page) => page.items) ?? saved?.items,
      [fetched, saved],
    );
    return {
      data,
      firstPage: fetched?.[0] ?? saved,
      error: query.error as ApiError | undefined,
      refresh: async () => void (read && (await query.refetch())),
      hasMore: query.hasNextPage,
      loadMore: () => {
        if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
      },
    };
  };
}
