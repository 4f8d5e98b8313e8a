import { chatRoutes } from '@bwalo/core/api/chat';
import { drawScene } from '../../dev/server/demo/pictures/scenes';
import { attachPhoto, bubbles, newGroup, pickPlayer, say } from '../support/chat';
import { button, expect, field, text } from '../support/fixtures';
import { capture, tour } from '../support/tour';

tour('chatting', async ({ demo, openApp }) => {
  const page = await openApp(demo.people.thoko);
  await button(page, /^Chats, \d+ unread/).click();
  await capture(page, 'chats');
  await button(page, /^Area 43 members/).click();
  await expect(text(page, 'The new floodlights are on!')).toBeVisible();
  await capture(page, 'chat-photo');
  await button(page, 'Back').click();
  await button(page, /^After-work padel/).click();
  await expect(text(page, "You're in")).toBeVisible();
  await capture(page, 'chat');
  await text(page, 'Sent mine. Zikomo!').click();
  await capture(page, 'chat-message-menu');
  await button(page, 'Dismiss').click();
  await button(page, 'Attach').click();
  await capture(page, 'chat-attach');
  await button(page, 'Share a match').click();
  await capture(page, 'chat-match-chooser');
  await button(page, 'Dismiss').click();
  await text(page, "You're in").click();
  await button(page, 'Share').click();
  await capture(page, 'share-match');
  await button(page, 'Dismiss').click();
  await button(page, 'Back').click();

  await button(page, 'Group info').click();
  await capture(page, 'group-info');
  await button(page, 'Rename group').click();
  await capture(page, 'group-rename');
  await button(page, 'Dismiss').click();
  await button(page, 'Back').click();

  await attachPhoto(page, await drawScene('morning'));
  await field(page, 'Message').fill(
    'Court 2 has its new net, so no more balls through the middle.',
  );
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await capture(page, 'chat-composing');
  await button(page, 'Remove photo 1').click();
  await page.context().setOffline(true);
  await expect(text(page, /You're offline/)).toBeVisible();
  await say(page, 'On my wya');
  await text(page, 'On my wya').click();
  await button(page, 'Edit').click();
  await expect(field(page, 'Message')).toHaveValue('On my wya');
  await capture(page, 'chat-editing');
  await say(page, 'On my way');
  await expect(text(page, /^On my/)).toHaveText(['On my way']);
  await capture(page, 'chat-offline');

  const json = { code: 'limit_reached', message: 'You can send 2,000 messages a day.' };
  await page.route('**/messages', (route) => route.fulfill({ status: 429, json }), { times: 1 });
  await page.context().setOffline(false);
  await expect(text(page, json.message)).toBeVisible();
  await capture(page, 'chat-refused');
  await text(page, 'On my way').click();
  await button(page, 'Try again').click();
  await expect(bubbles(page).first()).toHaveText(/^On my way\d\d:\d\d/);
});

tour('a first group, and long names', async ({ server, openApp }) => {
  const [thoko] = await server.newFour();
  const long = await server.newPlayer({ name: 'Tiyamikenawo Chimwemwe Kaunda-Nyirongo Jr' });
  const page = await openApp(thoko, 'chats');
  await expect(text(page, 'No chats yet')).toBeVisible();
  await capture(page, 'chats-empty');
  await button(page, 'New group').click();
  await field(page, 'Group name').fill('Sunday social');
  await button(page, 'Add players').click();
  for (const name of ['Kondwani', 'Chisomo', 'Tiyamikenawo']) await pickPlayer(page, name);
  await field(page, 'Search players').fill('mph');
  await expect(text(page, 'Mphatso Kalua')).toBeVisible();
  await capture(page, 'group-add-players');
  await button(page, 'Add 3 players').click();
  await capture(page, 'group-new');
  await button(page, 'Create group').click();
  await expect(text(page, 'Say hello')).toBeVisible();
  await capture(page, 'chat-empty');

  const { id } = await newGroup(long, [thoko], 'Lilongwe Early Morning Padel Association');
  const match = await server.newMatch(long, [], { isOpen: true, costMwk: 5_000_000 });
  const link =
    'https://example.com/a-very-long-address-that-has-no-spaces/0123456789012345678901234567890';
  await long.call(chatRoutes.send, { groupId: id, matchId: match.id, text: 'Three more needed' });
  await thoko.call(
    chatRoutes.deleteMessage,
    await thoko.call(chatRoutes.send, { groupId: id, text: 'No' }),
  );
  await long.call(chatRoutes.send, { groupId: id, text: link });
  await button(page, 'Back').click();
  await capture(page, 'chats-long');
  await button(page, /^Lilongwe Early/).click();
  await expect(bubbles(page)).toHaveCount(3);
  await capture(page, 'chat-long');
  await button(page, 'Group info').click();
  await capture(page, 'group-info-long');
  await long.call(chatRoutes.removeMember, { id, userId: thoko.id });
  await expect(button(page, 'Go to chats')).toBeVisible();
  await capture(page, 'chat-removed');
});
