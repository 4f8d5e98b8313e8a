import { activityRoutes } from '@bwalo/core/api/activity';
import { matchRoutes } from '@bwalo/core/api/matches';
import { scoreRoutes } from '@bwalo/core/api/scores';
import type { SetScore } from '@bwalo/core/rules/score';
import type { Account } from '../client';
import { CAST } from './cast';
import { lineup } from './matches';
import type { DemoWorld } from './world';

type Name = keyof typeof CAST;
/** The organiser, who enters the score, and partner, then the opponent who confirms it and theirs. */
type Played = [daysAgo: number, a1: Name, a2: Name, b1: Name, b2: Name, score: string];

const SEASON: Played[] = [
  [98, 'thoko', 'kondwani', 'chisomo', 'mphatso', '6-4 7-5'],
  [95, 'dalitso', 'aisha', 'limbani', 'pemphero', '6-3 6-4'],
  [91, 'chisomo', 'blessings', 'thoko', 'kondwani', '6-2 6-4'],
  [86, 'rohan', 'limbani', 'wongani', 'tamanda', '7-6 4-6 10-6'],
  [84, 'grace', 'thoko', 'mphatso', 'takondwa', '6-3 6-2'],
  [77, 'thoko', 'takondwa', 'blessings', 'tiyamike', '6-4 3-6 10-7'],
  [73, 'pemphero', 'tamanda', 'aisha', 'rohan', '6-4 6-4'],
  [70, 'grace', 'mphatso', 'thoko', 'chisomo', '7-5 6-3'],
  [66, 'wongani', 'dalitso', 'limbani', 'rohan', '6-3 2-6 7-6'],
  [63, 'blessings', 'takondwa', 'thoko', 'tiyamike', '6-5'],
  [56, 'thoko', 'kondwani', 'grace', 'yankho', '4-6 6-2 10-8'],
  [52, 'aisha', 'wongani', 'pemphero', 'tamanda', '7-5 7-6'],
  [49, 'mphatso', 'takondwa', 'thoko', 'tiyamike', '3-6 4-6'],
  [45, 'dalitso', 'tamanda', 'limbani', 'wongani', '6-2 6-3'],
  [42, 'yankho', 'thoko', 'grace', 'blessings', '6-4 6-4'],
  [38, 'pemphero', 'rohan', 'dalitso', 'aisha', '4-6 5-7'],
  [35, 'grace', 'tiyamike', 'thoko', 'kondwani', '7-5 6-4'],
  [31, 'limbani', 'pemphero', 'dalitso', 'wongani', '6-7 6-4 12-10'],
  [28, 'chisomo', 'thoko', 'blessings', 'takondwa', '6-1 6-3'],
  [24, 'tamanda', 'aisha', 'rohan', 'yankho', '6-2 6-2'],
  [20, 'kondwani', 'thoko', 'chisomo', 'mphatso', '6-3 7-5'],
  [16, 'chisomo', 'grace', 'thoko', 'kondwani', '6-4 2-6 8-10'],
];

const WAITING_FOR_THOKO: Played = [1, 'mphatso', 'blessings', 'thoko', 'kondwani', '4-6 6-3 7-10'];

/** "6-4 3-6" as the API takes it. */
export const setsOf = (score: string): SetScore[] =>
  score.split(' ').map((set) => {
    const [a = 0, b = 0] = set.split('-').map(Number);
    return { a, b };
  });

/** Gives what a confirmation or a rejection of the score takes. */
export async function enterScore(by: Account, id: string, score: string) {
  const match = await by.call(scoreRoutes.enter, { id, sets: setsOf(score) });
  return { id, scoreId: match.score?.id ?? '' };
}

export async function addResults({ server, people, clubIds, at }: DemoWorld): Promise<void> {
  const play = ([daysAgo, a1, a2, b1, b2, score]: Played, isConfirmed: boolean) =>
    server.clock.visit(at(-daysAgo, '19:10'), async () => {
      const { id } = await people[a1].call(matchRoutes.create, {
        clubId: clubIds[CAST[a1].club],
        start: at(-daysAgo, '17:30').toISOString(),
        durationMin: 90,
        costMwk: 0,
        players: lineup([people[a2], people[b1], people[b2]]),
      });
      const answer = await enterScore(people[a1], id, score);
      if (isConfirmed) await people[b1].call(scoreRoutes.confirm, answer);
    });

  for (const played of SEASON) await play(played, true);
  const upTo = at(-15, '00:00').toISOString();
  await Promise.all(
    Object.values(people).map(({ call }) => call(activityRoutes.markRead, { upTo })),
  );
  await play(WAITING_FOR_THOKO, false);
}
