import { plural } from '@bwalo/core/rules/text';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, space } from '@/constants/theme';
import { Avatar } from '@/shared/Avatar';
import { FieldError } from '@/shared/FieldFrame';
import { Inline, Stack } from '@/shared/Layout';
import { Pill } from '@/shared/Pill';
import { Text } from '@/shared/Text';
import { Bubble, type BubbleProps } from './Bubble';

const AVATAR_SIZE = 32;

export const MessageRow = memo(function MessageRow(props: BubbleProps) {
  const { message, unsent, isMine, startsRun, day, unreadCount } = props;
  return (
    <Stack gap="xs" style={startsRun ? styles.apart : styles.close}>
      {!!day && (
        <Inline justify="center" style={styles.divider}>
          <Pill tone="neutral" label={day} />
        </Inline>
      )}
      {!!unreadCount && (
        <Inline gap="md" style={styles.divider}>
          <View style={styles.rule} />
          <Text variant="label" colour="primary">
            {plural(unreadCount, 'unread message')}
          </Text>
          <View style={styles.rule} />
        </Inline>
      )}
      <Inline align="flex-start" justify={isMine ? 'flex-end' : 'flex-start'}>
        {!isMine && (
          <View style={styles.avatar}>
            {startsRun && <Avatar name={message.senderName} size={AVATAR_SIZE} />}
          </View>
        )}
        <Bubble {...props} />
      </Inline>
      {!!unsent?.refusal && (
        <Stack align="flex-end">
          <FieldError message={unsent.refusal} />
        </Stack>
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  apart: { paddingTop: space.md },
  close: { paddingTop: space.xs },
  divider: { marginBottom: space.sm },
  rule: { flex: 1, height: 1, backgroundColor: colours.line },
  avatar: { width: AVATAR_SIZE },
});
