import type { Topic } from '@bwalo/core/api/live';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Call } from '@/services/http';
import { accountForgotten, playerChanged } from './appSlice';

/** Stored on the phone: a change to this shape needs a new version and a migration in `index.ts`. */
export interface QueuedWrite<Input extends object = object> extends Call {
  idempotencyKey: string;
  input: Input;
  changes: Topic[];
  title: string;
  detail?: string;
  /** The form that made it. Edit opens it with these params, and `replaces` set to the key. */
  form?: { screen: string; params: object };
  /** Once it has been sent the server may have it, so it can't be edited or discarded. */
  wasSent?: boolean;
  refusal?: string;
}

/** The server has taken a write, which is about to leave the queue. */
export const writeAnswered = createAction<{ write: QueuedWrite; data: unknown }>(
  'queue/writeAnswered',
);

interface QueueState {
  ownerId: string | null;
  writes: QueuedWrite[];
}

const initialState: QueueState = { ownerId: null, writes: [] };

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    writeQueued(state, { payload }: PayloadAction<{ write: QueuedWrite; replaces?: string }>) {
      const index = state.writes.findIndex(
        ({ idempotencyKey }) => idempotencyKey === payload.replaces,
      );
      state.writes[index < 0 ? state.writes.length : index] = payload.write;
    },
    writeUpdated(state, { payload }: PayloadAction<Partial<QueuedWrite>>) {
      const write = state.writes.find(
        ({ idempotencyKey }) => idempotencyKey === payload.idempotencyKey,
      );
      if (write) Object.assign(write, payload);
    },
    writeRemoved(state, { payload }: PayloadAction<string>) {
      state.writes = state.writes.filter(({ idempotencyKey }) => idempotencyKey !== payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountForgotten, () => initialState)
      // When tokens merely run out, unsent writes wait for the same player to sign in again.
      .addCase(playerChanged, (state, { payload: ownerId }) =>
        !ownerId || ownerId === state.ownerId ? state : { ...initialState, ownerId },
      ),
});

export const { writeQueued, writeUpdated, writeRemoved } = queueSlice.actions;
