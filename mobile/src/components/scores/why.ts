import { formatRating, MAX_LEVEL, MIN_LEVEL } from '@bwalo/core/rules/level';
import {
  chanceOfWinning,
  formatChange,
  type RatingChange,
  SETTLING_K,
  SETTLING_MATCHES,
} from '@bwalo/core/rules/rating';

export type NamedChange = RatingChange & { name: string; isMine: boolean };

export const whose = ({ name, isMine }: NamedChange) => (isMine ? 'Your' : `${name}'s`);

const percentChance = ({ teamStrength, opponentStrength }: RatingChange) =>
  Math.round(chanceOfWinning(teamStrength, opponentStrength) * 100);

const strengths = ({ teamStrength, opponentStrength }: RatingChange) =>
  [teamStrength, opponentStrength].map(formatRating);

export const summariseOdds = (change: NamedChange): string =>
  `${whose(change)} team averaged ${strengths(change).join(' against ')}, so its chance of winning was ${percentChance(change)}%.`;

/** The rating's formula as four steps, in plain words and with this match's numbers. */
export function stepsOfWorking(change: NamedChange) {
  const { before, after, hasWon, k } = change;
  const chance = percentChance(change);
  const stake = formatRating(k);
  const limit = [MIN_LEVEL, MAX_LEVEL].includes(after)
    ? ` Levels stop at ${formatRating(after)}.`
    : '';
  return [
    {
      title: 'Team strengths',
      value: strengths(change).join(' v '),
      detail: "Each team's average level before the match. Guests don't count.",
    },
    {
      title: 'Chance of winning',
      value: `${chance}%`,
      detail: 'From the gap between the teams. A surprise moves levels most.',
    },
    {
      title: 'At stake (K)',
      value: stake,
      detail:
        k === SETTLING_K
          ? `More in the first ${SETTLING_MATCHES} matches, so a level soon finds its place.`
          : `Less after ${SETTLING_MATCHES} matches, so one bad day matters little.`,
    },
    {
      title: hasWon ? 'For the win' : 'For the loss',
      value: formatChange(after - before),
      detail: hasWon
        ? `${stake} × the ${100 - chance}% chance of losing.${limit}`
        : `${stake} × the ${chance}% chance of winning.${limit}`,
    },
  ];
}
