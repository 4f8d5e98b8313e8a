import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
  wrap?: boolean;
}

/** Children one under another. */
export function Stack({ gap = 'md', align, justify, grow, wrap, style, ...rest }: Props) {
  const layout = {
    gap: gap === 'none' ? 0 : space[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, grow && styles.grow, wrap && styles.wrap, style]} {...rest} />;
}

/** Children side by side. */
export function Inline({ style, ...rest }: Props) {
  return <Stack gap="sm" align="center" style={[styles.inline, style]} {...rest} />;
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row' },
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
});
