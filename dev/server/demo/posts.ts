import { postRoutes } from '@bwalo/core/api/posts';
import { HOUR, later } from '@bwalo/core/rules/time';
import { uploadPhoto } from '../uploadPhoto';
import { drawScene, type Scene } from './pictures/scenes';
import type { DemoWorld } from './world';

interface DemoPost {
  hoursAgo: number;
  by: keyof DemoWorld['people'];
  as?: keyof DemoWorld['clubIds'];
  text: string;
  scenes?: Scene[];
}

const POSTS: DemoPost[] = [
  {
    hoursAgo: 0.6,
    by: 'chisomo',
    text: 'Down 2–5 in the third, and we took it 7–5 as the sun went. Zikomo, partner!',
    scenes: ['sunset'],
  },
  {
    hoursAgo: 3,
    by: 'grace',
    as: 'area43',
    text: 'The new floodlights are on, and this is what our next champions take home.',
    scenes: ['floodlit', 'trophy'],
  },
  {
    hoursAgo: 9,
    by: 'kondwani',
    text: 'Who has a trick for the ball off the back glass? I keep swinging too early.',
  },
  {
    hoursAgo: 20,
    by: 'blessings',
    text: 'New to Capital Courts and free most evenings. I bring the balls.',
  },
  {
    hoursAgo: 30,
    by: 'pemphero',
    text: 'Blantyre players: who is up for a trip to Lilongwe next month?',
  },
  {
    hoursAgo: 52,
    by: 'thoko',
    text: 'A weekend in Salima: sunrise on the lake, two sets before breakfast and a first outing for the new racket.',
    scenes: ['lake', 'morning', 'kit'],
  },
  {
    hoursAgo: 75,
    by: 'dalitso',
    as: 'capital',
    text: 'Both courts have fresh sand and new nets. Early mornings are the quietest time to book.',
  },
  {
    hoursAgo: 120,
    by: 'dalitso',
    text: 'Five things that I tell every new player:\n\n1. Lob more than feels polite.\n2. Move up and back with your partner.\n3. Let the glass do the work.\n4. Aim at feet, not at lines.\n5. Call every ball, even the obvious ones.\n\nPower comes last.',
  },
  {
    hoursAgo: 190,
    by: 'grace',
    as: 'area43',
    text: "Beginners' hour is back on Saturday mornings. We lend the rackets, so bring a friend who has never played.",
  },
  {
    hoursAgo: 260,
    by: 'grace',
    text: 'Twenty years of tennis, and I still forget that the walls are on my side.',
  },
  { hoursAgo: 380, by: 'thoko', text: 'Three sets in that heat. Same time next week?' },
  {
    hoursAgo: 700,
    by: 'thoko',
    text: 'My first bandeja that stayed in the court. There were witnesses.',
  },
  { hoursAgo: 1500, by: 'thoko', text: 'Moni nonse! Looking for a regular four around Area 43.' },
];

export async function addPosts({ server, people, clubIds }: DemoWorld): Promise<void> {
  for (const { hoursAgo, by, as, text, scenes = [] } of POSTS) {
    const photoUrls = await Promise.all(
      scenes.map(async (scene) => uploadPhoto(server, people[by], await drawScene(scene))),
    );
    await server.clock.visit(later(server.clock.now(), -hoursAgo * HOUR), () =>
      people[by].call(postRoutes.create, { text, photoUrls, clubId: as && clubIds[as] }),
    );
  }
}
