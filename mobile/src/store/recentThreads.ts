import { type Thread, trimmed } from '@bwalo/core/rules/thread';
import { createTransform } from 'redux-persist';

// Android keeps a slice in one row of at most 2 MB.
const THREADS_KEPT = 15;
const MESSAGES_KEPT = 60;
const CHARACTERS_KEPT = 20_000;

const lastSentAt = ({ messages }: Thread) => messages[0]?.sentAt ?? '';

function recentPart(thread: Thread): Thread {
  let characters = 0;
  const fitting = thread.messages
    .slice(0, MESSAGES_KEPT)
    .filter(({ text }) => (characters += text?.length ?? 0) <= CHARACTERS_KEPT);
  return trimmed(thread, fitting.length);
}

/** Stores only the newest messages of the liveliest chats. */
export const recentThreads = createTransform(
  (threads: Record<string, Thread>) =>
    Object.fromEntries(
      Object.entries(threads)
        .sort(([, a], [, b]) => (lastSentAt(a) < lastSentAt(b) ? 1 : -1))
        .slice(0, THREADS_KEPT)
        .map(([groupId, thread]) => [groupId, recentPart(thread)]),
    ),
  null,
  { whitelist: ['threads'] },
);
