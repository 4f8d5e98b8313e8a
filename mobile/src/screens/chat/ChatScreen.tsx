import type { Group } from '@bwalo/core/api/chat';
import { firstName } from '@bwalo/core/rules/text';
import { Composer } from '@/components/chat/Composer';
import { MessageList } from '@/components/chat/MessageList';
import { NotAMember } from '@/components/chat/NotAMember';
import { useGroup, useGroups } from '@/hooks/api/chat';
import { useMe } from '@/hooks/api/me';
import type { ScreenProps } from '@/navigation/screens';
import { NotLoaded } from '@/shared/Loaded';
import { ScrollBody } from '@/shared/ScrollBody';
import { StackScreen } from '@/shared/StackScreen';

function whoIsIn({ members }: Group, viewerId: string): string {
  const others = members.filter(({ id }) => id !== viewerId).map(({ name }) => firstName(name));
  return others.length > 0 ? `${others.join(', ')} and you` : 'Only you so far';
}

export function ChatScreen({ route, navigation }: ScreenProps<'Chat'>) {
  const { id, replaces } = route.params;
  const me = useMe();
  const remote = useGroup({ id });
  // The list knows enough to open the chat at once.
  const listed = useGroups({}).data?.find((group) => group.id === id);
  const group = remote.data ?? listed;
  if (remote.error?.code === 'not_found') return <NotAMember groupId={id} />;

  const openInfo = () => navigation.navigate('GroupInfo', { id });
  const edit = (key?: string) => navigation.setParams({ replaces: key });
  return (
    <StackScreen
      title={group?.name ?? 'Group chat'}
      subtitle={remote.data && whoIsIn(remote.data, me.id)}
      actions={[{ icon: 'account-multiple-outline', label: 'Group info', onPress: openInfo }]}
      footer={
        group && (
          <Composer
            key={replaces ?? id}
            group={group}
            replaces={replaces}
            onEditEnd={() => edit()}
          />
        )
      }
    >
      {group ? (
        <MessageList key={id} group={group} onEdit={edit} />
      ) : (
        <ScrollBody>
          <NotLoaded remote={remote} />
        </ScrollBody>
      )}
    </StackScreen>
  );
}
