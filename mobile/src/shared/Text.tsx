import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { type Colour, colours, typeScale } from '@/constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  colour?: Colour;
  centred?: boolean;
  /** Cuts the text off with an ellipsis after this many lines. */
  lines?: number;
}

export function Text({ variant = 'body', colour, centred, lines, style, ...rest }: Props) {
  const color = colours[colour ?? (variant === 'caption' ? 'muted' : 'text')];
  return (
    <NativeText
      numberOfLines={lines}
      maxFontSizeMultiplier={1.6}
      style={[typeScale[variant], styles.text, { color }, centred && styles.centred, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centred: { textAlign: 'center' },
});
