import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  changeTimeOf,
  EMPTY_THREAD,
  isBehind,
  messagesToShow,
  summaryNow,
  trimmed,
  withMessage,
  withMissed,
  withNewest,
  withOlder,
} from './thread';

const timeAt = (tick) => new Date(Date.UTC(2027, 0, 7) + tick).toISOString();

/** A group as the server keeps it, with the event that each change sends. */
function createGroup() {
  const messages = [];
  let tick = 0;
  const head = () => ({ changedAt: timeAt(tick), edition: 0 });
  const page = (items, nextCursor = null) => ({ items, nextCursor, head: head() });
  return {
    messages,
    head,
    send(senderId = 'other') {
      messages.unshift({ id: `m${++tick}`, senderId, sentAt: timeAt(tick), deletedAt: null });
      return [messages[0], timeAt(tick - 1)];
    },
    remove(index) {
      messages[index] = { ...messages[index], deletedAt: timeAt(++tick) };
      return [messages[index], timeAt(tick - 1)];
    },
    before(cursor = '9') {
      const older = messages.filter(({ sentAt }) => sentAt < cursor);
      return page(older.slice(0, 3), older.length > 3 ? older[2].sentAt : null);
    },
    after: ({ changedAt }) => page(messages.filter((one) => changeTimeOf(one) > changedAt)),
    listed: (readAt) => ({
      head: head(),
      readAt,
      lastMessage: messages[0] ?? null,
      activeAt: messages[0]?.sentAt ?? timeAt(0),
      unread: messages.filter(
        (one) => one.senderId !== 'me' && !one.deletedAt && one.sentAt > readAt,
      ).length,
    }),
  };
}

const steps = (...kinds) =>
  fc.array(fc.tuple(fc.constantFrom(...kinds), fc.nat(7)), { maxLength: 60, size: 'max' });

test('whatever is lost, repeated or late, one catch-up gives every message once and in order', () => {
  const kinds = ['send', 'send', 'delete', 'hear', 'hear', 'ack', 'ask', 'answer', 'older', 'trim'];
  const check = fc.property(steps(...kinds), (history) => {
    const group = createGroup();
    const events = Array.from({ length: 5 }, () => group.send());
    let thread = withNewest(EMPTY_THREAD, group.before());
    // A page is read at one moment and reaches the phone at a later one.
    let answer;
    for (const [kind, n] of history) {
      if (kind === 'send') events.unshift(group.send());
      if (kind === 'delete' && group.messages[n]?.deletedAt === null)
        events.unshift(group.remove(n));
      if (kind === 'hear' && events[n]) thread = withMessage(thread, ...events[n]);
      if (kind === 'ack' && events[n]) thread = withMessage(thread, events[n][0]);
      if (kind === 'answer' && answer) [thread, answer] = [answer[0](thread, answer[1]), undefined];
      if (answer) continue;
      if (kind === 'ask')
        answer = n ? [withMissed, group.after(thread.head)] : [withNewest, group.before()];
      if (kind === 'older' && thread.olderCursor)
        answer = [withOlder, group.before(thread.olderCursor)];
      if (kind === 'trim') thread = trimmed(thread, n);
    }

    if (isBehind(thread, group.head())) thread = withMissed(thread, group.after(thread.head));
    expect(messagesToShow(thread)).toEqual(group.messages.slice(0, messagesToShow(thread).length));
    while (thread.olderCursor) thread = withOlder(thread, group.before(thread.olderCursor));
    expect(messagesToShow(thread)).toEqual(group.messages);
  });
  fc.assert(check, { numRuns: 1000 });
});

test('an unbroken run of events leaves nothing to fetch, and a gap or a new edition does', () => {
  const group = createGroup();
  const thread = withMessage(withNewest(EMPTY_THREAD, group.before()), ...group.send());
  expect(isBehind(thread, group.head())).toBe(false);
  expect(isBehind(thread, { ...group.head(), edition: 1 })).toBe(true);
  group.send();
  expect(isBehind(withMessage(thread, ...group.send()), group.head())).toBe(true);
});

test('a listed group, with the events since, reads as it would if it were fetched again', () => {
  const check = fc.property(steps('send', 'send', 'delete', 'read', 'refetch'), (history) => {
    const group = createGroup();
    let thread = { ...EMPTY_THREAD, readAt: timeAt(0) };
    let listed = group.listed(thread.readAt);
    for (const [kind, n] of history) {
      if (kind === 'send') thread = withMessage(thread, ...group.send(n < 2 ? 'me' : 'other'));
      if (kind === 'delete' && group.messages[n]?.deletedAt === null)
        thread = withMessage(thread, ...group.remove(n));
      if (kind === 'read') thread = { ...thread, readAt: group.messages[0]?.sentAt ?? timeAt(0) };
      if (kind === 'refetch') listed = group.listed(thread.readAt);
      expect(summaryNow(listed, thread, 'me')).toEqual({
        ...group.listed(thread.readAt),
        head: listed.head,
      });
    }
  });
  fc.assert(check, { numRuns: 300 });
});
