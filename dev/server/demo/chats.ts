import { chatRoutes } from '@bwalo/core/api/chat';
import { matchRoutes } from '@bwalo/core/api/matches';
import type { Request } from '@bwalo/core/api/route';
import { later, MINUTE } from '@bwalo/core/rules/time';
import type { Account } from '../client';
import { uploadPhoto } from '../uploadPhoto';
import { drawScene } from './pictures/scenes';
import type { DemoWorld } from './world';

type Content = Omit<Request<typeof chatRoutes.send>, 'groupId'>;
type Line = [when: Date, by: Account, content: string | Content];

/** Everyone has read as far as their own last message. The first member owns the group. */
async function converse(
  { server, at }: DemoWorld,
  name: string,
  members: Account[],
  lines: Line[],
) {
  const [owner] = members as [Account];
  const { id: groupId } = await server.clock.visit(at(-60, '19:00'), () =>
    owner.call(chatRoutes.create, { name, memberIds: members.map(({ id }) => id) }),
  );
  for (const [when, by, content] of lines) {
    const said = typeof content === 'string' ? { text: content } : content;
    const { sentAt } = await server.clock.visit(when, () =>
      by.call(chatRoutes.send, { groupId, ...said }),
    );
    await by.call(chatRoutes.markRead, { groupId, upTo: sentAt });
  }
}

export async function addChats(world: DemoWorld): Promise<void> {
  const { server, people, at } = world;
  const { thoko, kondwani, chisomo, mphatso, grace, aisha, tiyamike, pemphero, tamanda } = people;
  const now = server.clock.now();
  const ago = (minutes: number) => later(now, -minutes * MINUTE);
  const { items: upcoming } = await thoko.call(matchRoutes.list, {});
  const matchId = upcoming.find(({ organiserId }) => organiserId === thoko.id)?.id;
  const photoUrl = await uploadPhoto(server, grace, await drawScene('floodlit'));

  await converse(
    world,
    'After-work padel',
    [thoko, kondwani, chisomo, mphatso, grace],
    [
      [at(-2, '19:12'), mphatso, 'Did anyone pick up a blue towel?'],
      [at(-2, '19:20'), thoko, 'Grace has it at the desk.'],
      [ago(44), thoko, { matchId }],
      [ago(43), thoko, 'Booked and paid!'],
      [ago(38), kondwani, 'Sent mine. Zikomo!'],
      [ago(12), chisomo, 'Mine bounced. Topping up my wallet tonight.'],
    ],
  );
  await converse(
    world,
    'Area 43 members',
    [grace, thoko, kondwani, chisomo, aisha, tiyamike],
    [
      [at(-2, '08:05'), grace, 'The electricians are in today, so expect some ladders.'],
      [at(-1, '18:32'), grace, { photoUrl, text: 'The new floodlights are on!' }],
      [at(-1, '18:35'), aisha, 'No more losing lobs in the dark.'],
      [at(-1, '18:41'), thoko, 'There goes my last excuse.'],
    ],
  );
  await converse(
    world,
    "Women's padel Malawi",
    [aisha, thoko, grace, chisomo, pemphero, tamanda],
    [
      [at(-4, '12:02'), pemphero, 'Lilongwe against Blantyre next month. Who is in?'],
      [at(-4, '12:10'), grace, 'Area 43 can host.'],
      [at(-4, '12:26'), thoko, 'Count me in'],
    ],
  );
}
