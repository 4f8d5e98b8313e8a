import { firstName } from '@bwalo/core/rules/text';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useMatchHabits } from '@/hooks/api/matches';
import { useMe } from '@/hooks/api/me';
import { Avatar } from '@/shared/Avatar';
import type { BoundField } from '@/shared/bound';
import { Card } from '@/shared/Card';
import { Section } from '@/shared/Section';
import { Text } from '@/shared/Text';
import { Touchable } from '@/shared/Touchable';
import { type Lineup, lineupOf } from './matchDraft';
import { SeatSheet } from './SeatSheet';

export function LineupField({ value, onChange, error }: BoundField<Lineup>) {
  const me = useMe();
  const [openSeat, setOpenSeat] = useState<number>();
  const last = useMatchHabits({}).data?.matches.find(({ players }) => players.length > 1);
  const sameAsLast = last && {
    label: 'Same as last time',
    onPress: () =>
      onChange(lineupOf(last, me.id).map((pick) => pick && { ...pick, seat: undefined })),
  };

  return (
    <Section title="Players" error={error} link={value.some(Boolean) ? undefined : sameAsLast}>
      <Card style={styles.card}>
        <View style={styles.seat}>
          <Avatar name={me.name} size={48} />
          <Text variant="label">You</Text>
        </View>
        {value.map((pick, index) => {
          const role = index === 0 ? 'Partner' : 'Opponent';
          return (
            <Fragment key={index}>
              {index === 1 && (
                <Text variant="label" colour="muted" style={styles.versus}>
                  vs
                </Text>
              )}
              <Touchable
                aria-label={pick ? `${role}: ${pick.name}` : `Add ${role.toLowerCase()}`}
                onPress={() => setOpenSeat(index)}
                style={styles.seat}
              >
                <Avatar name={pick?.name ?? null} size={48} />
                <Text variant="label" colour={pick ? 'text' : 'primary'} lines={1}>
                  {pick ? firstName(pick.name) : role}
                </Text>
                {pick && !pick.userId && <Text variant="caption">Guest</Text>}
              </Touchable>
            </Fragment>
          );
        })}
      </Card>
      {openSeat !== undefined && (
        <SeatSheet
          lineup={value}
          index={openSeat}
          onChange={onChange}
          onClose={() => setOpenSeat(undefined)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: space.xs },
  seat: { flex: 1, alignItems: 'center', gap: space.xs },
  versus: { marginTop: space.lg },
});
