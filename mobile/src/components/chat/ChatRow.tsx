import type { GroupSummary } from '@bwalo/core/api/chat';
import { firstName } from '@bwalo/core/rules/text';
import { describeMessage } from '@bwalo/core/rules/thread';
import { dayOf, timeOf } from '@bwalo/core/rules/time';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Colour, colours, radius, space } from '@/constants/theme';
import { useMe } from '@/hooks/api/me';
import { useOpenLink } from '@/navigation/useOpenLink';
import { Avatar } from '@/shared/Avatar';
import { Icon, type IconName } from '@/shared/Icon';
import { Inline, Stack } from '@/shared/Layout';
import { Text } from '@/shared/Text';
import { Touchable } from '@/shared/Touchable';
import { useAppDispatch, useAppSelector } from '@/store';
import { fetchMissed } from '@/store/fetchMessages';
import { dayHeading } from './threadRows';
import { useUnsent } from './useUnsent';

interface Preview {
  text: string;
  icon?: IconName;
  colour?: Colour;
}

function usePreview({ id, lastMessage: last, unread }: GroupSummary): Preview {
  const me = useMe();
  const draft = useAppSelector(({ chats }) => chats.drafts[id]);
  const unsent = useUnsent(id).at(-1);
  if (unsent?.refusal) return { icon: 'alert-circle', colour: 'bad', text: 'Message not sent' };
  if (unsent) return { icon: 'clock-outline', text: `You: ${describeMessage(unsent.input)}` };
  if (draft && unread === 0)
    return { icon: 'pencil-outline', colour: 'primary', text: `Draft: ${draft}` };
  if (!last) return { text: 'No messages yet' };
  if (last.deletedAt) return { icon: 'cancel', text: describeMessage(last) };
  const sender = last.senderId === me.id ? 'You' : firstName(last.senderName);
  const text = `${sender}: ${describeMessage(last)}`;
  if (last.matchId) return { icon: 'tennis-ball', text };
  return last.photoUrl ? { icon: 'image-outline', text } : { text };
}

export function ChatRow({ group, now }: { group: GroupSummary; now: number }) {
  const { id, name, activeAt, unread, head } = group;
  const dispatch = useAppDispatch();
  const open = useOpenLink();
  const { text, icon, colour = unread > 0 ? 'text' : 'muted' } = usePreview(group);
  const when = dayOf(activeAt) === dayOf(now) ? timeOf(activeAt) : dayHeading(activeAt, now);

  // An unread chat is about to be opened, and then opens at once, even if the signal has gone.
  const hasUnread = unread > 0;
  useEffect(() => {
    if (hasUnread) void dispatch(fetchMissed(id, head));
  }, [dispatch, id, head, hasUnread]);

  return (
    <Touchable
      aria-label={[name, unread > 0 && `${unread} unread`, text, when].filter(Boolean).join(', ')}
      onPress={() => open({ type: 'group', id })}
      style={styles.row}
    >
      <Avatar name={name} size={48} />
      <Stack gap="xs" grow>
        <Inline justify="space-between">
          <Text variant="heading" lines={1}>
            {name}
          </Text>
          <Text
            variant={unread > 0 ? 'label' : 'caption'}
            colour={unread > 0 ? 'primary' : 'muted'}
            style={styles.whole}
          >
            {when}
          </Text>
        </Inline>
        <Inline gap="xs">
          {icon && <Icon name={icon} size={16} colour={colour} />}
          <Stack grow>
            <Text colour={colour} lines={1}>
              {text}
            </Text>
          </Stack>
          {unread > 0 && (
            <View style={styles.count}>
              <Text variant="label" colour="onDark">
                {unread > 99 ? '99+' : unread}
              </Text>
            </View>
          )}
        </Inline>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  whole: { flexShrink: 0 },
  count: {
    minWidth: 21,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: colours.primary,
  },
});
