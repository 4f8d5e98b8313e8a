import { type Availability, OTHERS_IN_A_FOUR, type Overlap } from '@bwalo/core/api/find';
import { formatHours, overlapOf } from '@bwalo/core/rules/freeTime';
import { firstName } from '@bwalo/core/rules/text';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { shadows, space } from '@/constants/theme';
import { useOverlaps } from '@/hooks/api/find';
import { useRefreshOnReturn } from '@/hooks/useRefreshOnReturn';
import { Button } from '@/shared/Button';
import { Card } from '@/shared/Card';
import { EmptyState } from '@/shared/EmptyState';
import { Stack } from '@/shared/Layout';
import { PagedList } from '@/shared/PagedList';
import { Section } from '@/shared/Section';
import { Text } from '@/shared/Text';
import { toast } from '@/shared/toast';
import { OverlapRow } from './OverlapRow';
import { StartMatchSheet } from './StartMatchSheet';

interface Props {
  mine: Availability;
  onRefresh: () => Promise<void>;
  /** Shown above the list. */
  children: ReactNode;
}

/** Who is free during one of the player's windows. Up to three can be ticked for a match. */
export function FreePlayers({ mine, onRefresh, children }: Props) {
  const list = useOverlaps({ id: mine.id });
  useRefreshOnReturn(list.refresh);
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const [isStarting, setStarting] = useState(false);
  const ticked = tickedIds.flatMap((id) => list.data?.find((one) => one.id === id) ?? []);
  const together = overlapOf(mine, ...ticked);

  function toggle(overlap: Overlap) {
    const others = ticked.map(({ id }) => id).filter((id) => id !== overlap.id);
    if (ticked.includes(overlap)) return setTickedIds(others);
    if (ticked.length === OTHERS_IN_A_FOUR) return toast.info('That is four already, with you.');
    if (!overlapOf(overlap, ...ticked)) {
      return toast.info(`${firstName(overlap.player.name)} isn't free when the others are.`);
    }
    setTickedIds([...others, overlap.id]);
  }

  return (
    <>
      <PagedList
        layout="rows"
        {...{ list, onRefresh }}
        keyOf={({ id }) => id}
        renderItem={(overlap) => (
          <OverlapRow
            {...{ overlap, mine }}
            isTicked={ticked.includes(overlap)}
            onToggle={() => toggle(overlap)}
          />
        )}
        header={
          <>
            {children}
            {!!list.data?.length && (
              <Stack gap="none">
                <Section title="Free at the same time" />
                <Text variant="caption">Tick up to three to start a match.</Text>
              </Stack>
            )}
          </>
        }
        empty={
          <EmptyState
            icon="clock-outline"
            title="Nobody else yet"
            text="Players who post a time that overlaps yours will show here. A longer time finds more."
          />
        }
      />
      {ticked.length > 0 && (
        <Card style={styles.bar}>
          <Stack gap="none" grow aria-live="polite">
            <Text variant="strong">{`${ticked.length + 1} of 4 players`}</Text>
            {together && <Text variant="caption">{`Free ${formatHours(together)}`}</Text>}
          </Stack>
          <Button small label="Start a match" onPress={() => setStarting(true)} />
        </Card>
      )}
      {isStarting && (
        <StartMatchSheet
          title="Start a match"
          players={ticked.map(({ player }) => player)}
          during={together}
          onClose={() => setStarting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: space.sm,
    marginTop: 0,
    paddingVertical: space.sm,
    paddingRight: space.sm,
    boxShadow: shadows.raised,
  },
});
