import type { MatchSummary, Score } from '@bwalo/core/api/matches';
import { formatTimeLeft, timeLeftToConfirm } from '@bwalo/core/rules/scoring';
import type { PillProps } from '@/shared/Pill';

export type ScoredMatch = MatchSummary & { score: Score };
export const hasScore = (match: MatchSummary): match is ScoredMatch => !!match.score;

export function stageOf({ status, score }: ScoredMatch, now: number) {
  if (status === 'confirmed' || status === 'disputed') return status;
  return timeLeftToConfirm(score, now) > 0 ? 'waiting' : 'expired';
}

const PILLS = {
  confirmed: { label: 'Confirmed', tone: 'good', icon: 'check' },
  disputed: { label: 'Disputed', tone: 'bad', icon: 'alert-circle-outline' },
  expired: { label: 'Unconfirmed', tone: 'neutral', icon: 'timer-off-outline' },
} satisfies Record<string, PillProps>;

export function scorePill(match: ScoredMatch, now: number): PillProps {
  const stage = stageOf(match, now);
  if (stage !== 'waiting') return PILLS[stage];
  const label = formatTimeLeft(timeLeftToConfirm(match.score, now));
  return { label, tone: 'waiting', icon: 'clock-outline' };
}
