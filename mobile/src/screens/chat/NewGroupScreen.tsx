import { chatRoutes } from '@bwalo/core/api/chat';
import type { Player } from '@bwalo/core/api/players';
import { useState } from 'react';
import { AddPlayersSheet } from '@/components/chat/AddPlayersSheet';
import { PickedPlayers } from '@/components/chat/PickedPlayers';
import { useCreateGroup } from '@/hooks/api/chat';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useZodForm } from '@/hooks/useZodForm';
import type { ScreenProps } from '@/navigation/screens';
import { Button } from '@/shared/Button';
import { ScrollBody } from '@/shared/ScrollBody';
import { Section } from '@/shared/Section';
import { StackScreen } from '@/shared/StackScreen';
import { Text } from '@/shared/Text';
import { FormTextField } from '@/shared/TextField';

const nameOnly = chatRoutes.create.input.pick({ name: true });

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>) {
  const form = useZodForm(nameOnly, { name: '' });
  const [members, setMembers] = useState<Player[]>([]);
  const [isChoosing, setChoosing] = useState(false);
  const { run, ...state } = useCreateGroup();
  const markSaved = useDiscardGuard(form.formState.isDirty || members.length > 0);

  const create = form.submit(async ({ name }) => {
    const memberIds = members.map(({ id }) => id);
    const group = await run({ name, memberIds }, { onError: form.showError });
    if (!group) return;
    markSaved();
    navigation.replace('Chat', { id: group.id });
  });

  return (
    <StackScreen
      title="New group"
      subtitle="Plan games, share matches and photos"
      footer={<Button label="Create group" onPress={create} {...state} />}
    >
      <ScrollBody>
        <FormTextField
          control={form.control}
          name="name"
          label="Group name"
          placeholder="Thursday padel"
          icon="account-multiple-outline"
        />
        <Section title="Players">
          <PickedPlayers players={members} onChange={setMembers} />
          <Button
            variant="outlined"
            icon="account-plus-outline"
            label="Add players"
            onPress={() => setChoosing(true)}
          />
          <Text variant="caption">
            Anyone in the group can add more players later. Phone numbers stay private.
          </Text>
        </Section>
      </ScrollBody>
      {isChoosing && (
        <AddPlayersSheet
          members={members}
          onAdd={(players) => {
            setMembers([...members, ...players]);
            setChoosing(false);
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </StackScreen>
  );
}
