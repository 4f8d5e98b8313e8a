import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { Button } from '@/shared/Button';
import { Text } from '@/shared/Text';

const FOLDED_LINES = 5;
const LETTERS_IN_A_WIDE_LINE = 55;

const leastLinesOf = (text: string) =>
  text
    .split('\n')
    .reduce((lines, { length }) => lines + (Math.ceil(length / LETTERS_IN_A_WIDE_LINE) || 1), 0);

/** A long post is folded, so that it doesn't fill the screen unasked. */
export function PostText({ text }: { text: string }) {
  const [isOpen, setOpen] = useState(false);
  const isFolded = !isOpen && leastLinesOf(text) > FOLDED_LINES + 1;
  return (
    <View>
      <Text selectable={!isFolded} lines={isFolded ? FOLDED_LINES : undefined}>
        {text}
      </Text>
      {isFolded && (
        <View style={styles.more}>
          <Button small variant="text" label="Read more" onPress={() => setOpen(true)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  more: { alignSelf: 'flex-start', marginTop: -space.sm, marginBottom: -space.md },
});
