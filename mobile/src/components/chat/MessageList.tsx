import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { colours, radius, shadows, space } from '@/constants/theme';
import { useMe } from '@/hooks/api/me';
import { useNow } from '@/hooks/useNow';
import { type OpenGroup, useThread } from '@/hooks/useThread';
import { Button } from '@/shared/Button';
import { EmptyState } from '@/shared/EmptyState';
import { IconButton } from '@/shared/IconButton';
import { NotLoaded } from '@/shared/Loaded';
import { ScrollBody } from '@/shared/ScrollBody';
import { MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';
import { type ThreadRow, threadRows } from './threadRows';
import { useUnsent } from './useUnsent';

const FAR_BACK = 240;
// Someone who has scrolled back keeps their place as messages arrive.
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: FAR_BACK };

interface Props {
  group: OpenGroup;
  onEdit: (key: string) => void;
}

export function MessageList({ group, onEdit }: Props) {
  const me = useMe();
  const now = useNow();
  const thread = useThread(group);
  const unsent = useUnsent(group.id);
  const list = useRef<FlatList<ThreadRow>>(null);
  const [menuId, setMenuId] = useState<string>();
  /** The newest message's time when the player scrolled away from it. */
  const [leftAt, setLeftAt] = useState<string>();
  /** The newest message's time when the chat was opened. A reply clears the unread line. */
  const [unreadUpTo, setUnreadUpTo] = useState<string>();

  const { data: messages, isCaughtUp, hasMore: hasOlder } = thread;
  const justSent = unsent.at(-1)?.idempotencyKey;
  if (unreadUpTo === undefined && isCaughtUp) setUnreadUpTo(messages?.[0]?.sentAt ?? '');
  if (unreadUpTo && justSent) setUnreadUpTo('');

  const receivedAfter = (time: string) =>
    messages?.filter((one) => one.sentAt > time && one.senderId !== me.id && !one.deletedAt) ?? [];
  const unread = receivedAfter(thread.wasReadAt).filter(
    ({ sentAt }) => sentAt <= (unreadUpTo ?? ''),
  );
  const rows = threadRows(messages ?? [], unsent, { me, now, unread, hasOlder });

  useEffect(() => {
    if (justSent) list.current?.scrollToOffset({ offset: 0 });
  }, [justSent]);

  if (rows.length === 0) {
    return (
      <ScrollBody onRefresh={thread.refresh}>
        {messages ? (
          <EmptyState
            icon="hand-wave-outline"
            title="Say hello"
            text="Send a message, a photo or a match to get the group going."
          />
        ) : (
          <NotLoaded remote={thread} />
        )}
      </ScrollBody>
    );
  }

  const menuRow = rows.find(({ message }) => message.id === menuId && !message.deletedAt);
  const earlier = thread.error ? (
    <Button label="Load earlier messages" variant="text" onPress={() => thread.loadMore?.()} />
  ) : (
    <ActivityIndicator aria-label="Loading earlier messages" color={colours.primary} />
  );
  return (
    <>
      <FlatList
        ref={list}
        inverted
        data={rows}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => <MessageRow {...item} onMenu={setMenuId} />}
        ListFooterComponent={thread.hasMore ? earlier : null}
        onEndReached={thread.loadMore}
        onEndReachedThreshold={0.5}
        onScroll={({ nativeEvent: { contentOffset } }) =>
          setLeftAt(contentOffset.y > FAR_BACK ? (leftAt ?? messages?.[0]?.sentAt) : undefined)
        }
        scrollEventThrottle={100}
        maintainVisibleContentPosition={KEEP_PLACE}
        initialNumToRender={16}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {!!leftAt && (
        <View style={styles.jump}>
          <IconButton
            icon="chevron-double-down"
            label="Go to the latest message"
            colour="primary"
            unread={receivedAfter(leftAt).length}
            onPress={() => list.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
      {menuRow && (
        <MessageMenu row={menuRow} onEdit={onEdit} onClose={() => setMenuId(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.md },
  jump: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    borderRadius: radius.round,
    backgroundColor: colours.card,
    boxShadow: shadows.raised,
  },
});
