import type { Player } from '@bwalo/core/api/players';
import { firstName } from '@bwalo/core/rules/text';
import { StyleSheet } from 'react-native';
import { colours, radius, space, TOUCH_TARGET } from '@/constants/theme';
import { Avatar } from '@/shared/Avatar';
import { ChipRow } from '@/shared/Chip';
import { Icon } from '@/shared/Icon';
import { Inline } from '@/shared/Layout';
import { Text } from '@/shared/Text';
import { Touchable } from '@/shared/Touchable';

interface Props {
  players: Player[];
  onChange: (players: Player[]) => void;
  /** Keeps them to one line, which leaves room for a list under them. */
  scrolls?: boolean;
}

/** A chip for each player, which a tap takes away. */
export function PickedPlayers({ players, onChange, scrolls }: Props) {
  if (players.length === 0) return null;
  const chips = players.map(({ id, name }) => (
    <Touchable
      key={id}
      aria-label={`Remove ${name}`}
      onPress={() => onChange(players.filter((other) => other.id !== id))}
      style={styles.chip}
    >
      <Avatar name={name} size={36} ringed />
      <Text variant="strong" colour="deep" lines={1}>
        {firstName(name)}
      </Text>
      <Icon name="close" size={16} colour="deep" />
    </Touchable>
  ));
  return scrolls ? <ChipRow>{chips}</ChipRow> : <Inline wrap>{chips}</Inline>;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingLeft: space.xs,
    paddingRight: space.sm,
    borderRadius: radius.round,
    backgroundColor: colours.mist,
  },
});
