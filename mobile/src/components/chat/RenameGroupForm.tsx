import { chatRoutes, type Group } from '@bwalo/core/api/chat';
import { useRenameGroup } from '@/hooks/api/chat';
import { useZodForm } from '@/hooks/useZodForm';
import { Button } from '@/shared/Button';
import { FormTextField } from '@/shared/TextField';

export function RenameGroupForm({ group, onSaved }: { group: Group; onSaved: () => void }) {
  const form = useZodForm(chatRoutes.rename.input, { id: group.id, name: group.name });
  const { run, ...state } = useRenameGroup();
  const save = form.submit(async (values) => {
    if (await run(values, { done: 'Group renamed', onError: form.showError })) onSaved();
  });
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Group name"
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <Button label="Save name" onPress={save} {...state} />
    </>
  );
}
