import { describeMessage } from '@bwalo/core/rules/thread';
import { timeOf } from '@bwalo/core/rules/time';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { colours, radius, shadows, space, TOUCH_TARGET } from '@/constants/theme';
import { useOpenLink } from '@/navigation/useOpenLink';
import { coloursFor } from '@/shared/Avatar';
import { Icon, type IconName } from '@/shared/Icon';
import { Inline } from '@/shared/Layout';
import { Text } from '@/shared/Text';
import { Touchable } from '@/shared/Touchable';
import { useIsOnline } from '@/store';
import { MessagePhoto } from './MessagePhoto';
import { SharedMatch } from './SharedMatch';
import type { ThreadRow } from './threadRows';

export interface BubbleProps extends ThreadRow {
  onMenu: (messageId: string) => void;
}

function useStatus({ message, unsent, isMine }: ThreadRow): { label: string; icon?: IconName } {
  const isOnline = useIsOnline();
  if (unsent?.refusal) return { icon: 'alert-circle', label: 'Not sent' };
  if (unsent)
    return { icon: 'clock-outline', label: isOnline ? 'Sending' : 'Will send when online' };
  const label = timeOf(message.sentAt);
  return isMine && !message.deletedAt ? { icon: 'check', label } : { label };
}

/** A tap opens the photo or the match, if there is one. Otherwise, and when held, it opens the menu. */
export function Bubble({ onMenu, ...row }: BubbleProps) {
  const { id, senderName, text, photoUrl, matchId, deletedAt } = row.message;
  const { isMine, startsRun, unsent } = row;
  const navigation = useNavigation();
  const open = useOpenLink();
  const status = useStatus(row);
  const isTeal = isMine && !deletedAt;
  const quiet = isTeal ? 'onDarkMuted' : 'muted';

  function onPress() {
    if (matchId && !unsent) open({ type: 'match', id: matchId });
    else if (photoUrl && !unsent)
      navigation.navigate('PhotoViewer', { urls: [photoUrl], title: senderName });
    else onMenu(id);
  }

  return (
    <Touchable
      testID="message"
      disabled={!!deletedAt}
      onPress={onPress}
      onLongPress={() => onMenu(id)}
      accessibilityHint={`From ${isMine ? 'you' : senderName}`}
      accessibilityActions={[{ name: 'longpress', label: 'Message options' }]}
      onAccessibilityAction={() => onMenu(id)}
      style={[
        styles.bubble,
        isTeal && styles.teal,
        startsRun && (isMine ? styles.pointsRight : styles.pointsLeft),
        matchId ? styles.wide : photoUrl ? styles.framed : styles.fitted,
      ]}
    >
      {startsRun && !isMine && (
        <Text
          variant="label"
          lines={1}
          style={[styles.name, { color: coloursFor(senderName).ink }]}
        >
          {senderName}
        </Text>
      )}
      {!!photoUrl && <MessagePhoto url={photoUrl} />}
      {!!matchId && <SharedMatch id={matchId} />}
      <View style={styles.words}>
        {!!deletedAt && (
          <Inline gap="xs">
            <Icon name="cancel" size={16} colour="muted" />
            <Text colour="muted">{describeMessage(row.message)}</Text>
          </Inline>
        )}
        {!!text && (
          <Text variant="lead" colour={isTeal ? 'onDark' : 'text'} style={styles.text}>
            {text}
          </Text>
        )}
        <Inline gap="xs" style={styles.status}>
          <Text variant="caption" colour={quiet}>
            {status.label}
          </Text>
          {status.icon && <Icon name={status.icon} size={14} colour={quiet} />}
        </Inline>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colours.card,
    boxShadow: shadows.card,
  },
  teal: { backgroundColor: colours.primary },
  pointsLeft: { borderTopLeftRadius: space.xs },
  pointsRight: { borderTopRightRadius: space.xs },
  fitted: { maxWidth: '84%' },
  framed: { width: '72%' },
  wide: { flex: 1, maxWidth: 340 },
  name: { paddingHorizontal: space.sm, paddingTop: space.xs, paddingBottom: 2 },
  // The time shares the last line of a short text, and drops under a long one.
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
  },
  text: { maxWidth: '100%' },
  status: { marginLeft: 'auto' },
});
