import type { Match, MatchSummary } from '@bwalo/core/api/matches';
import { formatKwacha, totalMwk } from '@bwalo/core/rules/kwacha';
import { spotsLeft } from '@bwalo/core/rules/openSeats';
import { isUnpaid } from '@bwalo/core/rules/shares';
import { plural } from '@bwalo/core/rules/text';
import { EmptySeats, SeatOffer } from '@/components/find/OpenSeats';
import { ShareRow } from '@/components/money/ShareRow';
import { useMe } from '@/hooks/api/me';
import { Card, RowCard } from '@/shared/Card';
import { Stack } from '@/shared/Layout';
import { SegmentBar } from '@/shared/SegmentBar';
import { Text } from '@/shared/Text';
import { moneyOf } from './matchMoney';

function headline(match: MatchSummary, myId: string): string {
  const { toCollectMwk, toRefundMwk } = moneyOf(match);
  if (match.organiserId === myId) {
    if (toCollectMwk > 0) return `${formatKwacha(toCollectMwk)} to collect`;
    if (toRefundMwk > 0) return `${formatKwacha(toRefundMwk)} to refund`;
    if (spotsLeft(match) > 0) return `Waiting for ${plural(spotsLeft(match), 'player')}`;
  } else {
    const unpaid = match.shares.filter(isUnpaid);
    const owing = totalMwk(unpaid.filter(({ payerId }) => payerId === myId));
    const owed = totalMwk(unpaid.filter(({ payeeId }) => payeeId === myId));
    if (owing > 0) return `You owe ${formatKwacha(owing)}`;
    if (owed > 0) return `You get ${formatKwacha(owed)} back`;
    if (unpaid.length > 0) return "You're settled";
  }
  return 'All settled';
}

export function MoneySummary({ match }: { match: MatchSummary }) {
  const me = useMe();
  return (
    <Card>
      <Stack gap="none">
        <Text variant="title" aria-live="polite">
          {headline(match, me.id)}
        </Text>
        <Text variant="caption">{`Court cost ${formatKwacha(match.costMwk)} · ${formatKwacha(match.eachMwk)} each`}</Text>
      </Stack>
      {match.status !== 'cancelled' && (
        <SegmentBar
          total={match.players.length + spotsLeft(match)}
          filled={moneyOf(match).settledCount}
        />
      )}
    </Card>
  );
}

export function MatchShares({ match }: { match: Match }) {
  const shares = match.shares
    .filter(({ settledBy }) => settledBy !== 'void')
    .sort((a, b) => Number(a.debtor) - Number(b.debtor));
  return (
    <>
      <SeatOffer match={match} />
      <EmptySeats match={match} />
      {shares.length > 0 && (
        <>
          <MoneySummary match={match} />
          <RowCard>
            {shares.map((share) => (
              <ShareRow key={share.id} share={share} />
            ))}
          </RowCard>
        </>
      )}
    </>
  );
}
