import { type Topic, TOPICS } from '@bwalo/core/api/live';
import type { Page } from '@bwalo/core/api/route';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { ApiError, Call, Http } from '@/services/http';

export interface Read {
  path: string;
  input: object;
  topics: Topic[];
  offline?: boolean;
}

const baseQuery: BaseQueryFn<Call, unknown, ApiError> = (call, { extra }) =>
  (extra as { http: Http }).http.send(call);

const providesTags = (_data: unknown, _error: unknown, { topics }: Read) => topics;

/** The cache under `defineRead` and `defineList`, which give each route its types. */
export const api = createApi({
  baseQuery,
  tagTypes: TOPICS,
  keepUnusedDataFor: 300,
  refetchOnMountOrArgChange: 20,
  endpoints: (build) => ({
    read: build.query<object, Read>({
      query: ({ path, input }) => ({ method: 'get', path, input }),
      providesTags,
    }),
    list: build.infiniteQuery<Page<unknown>, Read, string>({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { path, input }, pageParam }) => ({
        method: 'get',
        path,
        input: { ...input, cursor: pageParam || undefined },
      }),
      providesTags,
    }),
  }),
});
