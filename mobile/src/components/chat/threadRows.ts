import type { Message } from '@bwalo/core/api/chat';
import { dayOf, formatNearDay, type Instant } from '@bwalo/core/rules/time';
import type { Unsent } from './useUnsent';

export interface ThreadRow {
  message: Message;
  /** Its place in the queue, until the server has it. */
  unsent?: Unsent;
  isMine: boolean;
  /** It is the first of several in a row from one sender. */
  startsRun: boolean;
  /** Set on a day's first message. */
  day?: string;
  /** Set on the first message that was unread when the chat was opened. */
  unreadCount?: number;
}

export const dayHeading = (instant: Instant, now: Instant) =>
  formatNearDay(instant, now).replace(/^./, (letter) => letter.toUpperCase());

interface Scene {
  me: { id: string; name: string };
  now: number;
  /** Those that were unread when the chat was opened, newest first. */
  unread: Message[];
  hasOlder?: boolean;
}

const asMessage = ({ input, idempotencyKey }: Unsent, { me, now }: Scene): Message => ({
  id: input.id ?? idempotencyKey,
  groupId: input.groupId,
  senderId: me.id,
  senderName: me.name,
  text: input.text ?? null,
  photoUrl: input.photoUrl ?? null,
  matchId: input.matchId ?? null,
  sentAt: new Date(now).toISOString(),
  deletedAt: null,
});

/** Newest first, with what is still to be sent at the newest end. */
export function threadRows(messages: Message[], queued: Unsent[], scene: Scene): ThreadRow[] {
  // A message whose answer was lost is in the thread and still in the queue.
  const waiting = queued
    .filter(({ input }) => !messages.some(({ id }) => id === input.id))
    .map((unsent) => ({ unsent, message: asMessage(unsent, scene) }));
  const all = [...waiting.reverse(), ...messages.map((message) => ({ message }))];

  return all.map((row, index) => {
    const { id, senderId, sentAt } = row.message;
    const before = all[index + 1]?.message;
    const startsDay = !before || dayOf(before.sentAt) < dayOf(sentAt);
    // More may be unread on a page that hasn't been fetched yet.
    const startsUnread = id === scene.unread.at(-1)?.id && (!!before || !scene.hasOlder);
    return {
      ...row,
      isMine: senderId === scene.me.id,
      startsRun: startsDay || startsUnread || before.senderId !== senderId,
      day: startsDay ? dayHeading(sentAt, Math.max(scene.now, Date.parse(sentAt))) : undefined,
      unreadCount: startsUnread ? scene.unread.length : undefined,
    };
  });
}
