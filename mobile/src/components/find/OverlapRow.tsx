import type { Overlap } from '@bwalo/core/api/find';
import { formatHours, formatLength, minutesIn, type Span } from '@bwalo/core/rules/freeTime';
import { formatRating, levelRangeAround } from '@bwalo/core/rules/level';
import { isInRange } from '@bwalo/core/rules/openSeats';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space, TOUCH_TARGET } from '@/constants/theme';
import { useMe } from '@/hooks/api/me';
import { useOpenLink } from '@/navigation/useOpenLink';
import { Avatar } from '@/shared/Avatar';
import { Icon } from '@/shared/Icon';
import { Inline, Stack } from '@/shared/Layout';
import { Pill } from '@/shared/Pill';
import { Text } from '@/shared/Text';
import { Touchable } from '@/shared/Touchable';

interface Props {
  overlap: Overlap;
  mine: Span;
  isTicked: boolean;
  onToggle: () => void;
}

/** A free player, over a bar of the viewer's window with the part that they share filled in. */
export function OverlapRow({ overlap, mine, isTicked, onToggle }: Props) {
  const { id, name, rating } = overlap.player;
  const open = useOpenLink();
  const isNear = isInRange(rating, levelRangeAround(useMe().rating));
  const shared = `${formatHours(overlap)} · ${formatLength(overlap)}`;
  return (
    <Inline gap="md">
      <Touchable aria-label={`${name}'s profile`} onPress={() => open({ type: 'player', id })}>
        <Avatar name={name} size={TOUCH_TARGET} />
      </Touchable>
      <Touchable
        role="checkbox"
        aria-checked={isTicked}
        aria-label={`${name}, level ${formatRating(rating)}, ${shared}`}
        onPress={onToggle}
        style={styles.choice}
      >
        <Stack gap="xs" grow>
          <Inline justify="space-between">
            <Text variant="strong" lines={2}>
              {name}
            </Text>
            <Pill tone={isNear ? 'good' : 'neutral'} label={formatRating(rating)} />
          </Inline>
          <Text variant="caption">{shared}</Text>
          <View style={styles.window}>
            <View style={{ flexGrow: minutesIn({ from: mine.from, to: overlap.from }) }} />
            <View style={[styles.shared, { flexGrow: minutesIn(overlap) }]} />
            <View style={{ flexGrow: minutesIn({ from: overlap.to, to: mine.to }) }} />
          </View>
        </Stack>
        <Icon
          name={isTicked ? 'check-circle' : 'checkbox-blank-circle-outline'}
          size={26}
          colour={isTicked ? 'primary' : 'outline'}
        />
      </Touchable>
    </Inline>
  );
}

const styles = StyleSheet.create({
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  window: {
    flexDirection: 'row',
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colours.line,
  },
  shared: { borderRadius: radius.round, backgroundColor: colours.court },
});
