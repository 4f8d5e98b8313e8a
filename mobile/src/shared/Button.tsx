import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { type Colour, colours, radius, space, tones, TOUCH_TARGET } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { ink: 'onDark', backgroundColor: colours.primary },
  outlined: { ink: 'primary', borderColor: colours.primary },
  text: { ink: 'primary' },
  danger: { ink: 'onDark', backgroundColor: colours.bad },
  /** For deep teal grounds only. */
  accent: { ink: 'deep', backgroundColor: colours.ball },
  outlinedOnDark: { ink: 'onDark', borderColor: colours.onDarkLine },
} satisfies Record<string, { ink: Colour; backgroundColor?: string; borderColor?: string }>;

const DISABLED = { ink: 'muted', backgroundColor: tones.neutral.fill } as const;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Sized for a row or a card, not for the foot of a screen. */
  small?: boolean;
  /** Shares out the width of a row. */
  grow?: boolean;
  busy?: boolean;
  /** Disables the button. A full-size one shows the reason; beside a small one, the screen must. */
  disabledReason?: string;
  /** What a screen reader says, where the label alone doesn't tell which one this is. */
  spokenLabel?: string;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'filled', icon, small, grow, busy, disabledReason } = props;
  const { ink, ...surface } = disabledReason ? DISABLED : VARIANTS[variant];
  return (
    <View style={[styles.frame, grow && styles.grow]}>
      <Touchable
        onPress={onPress}
        disabled={!!busy || !!disabledReason}
        aria-busy={busy}
        aria-label={props.spokenLabel ?? label}
        accessibilityHint={disabledReason}
        style={[
          styles.button,
          small ? styles.small : !grow && styles.roomy,
          variant === 'text' ? styles.bare : surface,
        ]}
      >
        {busy && (
          <ActivityIndicator aria-hidden color={colours[ink]} style={StyleSheet.absoluteFill} />
        )}
        <View style={[styles.content, busy && styles.hidden]}>
          {icon && <Icon name={icon} size={20} colour={ink} />}
          <Text variant="strong" colour={ink} centred>
            {label}
          </Text>
        </View>
      </Touchable>
      {disabledReason && !small && (
        <Text variant="caption" centred>
          {disabledReason}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.xs },
  grow: { flex: 1 },
  button: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  small: { minHeight: TOUCH_TARGET, minWidth: 56 },
  roomy: { paddingHorizontal: space.lg },
  bare: { paddingHorizontal: 0, minWidth: TOUCH_TARGET },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  hidden: { opacity: 0 },
});
