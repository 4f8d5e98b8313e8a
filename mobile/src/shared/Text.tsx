import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { type Colour, colours, typeScale } from '@/constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  colour?: Colour;
  centred?: boolean;
  /** Cuts the text off with an ellipsis after this many lines. */
  lines?: number;
}

const LONG_TITLE = 22;

/** A long title or name is set smaller, so that more of it fits. */
export const titleVariantFor = (title: string) => (title.length > LONG_TITLE ? 'heading' : 'title');

// Not for titles, nor an amount that opens the text: short of room, its digits would split instead.
const keepAmountsWhole = (text: string) => text.replace(/ MWK (?=\d)/g, ' MWK\u00A0');

export function Text({
  variant = 'body',
  colour,
  centred,
  lines,
  style,
  children,
  ...rest
}: Props) {
  const color = colours[colour ?? (variant === 'caption' ? 'muted' : 'text')];
  return (
    <NativeText
      numberOfLines={lines}
      maxFontSizeMultiplier={1.6}
      style={[typeScale[variant], styles.text, { color }, centred && styles.centred, style]}
      {...rest}
    >
      {typeof children === 'string' && variant !== 'title' ? keepAmountsWhole(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centred: { textAlign: 'center' },
});
