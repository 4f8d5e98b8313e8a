import { createSlice } from '@reduxjs/toolkit';
import { api, type Read } from './api';
import { accountForgotten, playerChanged } from './appSlice';

// Android keeps this slice in one row of at most 2 MB.
const ANSWERS_KEPT_A_ROUTE = 12;

interface SavedState {
  ownerId: string | null;
  /** The last good answers of offline reads, by route and then by input, newest first. */
  answers: Record<string, { input: string; data: unknown }[]>;
}

const initialState: SavedState = { ownerId: null, answers: {} };

function save(state: SavedState, read: Read, data: unknown) {
  if (!read.offline || !state.ownerId) return;
  const input = JSON.stringify(read.input);
  const others = state.answers[read.path]?.filter((answer) => answer.input !== input) ?? [];
  state.answers[read.path] = [{ input, data }, ...others].slice(0, ANSWERS_KEPT_A_ROUTE);
}

export const savedAnswer = ({ answers }: SavedState, read: Pick<Read, 'path' | 'input'>): unknown =>
  answers[read.path]?.find(({ input }) => input === JSON.stringify(read.input))?.data;

export const savedSlice = createSlice({
  name: 'saved',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(accountForgotten, () => initialState)
      .addCase(playerChanged, (state, { payload: ownerId }) =>
        ownerId === state.ownerId ? state : { ...initialState, ownerId },
      )
      .addMatcher(api.endpoints.read.matchFulfilled, (state, { meta, payload }) =>
        save(state, meta.arg.originalArgs, payload),
      )
      .addMatcher(api.endpoints.list.matchFulfilled, (state, { meta, payload }) =>
        save(state, meta.arg.originalArgs, payload.pages[0]),
      ),
});
