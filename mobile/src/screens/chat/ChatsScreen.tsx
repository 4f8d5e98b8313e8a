import { ChatRow } from '@/components/chat/ChatRow';
import { useChats } from '@/hooks/api/chat';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/screens';
import { Button } from '@/shared/Button';
import { EmptyState } from '@/shared/EmptyState';
import { PagedList } from '@/shared/PagedList';
import { StackScreen } from '@/shared/StackScreen';

export function ChatsScreen({ navigation }: ScreenProps<'Chats'>) {
  const chats = useChats();
  const now = useNow();
  return (
    <StackScreen
      title="Chats"
      subtitle="The people you play with"
      footer={
        <Button icon="plus" label="New group" onPress={() => navigation.navigate('NewGroup')} />
      }
    >
      <PagedList
        layout="rows"
        list={chats}
        keyOf={({ id }) => id}
        renderItem={(group) => <ChatRow group={group} now={now} />}
        empty={
          <EmptyState
            icon="message-text-outline"
            title="No chats yet"
            text="Start a group to plan games and share matches and photos."
          />
        }
      />
    </StackScreen>
  );
}
