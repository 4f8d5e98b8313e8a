import type { MatchSummary } from '@bwalo/core/api/matches';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { spotsLeft } from '@bwalo/core/rules/openSeats';
import { isUnpaid } from '@bwalo/core/rules/shares';
import { plural } from '@bwalo/core/rules/text';
import { memo } from 'react';
import { ShareStatusPill } from '@/components/money/ShareStatusPill';
import { ScoreLine } from '@/components/scores/ScoreLine';
import { hasScore } from '@/components/scores/scoreStatus';
import { useMe } from '@/hooks/api/me';
import { useOpenLink } from '@/navigation/useOpenLink';
import { Card } from '@/shared/Card';
import { Inline, Stack } from '@/shared/Layout';
import { Pill } from '@/shared/Pill';
import { SegmentBar } from '@/shared/SegmentBar';
import { Text } from '@/shared/Text';
import { Touchable } from '@/shared/Touchable';
import { MatchHeadline } from './MatchHeadline';
import { moneyOf } from './matchMoney';

function MoneyLine({ match }: { match: MatchSummary }) {
  const me = useMe();
  const { settledCount, toRefundMwk } = moneyOf(match);
  if (match.organiserId === me.id) {
    if (toRefundMwk > 0)
      return (
        <Pill tone="waiting" icon="cash-refund" label={`Refund ${formatKwacha(toRefundMwk)}`} />
      );
    if (match.status === 'cancelled' || match.costMwk === 0) return null;
    return (
      <>
        <Stack grow>
          <SegmentBar total={match.players.length} filled={settledCount} />
        </Stack>
        <Text variant="caption">{`${settledCount} of ${match.players.length} settled`}</Text>
      </>
    );
  }
  const mine = match.shares.filter(
    (share) => [share.payerId, share.payeeId].includes(me.id) && share.settledBy !== 'void',
  );
  const share = mine.find(isUnpaid) ?? mine.at(-1);
  if (!share) return null;
  return (
    <>
      <Text variant="caption">{`${share.kind === 'refund' ? 'Refund of ' : ''}${formatKwacha(share.amountMwk)}`}</Text>
      <ShareStatusPill share={share} />
    </>
  );
}

export const MatchCard = memo(function MatchCard({ match }: { match: MatchSummary }) {
  const open = useOpenLink();
  const spots = spotsLeft(match);
  const hasMoreToSay = !match.score || match.costMwk > 0;
  return (
    <Touchable onPress={() => open({ type: 'match', id: match.id })}>
      <Card>
        <MatchHeadline match={match} />
        {hasScore(match) && <ScoreLine match={match} />}
        {hasMoreToSay && (
          <Inline wrap>
            {match.status === 'cancelled' && (
              <Pill tone="neutral" icon="cancel" label="Cancelled" />
            )}
            {match.status === 'played' && <Pill icon="scoreboard-outline" label="No score" />}
            {spots > 0 && <Pill label={`${plural(spots, 'spot')} left`} />}
            {match.costMwk === 0 && <Pill label={match.tournamentId ? 'Tournament' : 'Free'} />}
            <Inline justify="flex-end" style={{ flexGrow: 1, minWidth: 150 }}>
              <MoneyLine match={match} />
            </Inline>
          </Inline>
        )}
      </Card>
    </Touchable>
  );
});
