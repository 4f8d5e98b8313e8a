import { chatRoutes } from '@bwalo/core/api/chat';
import { matchRoutes } from '@bwalo/core/api/matches';
import { drawScene } from '../../dev/server/demo/pictures/scenes';
import { attachPhoto, bubbles, newGroup, pickPlayer, say } from '../support/chat';
import { button, expect, field, sheet, test, text } from '../support/fixtures';
import { cutOff } from '../support/network';

/** Exactly these messages, oldest first, each ending with the time at which the server took it. */
const expectThread = (page, texts) =>
  expect(bubbles(page)).toHaveText(
    texts.map((words) => new RegExp(`${words}\\d\\d:\\d\\d`)).reverse(),
    { timeout: 30_000 },
  );

test('two players chat while one goes offline and returns: every message once, in order', async ({
  server,
  openApp,
}) => {
  const [thoko, kondwani] = await server.newFour();
  const { id } = await newGroup(thoko, [kondwani]);
  const steady = await openApp(thoko, `chat/${id}`);
  const patchy = await openApp(kondwani, `chat/${id}`);
  await say(steady, 'Oops');
  await expectThread(patchy, ['Oops']);

  await patchy.context().setOffline(true);
  await expect(text(patchy, /You're offline/)).toBeVisible();
  for (const words of ['Queued one', 'Queued two']) await say(patchy, words);
  await expect(text(patchy, 'Will send when online')).toHaveCount(2);
  for (const words of ['Missed one', 'Missed two']) await say(steady, words);
  await text(steady, 'Oops').click();
  await button(steady, 'Delete for everyone').click();
  await button(steady, 'Delete').click();
  const meanwhile = ['Message deleted', 'Missed one', 'Missed two'];
  await expectThread(steady, meanwhile);
  await expect(text(patchy, 'Missed one')).toHaveCount(0);

  // The first queued message reaches the server, but its answer is lost.
  let sends = 0;
  await patchy.route('**/messages', (route) =>
    ++sends === 1 ? route.fetch().then(() => route.abort()) : route.continue(),
  );
  await patchy.context().setOffline(false);
  await say(patchy, 'Back again');
  const all = [...meanwhile, 'Queued one', 'Queued two', 'Back again'];
  await Promise.all([expectThread(steady, all), expectThread(patchy, all)]);
  expect(sends).toBeGreaterThan(0);

  await field(patchy, 'Message').fill('Half a thought');
  await button(patchy, 'Back').click();
  await button(patchy, /^Chats/).click();
  await expect(text(patchy, 'Draft: Half a thought')).toBeVisible();
  await cutOff(patchy);
  await patchy.goto(`/app/chat/${id}`);
  await expectThread(patchy, all);
  await expect(field(patchy, 'Message')).toHaveValue('Half a thought');
});

test('when the socket goes deaf, a message falls back to REST once, and what was missed is fetched', async ({
  server,
  openApp,
}) => {
  const [thoko, kondwani] = await server.newFour();
  const { id: groupId } = await newGroup(thoko, [kondwani]);
  const page = await openApp(thoko);
  const emitted = [];
  let isDeaf = false;
  await page.routeWebSocket(/socket\.io/, (app) => {
    const line = app.connectToServer();
    line.onMessage((frame) => isDeaf || app.send(frame));
    app.onMessage((frame) => emitted.push(frame) && line.send(frame));
  });
  await page.goto(`/app/chat/${groupId}`);
  await expect.poll(() => emitted.join()).toContain('group:join');
  await say(page, 'Hello');
  await expectThread(page, ['Hello']);

  isDeaf = true;
  await kondwani.call(chatRoutes.send, { groupId, text: 'Unheard' });
  await say(page, 'Unanswered');
  await expectThread(page, ['Hello', 'Unheard', 'Unanswered']);
  expect(emitted.filter((frame) => frame.includes('message:send'))).toHaveLength(2);
  expect((await kondwani.call(chatRoutes.messages, { groupId })).items).toHaveLength(3);
});

test('a new group, its unread count and its messages arrive live, and a removed member is cut off', async ({
  server,
  openApp,
}) => {
  const [thoko, kondwani] = await server.newFour();
  const member = await openApp(kondwani);
  const owner = await openApp(thoko, 'chats');
  await button(owner, 'New group').click();
  await field(owner, 'Group name').fill('Thursday padel');
  await button(owner, 'Add players').click();
  await pickPlayer(owner, 'Kondwani');
  await button(owner, 'Add 1 player').click();
  await button(owner, 'Create group').click();
  await say(owner, 'Who is in');
  await button(member, 'Chats, 1 unread').click();
  await button(member, /^Thursday padel, 1 unread, Thoko: Who is in/).click();
  await expect(text(member, '1 unread message')).toBeVisible();
  await expect(text(member, 'Thoko and you')).toBeVisible();

  const requests = [];
  for (const page of [owner, member]) page.on('request', (sent) => requests.push(sent.url()));
  await say(member, 'Me');
  await expectThread(owner, ['Who is in', 'Me']);
  await say(owner, 'Good');
  await expectThread(member, ['Who is in', 'Me', 'Good']);
  expect(
    requests.filter((url) => url.includes('/groups')),
    'the socket carries it all',
  ).toEqual([]);

  await button(owner, 'Group info').click();
  await button(owner, 'Rename group').click();
  await field(owner, 'Group name').fill('Friday padel');
  await button(owner, 'Save name').click();
  await expect(text(member, 'Friday padel')).toBeVisible();
  await button(owner, 'Remove Kondwani Mhango').click();
  await button(owner, 'Remove').click();
  await button(member, 'Go to chats').click();
  await expect(text(member, 'No chats yet')).toBeVisible();

  await button(owner, 'Leave group').click();
  await button(owner, 'Leave').click();
  await expect(text(owner, 'No chats yet')).toBeVisible();
});

test('a shared match stays live in the chat, and a photo sent offline follows', async ({
  server,
  openApp,
}) => {
  const [thoko, kondwani, chisomo] = await server.newFour();
  const { id } = await newGroup(thoko, [kondwani]);
  const match = await server.newMatch(thoko, [], { isOpen: true });
  const reader = await openApp(kondwani, `chat/${id}`);
  const sender = await openApp(thoko, 'chats');
  await expect(text(sender, 'Thursday padel')).toBeVisible();
  await button(sender, 'Back').click();
  await button(sender, /3 spots left/).click();
  await button(sender, 'Share').click();
  await button(sheet(sender), 'Thursday padel').click();
  await expect(bubbles(reader)).toContainText(['3 spots left']);
  await chisomo.call(matchRoutes.join, match);
  await expect(bubbles(reader)).toContainText(['2 spots left']);

  await sender.goto(`/app/chat/${id}`);
  await expect(bubbles(sender)).toHaveCount(1);
  await sender.context().setOffline(true);
  await attachPhoto(sender, await drawScene('morning'));
  await expect(button(sender, 'Remove photo 1')).toBeVisible();
  await say(sender, 'Our court');
  await expect(text(sender, 'Will send when online')).toBeVisible();
  await sender.context().setOffline(false);
  const photo = bubbles(reader).filter({ hasText: 'Our court' }).locator('img');
  await expect(photo).toHaveAttribute('src', /\/media\/.*small/);
});

test('earlier messages load on scrolling back, and blocking clears their sender from the phone', async ({
  server,
  openApp,
}) => {
  const [thoko, kondwani] = await server.newFour();
  const { id: groupId } = await newGroup(thoko, [kondwani]);
  await thoko.call(chatRoutes.send, { groupId, text: 'The first' });
  for (let n = 1; n <= 40; n++)
    await kondwani.call(chatRoutes.send, { groupId, text: `Spam ${n}` });
  const page = await openApp(thoko, `chat/${groupId}`);
  await text(page, 'Spam 40').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(text(page, 'The first')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });

  await button(page, 'Go to the latest message').click();
  await expect(text(page, 'Spam 40')).toBeInViewport();
  await text(page, 'Spam 40').click();
  await button(page, 'Block Kondwani').click();
  await button(page, 'Block').click();
  await expectThread(page, ['The first']);
});
