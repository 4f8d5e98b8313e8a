import type { Court } from '@bwalo/core/api/bookings';
import { inMs, type Span } from '@bwalo/core/rules/slots';
import { timeOf } from '@bwalo/core/rules/time';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { Card } from '@/shared/Card';
import { Text } from '@/shared/Text';
import { BlockSheet } from './BlockSheet';
import { EntryCell, FreeCell } from './DiaryCells';
import { type DiaryDay, entriesOn, freeSlotsOn, rowEdges, runFrom } from './diaryDay';
import { EntrySheet } from './EntrySheet';

const ROW_HEIGHT = 52;
const HEADER_HEIGHT = 36;
const COLUMNS_IN_SIGHT = 3;

/** A column for each court, down the day. */
export function DiaryGrid(day: DiaryDay) {
  const now = useNow();
  const [blocking, setBlocking] = useState<{ court: Court; slot: Span<number> }>();
  const [opened, setOpened] = useState<{ court: Court; id: string }>();
  const openEntry = day.entries.find(({ id }) => id === opened?.id);
  const isWide = day.courts.length > COLUMNS_IN_SIGHT;
  const edges = rowEdges(day);
  const placeOf = ({ start, end }: Span<number>) => ({
    top: HEADER_HEIGHT + edges.indexOf(start) * ROW_HEIGHT,
    height: (edges.indexOf(end) - edges.indexOf(start)) * ROW_HEIGHT - space.xs,
  });

  const columnOf = (court: Court) => (
    <View key={court.id} style={[styles.column, isWide && styles.roomy]}>
      <View style={styles.header}>
        <Text variant="label" centred lines={2} maxFontSizeMultiplier={1}>
          {court.name}
        </Text>
      </View>
      {entriesOn(court, day).map((entry) => (
        <EntryCell
          key={entry.id}
          {...{ court, entry }}
          place={placeOf(inMs(entry))}
          onPress={() => setOpened({ court, id: entry.id })}
        />
      ))}
      {freeSlotsOn(court, day).map((slot) => (
        <FreeCell
          key={slot.start}
          {...{ court, slot }}
          place={placeOf(slot)}
          isOver={slot.end <= now}
          onPress={() => setBlocking({ court, slot })}
        />
      ))}
    </View>
  );

  return (
    <>
      <Text variant="caption">
        Tap a free slot to block it, or a booking to see or cancel it.
        {isWide && ` Swipe sideways for all ${day.courts.length} courts.`}
      </Text>
      <Card style={styles.card}>
        <View aria-hidden style={styles.times}>
          {edges.map((edge, index) => (
            <Text
              key={edge}
              variant="caption"
              maxFontSizeMultiplier={1}
              style={index < edges.length - 1 && styles.time}
            >
              {timeOf(edge)}
            </Text>
          ))}
        </View>
        <ScrollView horizontal contentContainerStyle={styles.columns}>
          {day.courts.map(columnOf)}
        </ScrollView>
      </Card>
      {blocking && (
        <BlockSheet
          {...blocking}
          ends={runFrom(blocking.slot, freeSlotsOn(blocking.court, day)).map(({ end }) => end)}
          onClose={() => setBlocking(undefined)}
        />
      )}
      {opened && openEntry && (
        <EntrySheet court={opened.court} entry={openEntry} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 6,
    padding: space.sm,
    paddingTop: space.xs,
    marginTop: -space.sm,
  },
  times: { paddingTop: HEADER_HEIGHT - 10, alignItems: 'flex-end' },
  time: { height: ROW_HEIGHT },
  columns: { flexGrow: 1, gap: space.xs },
  column: { flexGrow: 1, width: 72 },
  roomy: { width: 84 },
  header: { height: HEADER_HEIGHT, justifyContent: 'center' },
});
