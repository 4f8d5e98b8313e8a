import { randomUUID } from 'node:crypto';
import { activityRoutes } from '@bwalo/core/api/activity';
import { chatRoutes } from '@bwalo/core/api/chat';
import { matchRoutes } from '@bwalo/core/api/matches';
import { meRoutes } from '@bwalo/core/api/me';
import { playerRoutes } from '@bwalo/core/api/players';
import { thumbnailOf } from '@bwalo/core/rules/photos';
import { DAY, HOUR, later } from '@bwalo/core/rules/time';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { uploadPhoto } from '../../../../dev/server/uploadPhoto';
import { newGroup } from '../../../test/chatting';
import { server } from '../../../test/serverPerFile';

const refused = (call, status, message?) =>
  expect(call).rejects.toMatchObject({ status, message: expect.stringMatching(message ?? /./) });

const picture = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();
const statusesOf = (url) =>
  Promise.all([url, thumbnailOf(url)].map(async (each) => (await fetch(each)).status));

describe('groups', () => {
  test('any member renames and adds; the newcomer is told, and sees nothing from before', async () => {
    const { id, players, say, textsFor, listedFor } = await newGroup();
    const newcomer = await server.newPlayer({ name: 'Aisha Sidik' });
    await say(players[0], 'Before');
    await players[1].call(chatRoutes.rename, { id, name: '  Friday \u200b padel ' });
    const memberIds = [newcomer.id, newcomer.id, players[0].id];
    const { members } = await players[1].call(chatRoutes.addMembers, { id, memberIds });
    expect(members.map(({ name }) => name[0]).join('')).toBe('TACKM');
    expect(await listedFor(newcomer)).toMatchObject({ lastMessage: null, unread: 0 });
    expect((await newcomer.call(activityRoutes.list, {})).items).toMatchObject([
      { title: 'Kondwani added you to a group', detail: 'Friday padel', link: { id } },
    ]);
    await say(players[0], 'After');
    expect(await textsFor(newcomer)).toEqual(['After']);
  });

  test('only the owner removes, and whoever is out can do nothing more in the group', async () => {
    const { id, players, say, read, listedFor } = await newGroup();
    const [owner, member, removed] = players;
    await refused(member.call(chatRoutes.removeMember, { id, userId: removed.id }), 403);
    await owner.call(chatRoutes.removeMember, { id, userId: removed.id });

    expect(await listedFor(removed)).toBeUndefined();
    await refused(say(removed, 'Still here?'), 404, /aren't in this group/);
    await refused(read(removed), 404);
    const input = { id, groupId: id, name: 'Mine', memberIds: [removed.id], upTo: new Date() };
    for (const route of ['get', 'rename', 'addMembers', 'leave', 'markRead'])
      await refused(removed.call(chatRoutes[route], input), 404);
  });

  test('an owner who leaves hands on, and the last to leave takes messages and photos along', async () => {
    const { id, players, say } = await newGroup();
    const photoUrl = await uploadPhoto(server, players[0], picture);
    const message = await say(players[0], null, { photoUrl });
    await players[0].call(chatRoutes.leave, { id });
    const { ownerId, members } = await players[1].call(chatRoutes.get, { id });
    expect(members).toHaveLength(3);
    expect(ownerId).toBe(members[0].id);

    await Promise.all(players.slice(1).map((player) => player.call(chatRoutes.leave, { id })));
    await refused(players[0].call(chatRoutes.deleteMessage, message), 404);
    expect(await statusesOf(photoUrl)).toEqual([404, 404]);
  });

  test("someone who keeps leaving can't be added back more than 10 times a day", async () => {
    const { id, players } = await newGroup();
    const addBack = async () => {
      await players[1].call(chatRoutes.leave, { id });
      await players[0].call(chatRoutes.addMembers, { id, memberIds: [players[1].id] });
    };
    for (let count = 1; count < 10; count++) await addBack();
    await refused(addBack(), 429, /same player 10 times/);
  });

  test('the list pages by latest message, and a player starts 20 groups a day', async () => {
    const player = await server.newPlayer();
    const start = (name) => player.call(chatRoutes.create, { name });
    const { id: groupId } = await start('Oldest');
    for (let count = 1; count < 20; count++) await start(`Group ${count}`);
    await refused(start('One more'), 429, /20 groups a day/);
    await server.advance(DAY);
    await start('Next day');
    await server.advance(HOUR);
    await player.call(chatRoutes.send, { groupId, text: 'Up again' });

    const first = await player.call(chatRoutes.list, {});
    const second = await player.call(chatRoutes.list, { cursor: first.nextCursor });
    const names = [...first.items, ...second.items].map(({ name }) => name);
    expect(names.slice(0, 2)).toEqual(['Oldest', 'Next day']);
    expect([names.length, new Set(names).size, second.nextCursor]).toEqual([21, 21, null]);
  });
});

describe('messages', () => {
  test('text is kept as typed, and a message that is empty or too long is refused', async () => {
    const { players, say } = await newGroup();
    const [player] = players;
    const { text } = await say(player, " <b>6–4</b>\r\n'; Zikomo 🎾 ");
    expect(text).toBe("<b>6–4</b>\n'; Zikomo 🎾");
    expect((await say(player, '🎾'.repeat(2000))).text).toHaveLength(4000);
    await refused(say(player, 'a'.repeat(2001)), 400, /2,000 characters/);
    await refused(say(player, ' \n\u200b'), 400, /Type a message/);
    await refused(say(player, 'a\u0000'), 400, /can't be saved/);
  });

  test('an id sends one message however often it comes, even after deletion', async () => {
    const { players, say, textsFor } = await newGroup();
    const id = randomUUID();
    const answers = await Promise.all([1, 2, 3].map(() => say(players[0], 'Once', { id })));
    expect(new Set(answers.map(({ sentAt }) => sentAt)).size).toBe(1);
    await refused(say(players[1], 'Mine', { id }), 409);
    expect(await textsFor(players[1])).toEqual(['Once']);

    await players[0].call(chatRoutes.deleteMessage, { id });
    await say(players[0], 'Once', { id });
    expect(await textsFor(players[1])).toEqual([null]);
  });

  test("unread counts others' messages that still stand, and a read mark never goes back or ahead", async () => {
    const { id: groupId, players, say, listedFor } = await newGroup();
    const [sender, reader] = players;
    const first = await say(sender, 'One');
    await sender.call(chatRoutes.deleteMessage, await say(sender, 'Oops'));
    await say(reader, 'Mine');
    await say(sender, 'Two');
    expect(await listedFor(reader)).toMatchObject({ unread: 2, lastMessage: { text: 'Two' } });

    const unreadAfter = async (upTo) => {
      await reader.call(chatRoutes.markRead, { groupId, upTo });
      return (await listedFor(reader)).unread;
    };
    expect(await unreadAfter(first.sentAt)).toBe(1);
    expect(await unreadAfter('2999-01-01T00:00:00Z')).toBe(0);
    await say(sender, 'Three');
    expect(await unreadAfter(first.sentAt)).toBe(1);
  });

  test('only its uploader sends a photo, and deleting the message deletes the files', async () => {
    const { players, say, read } = await newGroup();
    const [sender, other] = players;
    const photoUrl = await uploadPhoto(server, sender, picture);
    await refused(say(other, null, { photoUrl }), 400, /your unused uploads/);
    const message = await say(sender, 'Court 2', { photoUrl });
    expect((await read(other)).items).toEqual([{ ...message, photoUrl }]);
    expect(await statusesOf(photoUrl)).toEqual([200, 200]);

    await refused(other.call(chatRoutes.deleteMessage, message), 403);
    await sender.call(chatRoutes.deleteMessage, message);
    expect((await read(other)).items).toMatchObject([{ text: null, photoUrl: null }]);
    expect(await statusesOf(photoUrl)).toEqual([404, 404]);
  });

  test("a match's card follows the match, and hides money and guests' numbers from outsiders", async () => {
    const { players, say } = await newGroup();
    const [organiser, outsider] = players;
    const { id } = await server.newMatch(organiser, [{ name: 'Yami', phone: server.newPhone() }]);
    await refused(say(organiser, null, { matchId: randomUUID() }), 400, /find that match/);
    expect(await say(organiser, null, { matchId: id })).toMatchObject({ matchId: id });
    await organiser.call(matchRoutes.cancel, { id });
    expect(await outsider.call(chatRoutes.matchCard, { id })).toMatchObject({
      status: 'cancelled',
      shares: [],
      players: [{ name: 'Thoko Banda' }, { name: 'Yami', guestPhone: null }],
    });
  });

  test('a player sends 2,000 messages a day', async () => {
    const { id, players, say } = await newGroup();
    await server.services.dataSource.query(
      `INSERT INTO messages (id, group_id, sender_id, text, sent_at)
       SELECT gen_random_uuid(), $1, $2, 'Hi', $3::timestamptz - n * interval '1 second'
       FROM generate_series(1, 1999) n`,
      [id, players[0].id, server.clock.now()],
    );
    await say(players[0], 'The last');
    await refused(say(players[0], 'One more'), 429, /2,000 messages a day/);
  });
});

describe('catching up from the last sentAt', () => {
  test('loses nothing while the clock stands still or goes back, and tells of deletions', async () => {
    const { players, say, read } = await newGroup();
    const [sender, reader] = players;
    const stopped = server.clock.now();
    const clock = vi.spyOn(server.clock, 'now').mockReturnValue(stopped);
    onTestFinished(() => clock.mockRestore());
    const old = await say(sender, 'Old');
    const { sentAt: after } = await say(sender, 'Seen');
    await say(sender, 'Same instant');
    clock.mockReturnValue(later(stopped, -HOUR));
    await sender.call(chatRoutes.deleteMessage, old);
    await say(sender, 'Slow clock');

    const first = await read(reader, { after, limit: 2 });
    const second = await read(reader, { after, cursor: first.nextCursor });
    expect([...first.items, ...second.items]).toMatchObject([
      { text: 'Same instant' },
      { id: old.id, text: null, deletedAt: expect.any(String) },
      { text: 'Slow clock', sentAt: second.head.changedAt },
    ]);
  });

  test('gets each message once while four players send at the same time', async () => {
    const { players, say, read, textsFor } = await newGroup();
    const seen = [await say(players[0], 'Start')];
    let isSending = true;
    const sends = Array.from({ length: 60 }, (_, n) => say(players[n % 4], `Message ${n}`));
    const done = Promise.all(sends).finally(() => (isSending = false));
    const catchUp = async () =>
      seen.push(...(await read(players[1], { after: seen.at(-1).sentAt, limit: 100 })).items);
    while (isSending) await catchUp();
    await done.then(catchUp);
    expect(seen).toHaveLength(61);
    expect(seen.map(({ text }) => text)).toEqual(await textsFor(players[2]));
  });
});

test('a block stops messages and invitations both ways, until it is lifted', async () => {
  const { players, say, read, textsFor, listedFor } = await newGroup();
  const [blocker, blocked, bystander] = players;
  const { edition } = (await read(blocked)).head;
  await blocker.call(playerRoutes.block, { id: blocked.id });
  await say(blocker, 'From the blocker');
  await say(blocked, 'From the blocked');

  expect(await textsFor(blocker)).toEqual(['From the blocker']);
  expect(await textsFor(blocked)).toEqual(['From the blocked']);
  expect(await textsFor(bystander)).toHaveLength(2);
  expect(await listedFor(blocker)).toMatchObject({
    unread: 0,
    lastMessage: { senderId: blocker.id },
  });
  expect((await read(blocked)).head.edition).not.toBe(edition);
  await refused(blocker.call(chatRoutes.create, { name: 'Us', memberIds: [blocked.id] }), 403);
  await refused(blocked.call(chatRoutes.create, { name: 'Us', memberIds: [blocker.id] }), 403);

  await blocker.call(playerRoutes.unblock, { id: blocked.id });
  expect(await textsFor(blocker)).toHaveLength(2);
});

test('deleting an account takes its messages and memberships, and has phones drop their copies', async () => {
  const { id, players, say, textsFor } = await newGroup();
  const [owner, hadLeft, staying] = players;
  for (const player of [owner, hadLeft, staying]) await say(player, player.name);
  await hadLeft.call(chatRoutes.leave, { id });
  const before = await staying.call(chatRoutes.get, { id });
  await Promise.all([owner, hadLeft].map((player) => player.call(meRoutes.remove, {})));

  const after = await staying.call(chatRoutes.get, { id });
  expect(await textsFor(staying)).toEqual([staying.name]);
  expect(after.members).toHaveLength(2);
  expect(after.ownerId).toBe(after.members[0].id);
  expect(after.head.edition).not.toBe(before.head.edition);
});
