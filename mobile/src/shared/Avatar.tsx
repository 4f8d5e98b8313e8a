import { initials } from '@bwalo/core/rules/text';
import { StyleSheet, View } from 'react-native';
import { avatarColours, colours, radius } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { Icon } from './Icon';
import { Text } from './Text';

export function coloursFor(name: string) {
  const hash = [...name].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 9973, 0);
  return avatarColours[hash % avatarColours.length] ?? avatarColours[0];
}

interface Props {
  /** Null draws an empty seat. */
  name: string | null;
  size?: number;
  ringed?: boolean;
}

export function Avatar({ name, size = 40, ringed }: Props) {
  const frame = [styles.avatar, { width: size, height: size }];
  if (name === null) {
    return (
      <View aria-hidden style={[frame, styles.empty]}>
        <Icon name="plus" size={size / 2} />
      </View>
    );
  }
  const { ink, fill } = coloursFor(name);
  const lettering = { color: ink, fontSize: Math.round(size * 0.34), lineHeight: size * 0.5 };
  return (
    <View aria-hidden style={[frame, { backgroundColor: fill }, ringed && styles.ringed]}>
      <Text variant="strong" allowFontScaling={false} style={lettering}>
        {initials(name)}
      </Text>
    </View>
  );
}

/** For a crowded row, where a narrow phone needs the room for words and amounts. */
export function AvatarIfRoom({ name }: { name: string }) {
  return useIsNarrow() ? null : <Avatar name={name} />;
}

export function AvatarStack({ names, size = 32 }: { names: (string | null)[]; size?: number }) {
  return (
    <View style={styles.stack}>
      {names.map((name, index) => (
        <View key={index} style={index > 0 && styles.overlap}>
          <Avatar name={name} size={size} ringed />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  ringed: { borderWidth: 2, borderColor: colours.card },
  empty: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colours.primary,
    backgroundColor: colours.card,
  },
  stack: { flexDirection: 'row' },
  overlap: { marginLeft: -6 },
});
