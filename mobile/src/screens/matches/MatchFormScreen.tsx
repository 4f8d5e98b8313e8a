import { draftOf, newDraft } from '@/components/matchForm/matchDraft';
import { MatchFormFields } from '@/components/matchForm/MatchFormFields';
import { useMatchForm } from '@/components/matchForm/useMatchForm';
import { useMatchHabits } from '@/hooks/api/matches';
import { useMe } from '@/hooks/api/me';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/screens';
import { Button } from '@/shared/Button';
import { ScrollBody } from '@/shared/ScrollBody';
import { StackScreen } from '@/shared/StackScreen';

export function MatchFormScreen(props: ScreenProps<'MatchForm'>) {
  const { draft, editing } = props.route.params ?? {};
  const me = useMe();
  const now = useNow();
  const habits = useMatchHabits({}).data?.matches ?? [];
  const club = draft?.club ?? me.club ?? habits[0]?.club ?? null;
  const defaults = editing ? draftOf(editing, me.id) : newDraft(club, habits, now);
  const { form, save, busy } = useMatchForm(props, { ...defaults, ...draft });
  return (
    <StackScreen
      title={editing ? 'Edit match' : 'Add match'}
      subtitle={editing ? 'Everyone in it will be told' : 'A court you have already booked'}
      footer={<Button label={editing ? 'Save changes' : 'Save match'} busy={busy} onPress={save} />}
    >
      <ScrollBody>
        <MatchFormFields form={form} editing={editing} />
      </ScrollBody>
    </StackScreen>
  );
}
