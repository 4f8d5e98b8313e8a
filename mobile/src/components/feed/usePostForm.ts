import { EMPTY_POST_MESSAGE, postText } from '@bwalo/core/api/posts';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useCreatePost } from '@/hooks/api/posts';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { usePhotoDrafts } from '@/hooks/usePhotoDrafts';
import { useZodForm } from '@/hooks/useZodForm';
import type { ScreenProps } from '@/navigation/screens';
import { useConfirm } from '@/shared/Confirm';
import { toast } from '@/shared/toast';
import { useAppDispatch, useAppSelector } from '@/store';
import { postDrafted } from '@/store/postDraftSlice';
import { summaryOf } from './summaryOf';

const schema = z.object({ text: postText, clubId: z.string().nullable() });

/** Writes a new post, kept as a draft at every change, or edits one that waits in the queue. */
export function usePostForm({ route: { params = {} }, navigation }: ScreenProps<'NewPost'>) {
  const { replaces } = params;
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const create = useCreatePost();
  const kept = useAppSelector(({ postDraft }) => postDraft.draft);
  const [initial] = useState(() => {
    const queued = create.queued.find(({ idempotencyKey }) => idempotencyKey === replaces);
    const blank = { id: randomUUID(), text: '', photoUrls: [], clubId: null };
    return { ...blank, ...(replaces ? queued?.input : kept), ...params };
  });

  const form = useZodForm(schema, { text: initial.text, clubId: initial.clubId });
  const [text, clubId] = useWatch({ control: form.control, name: ['text', 'clubId'] });
  const photos = usePhotoDrafts({ initial: initial.photoUrls });
  const photoUrls = photos.urls;
  const markSaved = useDiscardGuard(!!replaces && (form.formState.isDirty || photos.isChanged));

  // Once the queue has the post, a draft beside it could be posted a second time.
  const keepsDraft = useRef(!replaces);
  useEffect(() => {
    if (keepsDraft.current) dispatch(postDrafted({ text, clubId, photoUrls }));
  }, [dispatch, text, clubId, photoUrls]);

  function setDrafting(isDrafting: boolean) {
    if (replaces) return;
    keepsDraft.current = isDrafting;
    dispatch(postDrafted(isDrafting ? { ...form.getValues(), photoUrls } : null));
  }

  async function send(fields: z.output<typeof schema>) {
    if (!fields.text && photoUrls.length === 0) {
      return form.setError('text', { message: EMPTY_POST_MESSAGE }, { shouldFocus: true });
    }
    const input = { id: initial.id, ...fields, photoUrls };
    setDrafting(false);
    const sent = await create.run(input, {
      title: 'Your post',
      detail: summaryOf(input),
      form: { screen: 'NewPost', params: {} },
      replaces,
      done: 'Posted',
      onError: (error) =>
        navigation.isFocused() ? form.showError(error) : toast.error(error.message),
    });
    if (!sent) return setDrafting(true);
    markSaved();
    if (!navigation.isFocused()) return;
    if (sent === 'queued') navigation.popTo('Tabs', { screen: 'Feed' });
    else navigation.goBack();
  }

  async function discard() {
    const question = { title: 'Discard this draft?', action: 'Discard', cancel: 'Keep it' };
    if (!(await confirm({ ...question, isDestructive: true }))) return;
    setDrafting(false);
    navigation.goBack();
  }

  const hasDraft = !replaces && !!kept;
  const post = () => form.submit(send)();
  return { form, text, clubId, photos, post, busy: create.busy, hasDraft, discard };
}
