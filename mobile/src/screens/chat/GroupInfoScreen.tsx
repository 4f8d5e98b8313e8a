import type { Group } from '@bwalo/core/api/chat';
import type { Player } from '@bwalo/core/api/players';
import { useState } from 'react';
import { AddPlayersSheet } from '@/components/chat/AddPlayersSheet';
import { GroupCard } from '@/components/chat/GroupCard';
import { MemberRow } from '@/components/chat/MemberRow';
import { NotAMember } from '@/components/chat/NotAMember';
import { useAddMembers, useGroup, useLeaveGroup } from '@/hooks/api/chat';
import { useMe } from '@/hooks/api/me';
import type { ScreenProps } from '@/navigation/screens';
import { Button } from '@/shared/Button';
import { useConfirm } from '@/shared/Confirm';
import { MenuCard } from '@/shared/MenuSheet';
import { PagedList } from '@/shared/PagedList';
import { Section } from '@/shared/Section';
import { StackScreen } from '@/shared/StackScreen';
import { useAppDispatch } from '@/store';
import { groupForgotten } from '@/store/chatSlice';

function costOfLeaving({ members, ownerId, isRegularFour }: Group, viewerId: string): string {
  if (members.length === 1) return 'You are its last member, so its messages and photos go too.';
  const always = "You won't see its messages any more.";
  if (ownerId !== viewerId) return always;
  return `${always} ${isRegularFour ? 'It stops being your regular four.' : 'Another member becomes its owner.'}`;
}

export function GroupInfoScreen({ route, navigation }: ScreenProps<'GroupInfo'>) {
  const { id } = route.params;
  const me = useMe();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const remote = useGroup({ id });
  const { run: addMembers, ...adding } = useAddMembers();
  const leaving = useLeaveGroup();
  const [isChoosing, setChoosing] = useState(false);
  const group = remote.data;
  if (remote.error?.code === 'not_found') return <NotAMember groupId={id} />;

  async function add(players: Player[]) {
    const memberIds = players.map((player) => player.id);
    if (await addMembers({ id, memberIds }, { done: 'Added to the group' })) setChoosing(false);
  }

  async function leave() {
    const isSure = await confirm({
      title: 'Leave this group?',
      message: group && costOfLeaving(group, me.id),
      action: 'Leave',
      isDestructive: true,
    });
    if (!isSure || !(await leaving.run({ id }, { done: 'You left the group' }))) return;
    navigation.popToTop();
    navigation.navigate('Chats');
    dispatch(groupForgotten(id));
  }

  return (
    <StackScreen
      title="Group info"
      footer={
        group?.isRegularFour === false && (
          <Button
            icon="account-plus-outline"
            label="Add players"
            disabledReason={adding.disabledReason}
            onPress={() => setChoosing(true)}
          />
        )
      }
    >
      <PagedList
        layout="rows"
        list={{ ...remote, data: group?.members }}
        keyOf={(member) => member.id}
        header={
          group && (
            <>
              <GroupCard group={group} />
              <Section title="Members" />
            </>
          )
        }
        renderItem={(member) => group && <MemberRow group={group} member={member} />}
        empty={null}
        footer={
          group && (
            <MenuCard
              items={[
                { icon: 'logout', label: 'Leave group', isDestructive: true, onPress: leave },
              ]}
            />
          )
        }
      />
      {group && isChoosing && (
        <AddPlayersSheet
          members={group.members}
          onAdd={add}
          onClose={() => setChoosing(false)}
          {...adding}
        />
      )}
    </StackScreen>
  );
}
