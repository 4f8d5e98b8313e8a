import { useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colours, space, TOUCH_TARGET, typeScale } from '@/constants/theme';

const MAX_HEIGHT = 110;

/** One line high, and grows with what is typed up to four. */
export function MessageInput(
  props: Pick<TextInputProps, 'value' | 'onChangeText' | 'placeholder'>,
) {
  const [height, setHeight] = useState(TOUCH_TARGET);
  return (
    <TextInput
      aria-label="Message"
      multiline
      // A browser starts at two rows, while on a phone this would be the most that it grows to.
      numberOfLines={Platform.select({ web: 1 })}
      onContentSizeChange={({ nativeEvent }) =>
        setHeight(Math.max(TOUCH_TARGET, Math.min(MAX_HEIGHT, nativeEvent.contentSize.height)))
      }
      placeholderTextColor={colours.muted}
      maxFontSizeMultiplier={1.6}
      style={[styles.input, { minHeight: props.value ? height : TOUCH_TARGET }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typeScale.lead,
    flex: 1,
    minWidth: 0,
    maxHeight: MAX_HEIGHT,
    paddingHorizontal: space.lg,
    paddingTop: 10,
    paddingBottom: 10,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colours.outline,
    outlineColor: colours.primary,
    backgroundColor: colours.background,
    color: colours.text,
  },
});
