import { randomUUID } from 'node:crypto';
import { chatRoutes } from '@bwalo/core/api/chat';
import { TOPICS } from '@bwalo/core/api/live';
import { playerRoutes } from '@bwalo/core/api/players';
import { expect, test } from 'vitest';
import { listenAs, newGroup } from '../../../test/chatting';
import { server } from '../../../test/serverPerFile';
import { startServerProcess } from '../../../test/serverProcess';
import { User } from '../players/entities';

const { dataSource, config } = server.services;
const soon = (read) => expect.poll(read, { timeout: 30_000 });

test('a socket needs a token, and joining and sending need membership', async () => {
  const { id: groupId, players, say } = await newGroup();
  await expect(listenAs({ tokens: { accessToken: 'made-up' } })).rejects.toThrow('unauthorized');
  const member = await listenAs(players[1]);
  const stranger = await listenAs(await server.newPlayer());
  const notAMember = { error: { code: 'not_found' } };
  expect(await stranger.socket.emitWithAck('group:join', { groupId })).toMatchObject(notAMember);
  expect(await stranger.socket.emitWithAck('message:send', { groupId, text: 'Hi' })).toMatchObject(
    notAMember,
  );

  const first = await say(players[0], 'Members only');
  const deleted = await players[0].call(chatRoutes.deleteMessage, first);
  await soon(() => member.heard('message:new')).toEqual([[first, expect.any(String)]]);
  await soon(() => member.heard('message:deleted')).toEqual([[deleted, first.sentAt]]);
  const { data: head } = await member.socket.emitWithAck('group:join', { groupId });
  expect(head.changedAt).toBe(deleted.deletedAt);
  expect(stranger.texts()).toEqual([]);
});

test('a burst keeps its order, and a message sent by socket and by REST arrives once', async () => {
  const { id: groupId, players, say, textsFor } = await newGroup();
  const [sender, reader] = await Promise.all(players.slice(0, 2).map((one) => listenAs(one)));
  const texts = Array.from({ length: 45 }, (_, n) => `Message ${n}`);
  const answers = await Promise.all(
    texts.map((text) =>
      sender.socket.emitWithAck('message:send', { id: randomUUID(), groupId, text }),
    ),
  );
  const { data: first } = answers[0];
  expect(await say(players[0], first.text, { id: first.id })).toEqual(first);
  await say(players[0], 'End');

  expect(await textsFor(players[1])).toEqual([...texts, 'End']);
  await soon(() => reader.texts().sort()).toEqual([...texts, 'End'].sort());
});

test('a removed, blocked or suspended member is cut off at once, on a socket that stays open', async () => {
  const { id: groupId, players, say } = await newGroup();
  const [owner, removed, blocked, suspended] = players;
  const [own, ...cutOff] = await Promise.all(players.map((player) => listenAs(player)));
  for (const { socket } of cutOff) await socket.emitWithAck('group:join', { groupId });
  await owner.call(chatRoutes.removeMember, { id: groupId, userId: removed.id });
  await owner.call(playerRoutes.block, { id: blocked.id });
  await dataSource.manager.update(User, suspended.id, { suspendedAt: new Date() });

  await say(owner, 'Not for them');
  await soon(own.texts).toEqual(['Not for them']);
  const replies = await Promise.all(
    cutOff.map(({ socket }) => socket.emitWithAck('message:send', { groupId, text: 'Reply' })),
  );
  expect(replies.map(({ error }) => error?.code)).toEqual(['not_found', undefined, 'suspended']);
  expect(cutOff.flatMap(({ texts }) => texts())).not.toContain('Not for them');
  await say(owner, 'End');
  await soon(own.texts).toEqual(['Not for them', 'End']);
});

test('a malformed event is refused through its ack, or dropped if it has none', async () => {
  const { id: groupId, players } = await newGroup();
  const { socket, texts } = await listenAs(players[0]);
  const payloads = [undefined, null, 7, 'text', [], Buffer.from('x'), { groupId: { a: 1 } }];
  for (const event of ['group:join', 'group:read', 'message:send']) {
    expect(await socket.emitWithAck(event)).toMatchObject({ error: { code: 'bad_input' } });
    for (const payload of payloads) {
      socket.emit(event, payload, 'not a function').emit('watch', payload);
      expect((await socket.emitWithAck(event, payload)).error.code).toBe('bad_input');
    }
  }
  socket.emit('error', 'from a client').emit('unheard-of');
  socket.emit('message:send', { groupId, text: 'Still served' });
  await soon(texts).toEqual(['Still served']);
});

test('a message sent through one server process reaches a member connected to another', async () => {
  const other = await startServerProcess(config.databaseUrl);
  const { id: groupId, players, say } = await newGroup();
  const here = await listenAs(players[0]);
  const there = await listenAs(players[1], other.url);
  const removed = await listenAs(players[2], other.url);
  await players[0].call(chatRoutes.removeMember, { id: groupId, userId: players[2].id });

  await there.socket.emitWithAck('message:send', { groupId, text: 'From there' });
  await soon(here.texts).toEqual(['From there']);
  // Too large for a NOTIFY, so it crosses through the adapter's table.
  const long = '🎾'.repeat(2000);
  await say(players[0], long);
  await soon(there.texts).toEqual(['From there', long]);
  await removed.socket.emitWithAck('group:join', { groupId });
  expect(removed.texts()).toEqual([]);
});

test('when PostgreSQL drops the live connections, both processes survive and delivery resumes', async () => {
  const other = await startServerProcess(config.databaseUrl);
  const { id: groupId, players } = await newGroup();
  const apps = [await listenAs(players[0]), await listenAs(players[1], other.url)];
  const fullRefreshes = ({ heard }) =>
    heard('changed').filter(([topics]) => topics.length === TOPICS.length).length;

  // More often than the pool has connections, which would run out if each drop leaked one.
  for (const drops of [1, 2, 3, 4]) {
    const dropped = await dataSource.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = 'bwalo live'`,
    );
    expect(dropped.length).toBeGreaterThanOrEqual(2);
    await soon(() => apps.map(fullRefreshes)).toEqual([drops, drops]);

    for (const { socket } of apps)
      await socket.emitWithAck('message:send', { groupId, text: 'Hi' });
    await soon(() => apps.map(({ texts }) => texts().length)).toEqual([drops * 2, drops * 2]);
  }
});
