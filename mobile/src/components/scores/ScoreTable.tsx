import {
  formatSets,
  GAMES_OF,
  otherTeam,
  type SetScore,
  tookSet,
  winnerOf,
} from '@bwalo/core/rules/score';
import type { Team } from '@bwalo/core/rules/seats';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '@/constants/theme';
import { Icon } from '@/shared/Icon';
import { Inline } from '@/shared/Layout';
import { Text } from '@/shared/Text';

interface Props {
  sets: SetScore[];
  teamNames: Record<Team, string>;
  firstTeam?: Team;
}

/** A line for each team and a column for each set, as on a court's scoreboard. */
export function ScoreTable({ sets, teamNames, firstTeam = 'A' }: Props) {
  const winner = winnerOf(sets) ?? firstTeam;
  const spoken = `${teamNames[winner]} beat ${teamNames[otherTeam(winner)]} ${formatSets(sets, winner)}`;
  return (
    <View accessible role="img" aria-label={spoken}>
      {[firstTeam, otherTeam(firstTeam)].map((team) => (
        <Inline key={team} gap="none" style={[styles.line, team === winner && styles.winner]}>
          <Inline gap="xs" grow>
            <Text variant={team === winner ? 'strong' : 'body'} lines={2}>
              {teamNames[team]}
            </Text>
            {team === winner && <Icon name="trophy" size={16} />}
          </Inline>
          {sets.map((set, index) => (
            <Text
              key={index}
              variant={tookSet(set, team) ? 'heading' : 'lead'}
              colour={tookSet(set, team) ? 'deep' : 'muted'}
              centred
              style={styles.games}
            >
              {set[GAMES_OF[team]]}
            </Text>
          ))}
        </Inline>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 44, paddingLeft: space.md, paddingRight: space.xs },
  winner: { borderRadius: radius.control, backgroundColor: colours.mist },
  games: { minWidth: 28, flexShrink: 0 },
});
