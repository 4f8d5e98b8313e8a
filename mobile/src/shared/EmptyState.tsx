import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colours, radius, shadows, space } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { Icon, type IconName } from './Icon';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  text: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: Props) {
  const paddingVertical = useIsNarrow() ? space.sm : space.xl;
  return (
    <Stack align="center" style={[styles.empty, { paddingVertical }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={200} height={116} viewBox="0 0 200 116" fill="none">
          <Path d="M36 72a64 64 0 0 1 128 0z" fill={colours.mist} />
          <Path d="M36 72h128l32 42H4z" fill={colours.court} />
          <Path
            d="M41 77h118l25 32H16zM66 77l-14 32M134 77l14 32M60 91h80"
            stroke={colours.onDarkLine}
            strokeWidth={1.5}
          />
          <Path d="M100 72v42" stroke={colours.onDark} strokeWidth={2.5} strokeDasharray="2 3" />
          <Path
            d="M140 34c14 6 22 26 22 50"
            stroke={colours.outline}
            strokeWidth={1.5}
            strokeDasharray="1 5"
            strokeLinecap="round"
          />
          <Circle cx={162} cy={96} r={6} fill={colours.ball} />
        </Svg>
        <View style={styles.badge}>
          <Icon name={icon} size={30} />
        </View>
      </View>
      <Stack gap="xs" align="center">
        <Text variant="title" centred role="heading" aria-level={2}>
          {title}
        </Text>
        <Text colour="muted" centred>
          {text}
        </Text>
      </Stack>
      {children && (
        <Inline wrap justify="center">
          {children}
        </Inline>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  empty: { paddingHorizontal: space.lg },
  drawing: { alignItems: 'center' },
  badge: {
    position: 'absolute',
    top: 26,
    padding: space.md,
    borderRadius: radius.round,
    backgroundColor: colours.card,
    boxShadow: shadows.raised,
  },
});
