import { formatHours } from '@bwalo/core/rules/freeTime';
import { formatDay } from '@bwalo/core/rules/time';
import { randomUUID } from 'expo-crypto';
import { findTab } from '@/components/find/findTab';
import { newWindowDraft, windowFormSchema } from '@/components/find/windowDraft';
import { WindowFields } from '@/components/find/WindowFields';
import { usePostWindow, useWindows } from '@/hooks/api/find';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useNow } from '@/hooks/useNow';
import { useSearchCity } from '@/hooks/useSearchCity';
import { useZodForm } from '@/hooks/useZodForm';
import type { ScreenProps } from '@/navigation/screens';
import { Button } from '@/shared/Button';
import { ScrollBody } from '@/shared/ScrollBody';
import { StackScreen } from '@/shared/StackScreen';

export function FreeTimeScreen({ route, navigation }: ScreenProps<'FreeTime'>) {
  const { id, draft, replaces } = route.params ?? {};
  const others = useWindows().data?.filter((posted) => posted.id !== id) ?? [];
  const blank = newWindowDraft(useSearchCity(), others, useNow());
  const form = useZodForm(windowFormSchema, draft ?? blank);
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const post = usePostWindow();

  const save = form.submit(async (fields) => {
    const windowId = id ?? randomUUID();
    const saved = await post.run(
      { id: windowId, ...fields },
      {
        title: `Free time in ${fields.city}`,
        detail: `${formatDay(fields.from)} · ${formatHours(fields)}`,
        form: { screen: 'FreeTime', params: { id, draft: { ...form.getValues() } } },
        replaces,
        done: 'Your time is posted',
        onError: form.showError,
      },
    );
    if (!saved) return;
    markSaved();
    navigation.popTo('Tabs', findTab({ segment: 'available', windowId }));
  });

  return (
    <StackScreen
      title={id ? 'Change your time' : 'Post a time'}
      subtitle="See who else is free then"
      footer={<Button label={id ? 'Save changes' : 'Post'} busy={post.busy} onPress={save} />}
    >
      <ScrollBody>
        <WindowFields control={form.control} others={others} />
      </ScrollBody>
    </StackScreen>
  );
}
