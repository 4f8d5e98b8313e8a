import type { GroupSummary, Head, Message } from '../api/chat';
import type { Page } from '../api/route';
import { tidyLine } from './text';

// Every time here is the server's, in UTC and of one length, so times compare as text.

/** A phone's copy of one group's messages. */
export interface Thread {
  /** Newest first. */
  messages: Message[];
  /** Nothing is missing up to here. Null until a page has been fetched. */
  head: Head | null;
  /** Messages sent before this haven't been fetched. Null when there are none. */
  olderCursor: string | null;
  readAt: string;
}

export type MessagePage = Page<Message> & { head: Head };

export const EMPTY_THREAD: Thread = { messages: [], head: null, olderCursor: null, readAt: '' };

export const changeTimeOf = ({ sentAt, deletedAt }: Message): string => deletedAt ?? sentAt;
export const laterOf = (one: string, other: string): string => (one > other ? one : other);

/** A message in a line, for a list. */
export function describeMessage(message: Partial<Message>): string {
  if (message.deletedAt) return 'Message deleted';
  return tidyLine(message.text ?? '') || (message.matchId ? 'Match' : 'Photo');
}

/** Each message once, in order. A deletion wins, however late the message itself turns up. */
function merge(...lists: Message[][]): Message[] {
  const byId = new Map<string, Message>();
  for (const message of lists.flat()) {
    if (!byId.has(message.id) || message.deletedAt) byId.set(message.id, message);
  }
  return [...byId.values()].sort((a, b) => (a.sentAt < b.sentAt ? 1 : -1));
}

export const isBehind = ({ head }: Thread, latest: Head): boolean =>
  head?.edition !== latest.edition || head.changedAt < latest.changedAt;

/** The head moves only if the change before this one, at `previousAt`, is already here. */
export function withMessage(thread: Thread, message: Message, previousAt?: string): Thread {
  const { head } = thread;
  const followsOn = head && previousAt && previousAt <= head.changedAt;
  return {
    ...thread,
    messages: merge(thread.messages, [message]),
    head: followsOn ? { ...head, changedAt: laterOf(head.changedAt, changeTimeOf(message)) } : head,
  };
}

/** Starts again from the newest page, keeping only what has arrived since that was read. */
export function withNewest(thread: Thread, { items, nextCursor, head }: MessagePage): Thread {
  const since = thread.messages.filter((message) => changeTimeOf(message) > head.changedAt);
  return { ...thread, messages: merge(items, since), head, olderCursor: nextCursor };
}

/** Adds all that was sent or deleted after the thread's head. */
export const withMissed = (thread: Thread, { items, head }: MessagePage): Thread => ({
  ...thread,
  messages: merge(thread.messages, items),
  head: { ...head, changedAt: laterOf(head.changedAt, thread.head?.changedAt ?? '') },
});

export const withOlder = (thread: Thread, { items, nextCursor }: MessagePage): Thread => ({
  ...thread,
  messages: merge(thread.messages, items),
  olderCursor: nextCursor,
});

/** Leaves out deletions of messages that lie further back than has been fetched. */
export const messagesToShow = ({ messages, olderCursor }: Thread): Message[] =>
  messages.filter(({ sentAt }) => sentAt >= (olderCursor ?? ''));

/** Keeps the newest messages, one at least, and leaves the rest to be fetched again. */
export function trimmed(thread: Thread, count: number): Thread {
  const shown = messagesToShow(thread);
  const messages = shown.slice(0, Math.max(1, count));
  const cutAt = messages.length < shown.length ? messages.at(-1)?.sentAt : undefined;
  return { ...thread, messages, olderCursor: cutAt ?? thread.olderCursor };
}

/** A group as the server listed it, brought up to date with what the phone has heard and read since. */
export function summaryNow(group: GroupSummary, thread: Thread, viewerId: string): GroupSummary {
  const listedAt = group.head.changedAt;
  const readAt = laterOf(group.readAt, thread.readAt);
  const news = thread.messages.filter((message) => changeTimeOf(message) > listedAt);
  const [lastMessage = null] = merge(group.lastMessage ? [group.lastMessage] : [], news);

  const unseen = news.filter(({ senderId, sentAt }) => senderId !== viewerId && sentAt > readAt);
  const arrived = unseen.filter(({ deletedAt }) => !deletedAt).length;
  const takenBack = unseen.filter(({ sentAt }) => sentAt <= listedAt).length;
  const stillUnread = readAt >= group.activeAt ? 0 : Math.max(0, group.unread - takenBack);
  const activeAt = lastMessage?.sentAt ?? group.activeAt;
  return { ...group, lastMessage, activeAt, readAt, unread: stillUnread + arrived };
}
