import type { MatchSummary } from '@bwalo/core/api/matches';
import { overlapOf } from '@bwalo/core/rules/freeTime';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { formatRating } from '@bwalo/core/rules/level';
import { isInRange, obstacleToJoining } from '@bwalo/core/rules/openSeats';
import { later, MINUTE } from '@bwalo/core/rules/time';
import { whenOf } from '@/components/matches/matchMoney';
import { useJoinMatch } from '@/hooks/api/find';
import { useMatches } from '@/hooks/api/matches';
import { useMe } from '@/hooks/api/me';
import type { ButtonProps } from '@/shared/Button';
import { useConfirm } from '@/shared/Confirm';

const spanOf = ({ start, durationMin }: MatchSummary) => ({
  from: start,
  to: later(start, durationMin * MINUTE),
});

/** The server's sentence in short, for beside the range itself. */
export const levelGap = (match: MatchSummary, rating: number) =>
  isInRange(rating, match)
    ? undefined
    : `${rating < match.levelMin ? 'Above' : 'Below'} your level, ${formatRating(rating)}`;

/** The Join button. Leaving undoes a join, so it asks first only if the player is busy then. */
export function useJoin(match: MatchSummary, onJoined?: () => void): ButtonProps {
  const me = useMe();
  const confirm = useConfirm();
  const upcoming = useMatches({ when: 'upcoming' }).data;
  const { run, busy, disabledReason } = useJoinMatch();

  async function join() {
    const clash = upcoming?.find(
      (other) =>
        other.id !== match.id &&
        other.status === 'scheduled' &&
        overlapOf(spanOf(other), spanOf(match)),
    );
    const isSure =
      !clash ||
      (await confirm({
        title: 'You have a match then',
        message: `You play at ${clash.club.name} on ${whenOf(clash)}.`,
        action: 'Join anyway',
      }));
    const share = match.eachMwk > 0 ? `. Your share is ${formatKwacha(match.eachMwk)}.` : '';
    if (isSure && (await run({ id: match.id }, { done: `You're in${share}` }))) onJoined?.();
  }

  return {
    label: 'Join',
    onPress: join,
    busy,
    disabledReason:
      levelGap(match, me.rating) ?? obstacleToJoining(match, me)?.[1] ?? disabledReason,
  };
}
