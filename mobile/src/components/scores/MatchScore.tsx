import type { MatchSummary } from '@bwalo/core/api/matches';
import { isSeated } from '@bwalo/core/rules/openSeats';
import { obstacleTo } from '@bwalo/core/rules/scoring';
import { formatNearDay, timeOf, toMs } from '@bwalo/core/rules/time';
import { useNavigation } from '@react-navigation/native';
import { QueuedWriteCard } from '@/components/queue/QueuedWriteCard';
import { useMe } from '@/hooks/api/me';
import { useUnsentScoring } from '@/hooks/api/scores';
import { useNow } from '@/hooks/useNow';
import { RowCard } from '@/shared/Card';
import { IconDisc } from '@/shared/Icon';
import { Row } from '@/shared/Row';
import { useIsOnline } from '@/store';
import { ScoreCard } from './ScoreCard';
import { hasScore } from './scoreStatus';
import { scoringOf } from './teams';

function EnterScoreRow({ match }: { match: MatchSummary }) {
  const me = useMe();
  const navigation = useNavigation();
  // The server may know that the match has started before this clock next ticks.
  const now = Math.max(useNow(), match.status === 'played' ? toMs(match.start) : 0);
  if (match.status === 'cancelled' || !isSeated(match, me.id)) return null;
  const reason =
    toMs(match.start) > now
      ? `Opens ${formatNearDay(match.start, now)} at ${timeOf(match.start)}`
      : obstacleTo('enter', scoringOf(match), me.id, now)?.[1];
  return (
    <RowCard>
      <Row
        title="Enter score"
        titleColour={reason ? 'muted' : 'primary'}
        detail={reason ?? 'Every confirmed match moves your level'}
        leading={<IconDisc name="scoreboard-outline" tone={reason ? 'neutral' : 'brand'} />}
        chevron={!reason}
        onPress={reason ? undefined : () => navigation.navigate('EnterScore', { match })}
      />
    </RowCard>
  );
}

/** A match's score with what the viewer can do about it, and anything of theirs that is unsent. */
export function MatchScore({ match }: { match: MatchSummary }) {
  const isOnline = useIsOnline();
  // One that is on its way already shows as a busy button.
  const unsent = useUnsentScoring(match.id).filter(({ wasSent }) => !(wasSent && isOnline));
  return (
    <>
      {hasScore(match) ? (
        <ScoreCard match={match} isAnswered={unsent.some(({ refusal }) => !refusal)} />
      ) : (
        unsent.length === 0 && <EnterScoreRow match={match} />
      )}
      {unsent.map((write) => (
        <QueuedWriteCard key={write.idempotencyKey} write={write} />
      ))}
    </>
  );
}
