import { chatRoutes, type Message } from '@bwalo/core/api/chat';
import {
  EMPTY_THREAD,
  laterOf,
  type MessagePage,
  type Thread,
  withMessage,
  withMissed,
  withNewest,
  withOlder,
} from '@bwalo/core/rules/thread';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { accountForgotten, playerChanged } from './appSlice';
import { writeAnswered } from './queueSlice';

/** Stored on the phone, by group id: a change to this shape needs a new version in `index.ts`. */
interface ChatState {
  ownerId: string | null;
  threads: Record<string, Thread>;
  /** What was typed and not sent. */
  drafts: Record<string, string>;
}

const initialState: ChatState = { ownerId: null, threads: {}, drafts: {} };

const PAGE_USES = { newest: withNewest, missed: withMissed, older: withOlder };
export type PageUse = keyof typeof PAGE_USES;

type InGroup<Payload> = PayloadAction<Payload & { groupId: string }>;

export const threadOf = ({ threads }: ChatState, groupId: string): Thread =>
  threads[groupId] ?? EMPTY_THREAD;

// The rules are pure, and through Immer's draft each would wrap every message in a proxy.
function update(state: ChatState, groupId: string, change: (thread: Thread) => Thread) {
  state.threads[groupId] = change(threadOf(original(state) ?? state, groupId));
}

export const chatSlice = createSlice({
  name: 'chats',
  initialState,
  reducers: {
    messageHeard(state, action: PayloadAction<{ message: Message; previousAt?: string }>) {
      const { message, previousAt } = action.payload;
      update(state, message.groupId, (thread) => withMessage(thread, message, previousAt));
    },
    pageFetched(state, { payload }: InGroup<{ use: PageUse; page: MessagePage }>) {
      update(state, payload.groupId, (thread) => PAGE_USES[payload.use](thread, payload.page));
    },
    threadRead(state, { payload: { groupId, upTo } }: InGroup<{ upTo: string }>) {
      update(state, groupId, (thread) => ({ ...thread, readAt: laterOf(thread.readAt, upTo) }));
    },
    draftKept(state, { payload: { groupId, text } }: InGroup<{ text: string }>) {
      if (text.trim()) state.drafts[groupId] = text;
      else delete state.drafts[groupId];
    },
    groupForgotten(state, { payload: groupId }: PayloadAction<string>) {
      delete state.threads[groupId];
      delete state.drafts[groupId];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountForgotten, () => initialState)
      .addCase(playerChanged, (state, { payload: ownerId }) =>
        ownerId === state.ownerId ? state : { ...initialState, ownerId },
      )
      .addCase(writeAnswered, (state, { payload: { write, data } }) => {
        if (write.path !== chatRoutes.send.path) return;
        const sent = data as Message;
        update(state, sent.groupId, (thread) => withMessage(thread, sent));
      }),
});

export const { messageHeard, pageFetched, threadRead, draftKept, groupForgotten } =
  chatSlice.actions;
