import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityRow } from '@/components/activity/ActivityRow';
import { useActivity, useMarkActivityRead } from '@/hooks/api/activity';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/screens';
import { Button } from '@/shared/Button';
import { EmptyState } from '@/shared/EmptyState';
import { PagedList } from '@/shared/PagedList';
import { StackScreen } from '@/shared/StackScreen';

export function ActivityScreen({ navigation }: ScreenProps<'Activity'>) {
  const list = useActivity({});
  const now = useNow();
  const markRead = useMarkActivityRead();

  // What was unread keeps its mark until the player leaves this screen.
  const [newIds, setNewIds] = useState<string[]>([]);
  const unread = list.data?.filter(({ isRead }) => !isRead) ?? [];
  const unmarked = unread.filter(({ id }) => !newIds.includes(id));
  if (unmarked.length > 0) setNewIds([...newIds, ...unmarked.map(({ id }) => id)]);

  const newestUnread = unread[0]?.createdAt;
  // If this fails the badge simply stays, which needs no message.
  const markUpTo = useEffectEvent((upTo: string) =>
    markRead.run({ upTo }, { onError: () => undefined }),
  );
  useEffect(() => {
    if (newestUnread) void markUpTo(newestUnread);
  }, [newestUnread]);

  return (
    <StackScreen title="Activity" subtitle="Matches, money and results">
      <PagedList
        layout="rows"
        list={list}
        keyOf={({ id }) => id}
        renderItem={(activity) => (
          <ActivityRow activity={activity} isNew={newIds.includes(activity.id)} now={now} />
        )}
        empty={
          <EmptyState
            icon="bell-outline"
            title="Nothing yet"
            text="You'll hear here when you are added to a match or someone pays."
          >
            <Button
              icon="plus"
              label="Add match"
              onPress={() => navigation.navigate('MatchForm')}
            />
          </EmptyState>
        }
      />
    </StackScreen>
  );
}
