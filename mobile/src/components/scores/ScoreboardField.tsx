import { GAMES_OF, MAX_SETS, otherTeam, setsWon, winnerOf } from '@bwalo/core/rules/score';
import type { Team } from '@bwalo/core/rules/seats';
import { plural } from '@bwalo/core/rules/text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '@/constants/theme';
import type { BoundField } from '@/shared/bound';
import { Button } from '@/shared/Button';
import { Card } from '@/shared/Card';
import { FieldError, fieldStyles } from '@/shared/FieldFrame';
import { IconButton } from '@/shared/IconButton';
import { Inline, Stack } from '@/shared/Layout';
import { Note } from '@/shared/Note';
import { Text } from '@/shared/Text';
import { Touchable } from '@/shared/Touchable';
import { GamesPad } from './GamesPad';
import { BLANK_SET, isBlank, isComplete, type SetDraft } from './scoreboard';

interface Props extends BoundField<SetDraft[]> {
  teamNames: Record<Team, string>;
  /** The team on the left. Players give their own games first. */
  firstTeam?: Team;
}

/** A row for each set, filled from a pad that moves on to the next box by itself. */
export function ScoreboardField({ teamNames, firstTeam = 'A', value, onChange, error }: Props) {
  const teams = [firstTeam, otherTeam(firstTeam)];
  const [cursor, setCursor] = useState({ row: 0, team: firstTeam });
  const played = value.filter(isComplete);
  const winner = winnerOf(played);

  const change = (row: number, games: Partial<SetDraft>) =>
    onChange(value.map((set, index) => (index === row ? { ...set, ...games } : set)));

  function fill(games: number) {
    const { row, team } = cursor;
    change(row, { [GAMES_OF[team]]: games });
    if (team === firstTeam) setCursor({ row, team: otherTeam(team) });
    else if (row + 1 < value.length) setCursor({ row: row + 1, team: firstTeam });
  }
  function clear(row: number) {
    change(row, BLANK_SET);
    setCursor({ row, team: firstTeam });
  }
  function addSet() {
    const rows = [...value, BLANK_SET];
    onChange(rows);
    setCursor({ row: rows.findIndex(isBlank), team: firstTeam });
  }

  return (
    <Stack>
      <Card style={styles.board}>
        <Inline align="flex-end">
          <View style={styles.margin} />
          {teams.map((team) => (
            <Text key={team} variant="label" centred lines={2} style={styles.column}>
              {teamNames[team]}
            </Text>
          ))}
          <View style={styles.margin} />
        </Inline>
        {value.map((set, row) => (
          <Inline key={row}>
            <Text variant="caption" centred style={styles.margin}>{`Set ${row + 1}`}</Text>
            {teams.map((team) => {
              const games = set[GAMES_OF[team]];
              const isNext = cursor.row === row && cursor.team === team;
              return (
                <Touchable
                  key={team}
                  role="radio"
                  aria-checked={isNext}
                  aria-label={`Set ${row + 1}, ${teamNames[team]}: ${games ?? 'empty'}`}
                  onPress={() => setCursor({ row, team })}
                  style={[
                    fieldStyles.box,
                    styles.column,
                    styles.box,
                    isNext && fieldStyles.focused,
                  ]}
                >
                  <Text variant="title" colour={games === null ? 'muted' : 'text'}>
                    {games ?? '–'}
                  </Text>
                </Touchable>
              );
            })}
            <View style={styles.margin}>
              {!isBlank(set) && (
                <IconButton
                  icon="backspace-outline"
                  colour="muted"
                  label={`Clear set ${row + 1}`}
                  onPress={() => clear(row)}
                />
              )}
            </View>
          </Inline>
        ))}
      </Card>
      <GamesPad onPick={fill} />
      <FieldError message={error} />
      {!error && !winner && (
        <Text variant="caption" centred>
          Tap the games that each team won. A match tie-break counts as a set.
        </Text>
      )}
      {winner && (
        <Note
          icon="trophy-outline"
          title={`${teamNames[winner]} won`}
          text={`By ${plural(setsWon(played, winner), 'set')} to ${setsWon(played, otherTeam(winner))}`}
        />
      )}
      {value.length < MAX_SETS && (
        <Button small variant="text" icon="plus" label="Add a set" onPress={addSet} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  board: { gap: space.sm, paddingHorizontal: space.xs, paddingVertical: space.md },
  margin: { width: TOUCH_TARGET },
  column: { flex: 1 },
  box: { justifyContent: 'center', minHeight: 48, paddingHorizontal: 0 },
});
