import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Button } from '@/shared/Button';
import { EmptyState } from '@/shared/EmptyState';
import { ScrollBody } from '@/shared/ScrollBody';
import { StackScreen } from '@/shared/StackScreen';
import { useAppDispatch } from '@/store';
import { groupForgotten } from '@/store/chatSlice';

/** Stands in for a group's screens, and clears its messages from the phone. */
export function NotAMember({ groupId }: { groupId: string }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(groupForgotten(groupId)), [dispatch, groupId]);
  return (
    <StackScreen title="Group chat">
      <ScrollBody>
        <EmptyState
          icon="account-off-outline"
          title="You aren't in this group"
          text="Only its members can read it. One of them can add you."
        >
          <Button
            label="Go to chats"
            onPress={() => navigation.navigate('Chats', undefined, { pop: true })}
          />
        </EmptyState>
      </ScrollBody>
    </StackScreen>
  );
}
