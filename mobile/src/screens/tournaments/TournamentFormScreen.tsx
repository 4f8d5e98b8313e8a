import { Controller } from 'react-hook-form';
import { TermsFields } from '@/components/tournaments/organising/TermsFields';
import {
  draftOf,
  newDraft,
  tournamentFormSchema,
} from '@/components/tournaments/organising/tournamentDraft';
import { useMe } from '@/hooks/api/me';
import { useCreateTournament, useEditTournament } from '@/hooks/api/tournaments';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useNow } from '@/hooks/useNow';
import { useZodForm } from '@/hooks/useZodForm';
import type { ScreenProps } from '@/navigation/screens';
import { bound } from '@/shared/bound';
import { Button } from '@/shared/Button';
import { ChoiceChips } from '@/shared/Chip';
import { useConfirm } from '@/shared/Confirm';
import { Note } from '@/shared/Note';
import { ScrollBody } from '@/shared/ScrollBody';
import { Section } from '@/shared/Section';
import { StackScreen } from '@/shared/StackScreen';
import { FormTextField, inputKinds } from '@/shared/TextField';

const NEW_FEE = {
  title: 'This changes the money',
  message:
    'Unpaid fees take the new price. Players who have paid will owe the difference, or be owed it back.',
  action: 'Change the fee',
};

export function TournamentFormScreen({ route, navigation }: ScreenProps<'TournamentForm'>) {
  const clubs = useMe().adminOfClubs;
  const { editing, clubId = clubs[0]?.id ?? '' } = route.params ?? {};
  const now = useNow();
  const form = useZodForm(tournamentFormSchema, editing ? draftOf(editing) : newDraft(clubId, now));
  const { control } = form;
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const confirm = useConfirm();
  const create = useCreateTournament();
  const edit = useEditTournament();
  const { busy, disabledReason } = editing ? edit : create;
  const choosesClub = !editing && clubs.length > 1;

  const save = form.submit(async (fields) => {
    const changesMoney = !!editing?.teams.length && editing.entryFeeMwk !== fields.entryFeeMwk;
    if (changesMoney && !(await confirm(NEW_FEE))) return;
    const onError = form.showError;
    const saved = await (editing
      ? edit.run({ id: editing.id, ...fields }, { done: 'Changes saved', onError })
      : create.run(fields, { done: 'Entries are open', onError }));
    if (!saved) return;
    markSaved();
    if (editing) navigation.goBack();
    else navigation.replace('Tournament', { id: saved.id });
  });

  return (
    <StackScreen
      title={editing ? 'Edit tournament' : 'New tournament'}
      subtitle={choosesClub ? 'At a club that you run' : (editing?.club ?? clubs[0])?.name}
      footer={
        <Button
          label={editing ? 'Save changes' : 'Open entries'}
          onPress={save}
          {...{ busy, disabledReason }}
        />
      }
    >
      <ScrollBody>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="Saturday Open"
          {...inputKinds.name}
        />
        {choosesClub && (
          <Controller
            control={control}
            name="clubId"
            render={bound((field) => (
              <Section title="Club" error={field.error}>
                <ChoiceChips
                  options={clubs.map(({ id, name }) => ({ value: id, label: name }))}
                  {...field}
                />
              </Section>
            ))}
          />
        )}
        {!editing || editing.status === 'open' ? (
          <TermsFields control={control} />
        ) : (
          <Note
            icon="lock-outline"
            text="The draw is made, so the day, fee and places are fixed. You can still move or delay matches."
          />
        )}
        <FormTextField
          control={control}
          name="about"
          label="About (optional)"
          placeholder="Who it is for, how matches are scored, prizes"
          multiline
        />
      </ScrollBody>
    </StackScreen>
  );
}
