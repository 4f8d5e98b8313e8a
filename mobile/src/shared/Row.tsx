import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Colour, space } from '@/constants/theme';
import { Icon } from './Icon';
import { Inline, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  titleColour?: Colour;
  /** Never cuts the title short, for a sentence whose end matters. */
  wholeTitle?: boolean;
  detail?: ReactNode;
  leading?: ReactNode;
  /** Shown at the end, as part of what is tapped. */
  trailing?: ReactNode;
  /** A control of its own at the end. */
  action?: ReactNode;
  chevron?: boolean;
  onPress?: () => unknown;
}

export function Row({
  title,
  titleColour,
  wholeTitle,
  detail,
  leading,
  trailing,
  action,
  chevron,
  onPress,
}: Props) {
  const content = (
    <>
      {leading}
      <Stack gap="none" grow>
        <Text variant="strong" colour={titleColour} lines={wholeTitle ? undefined : 2}>
          {title}
        </Text>
        {!!detail && <Text variant="caption">{detail}</Text>}
      </Stack>
      {trailing}
      {chevron && <Icon name="chevron-right" colour="muted" />}
    </>
  );
  return (
    <Inline>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingVertical: space.md,
  },
});
