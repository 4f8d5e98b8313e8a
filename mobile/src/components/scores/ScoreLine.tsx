import { formatSets, winnerOf } from '@bwalo/core/rules/score';
import { StyleSheet } from 'react-native';
import { useMe } from '@/hooks/api/me';
import { useNow } from '@/hooks/useNow';
import { Inline } from '@/shared/Layout';
import { Pill, type PillProps } from '@/shared/Pill';
import { Text } from '@/shared/Text';
import { type ScoredMatch, scorePill, stageOf } from './scoreStatus';
import { playerIn } from './teams';

const WON: PillProps = { label: 'Won', tone: 'good', icon: 'trophy-outline' };
const LOST: PillProps = { label: 'Lost', tone: 'neutral', icon: 'close' };
const WAITING: PillProps = { label: 'To confirm', tone: 'waiting', icon: 'clock-outline' };

/** The score on a match's card, from the viewer's side. */
export function ScoreLine({ match }: { match: ScoredMatch }) {
  const now = useNow();
  const team = playerIn(match, useMe().id)?.team;
  const outcome = team && (team === winnerOf(match.score.sets) ? WON : LOST);
  const stage = stageOf(match, now);
  const status = stage === 'waiting' ? WAITING : scorePill(match, now);
  return (
    <Inline wrap>
      <Text variant="heading" style={styles.sets}>
        {formatSets(match.score.sets, team)}
      </Text>
      {!!match.tournamentId && <Pill label="Tournament" />}
      <Pill {...((stage === 'confirmed' && outcome) || status)} />
    </Inline>
  );
}

const styles = StyleSheet.create({ sets: { flexGrow: 1 } });
