import type { Tournament, TournamentGroup } from '@bwalo/core/api/tournamentShapes';
import type { TieBreak } from '@bwalo/core/rules/standings';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '@/constants/theme';
import { Card } from '@/shared/Card';
import { Inline, Stack } from '@/shared/Layout';
import { Text } from '@/shared/Text';
import { nameOfTeam } from '../reading';

const TIE_BREAKS: Record<TieBreak, string> = {
  their_match: 'Tie: their match',
  sets: 'Tie: set difference',
  games: 'Tie: game difference',
  lot: 'Tie: drawn by lot',
};

const signed = (count: number) => (count > 0 ? `+${count}` : String(count).replace('-', '−'));

const COLUMNS = [
  { field: 'played', label: 'P', spoken: 'Played', width: 22, format: String },
  { field: 'wins', label: 'W', spoken: 'Won', width: 24, format: String },
  { field: 'setDifference', label: 'Sets', spoken: 'Sets', width: 38, format: signed },
  { field: 'gameDifference', label: 'Games', spoken: 'Games', width: 50, format: signed },
] as const;

interface Props {
  tournament: Tournament;
  group: TournamentGroup;
  myTeamId: string | undefined;
}

export function GroupTable({ tournament, group: { name, table }, myTeamId }: Props) {
  const { advancePerGroup } = tournament;
  const remarks = [
    advancePerGroup === 1 && 'The winner goes on to the knockout.',
    advancePerGroup > 1 && `The top ${advancePerGroup} go on to the knockout.`,
    table.some(({ tieBreak }) => tieBreak === 'sets' || tieBreak === 'games') &&
      'A tie counts only the matches between the level teams.',
  ].filter(Boolean);
  return (
    <Card role="group" aria-label={`Group ${name}`} style={styles.card}>
      <Inline gap="none" style={styles.head}>
        <Stack grow>
          <Text variant="strong">{`Group ${name}`}</Text>
        </Stack>
        {COLUMNS.map(({ label, width }) => (
          <Text key={label} variant="caption" aria-hidden {...cell(width)}>
            {label}
          </Text>
        ))}
      </Inline>
      {table.map((row, index) => {
        const variant = row.teamId === myTeamId ? 'strong' : 'body';
        const goesOn = index < advancePerGroup;
        const team = nameOfTeam(tournament, row.teamId);
        const tie = row.tieBreak ? TIE_BREAKS[row.tieBreak] : '';
        const figures = COLUMNS.map(({ spoken, field }) => `${spoken} ${row[field]}`).join(', ');
        return (
          <Inline
            key={row.teamId}
            gap="none"
            accessible
            role="group"
            aria-label={`${index + 1}. ${team}. ${figures}. ${tie}`}
            style={styles.row}
          >
            <View style={[styles.place, goesOn && styles.goesOn]}>
              <Text variant="label" colour={goesOn ? 'onDark' : 'muted'} maxFontSizeMultiplier={1}>
                {index + 1}
              </Text>
            </View>
            <Stack gap="none" grow>
              <Text variant={variant} lines={2}>
                {team}
              </Text>
              {!!tie && <Text variant="caption">{tie}</Text>}
            </Stack>
            {COLUMNS.map(({ field, width, format }) => (
              <Text key={field} variant={variant} {...cell(width)}>
                {format(row[field])}
              </Text>
            ))}
          </Inline>
        );
      })}
      {remarks.length > 0 && (
        <Text variant="caption" style={styles.remarks}>
          {remarks.join(' ')}
        </Text>
      )}
    </Card>
  );
}

const cell = (width: number) => ({ maxFontSizeMultiplier: 1.1, style: [styles.cell, { width }] });

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs },
  head: { paddingVertical: space.md },
  row: { paddingVertical: 10, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colours.line },
  cell: { flexShrink: 0, textAlign: 'right' },
  place: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: space.sm,
    borderRadius: radius.round,
  },
  goesOn: { backgroundColor: colours.primary },
  remarks: { paddingBottom: space.sm },
});
