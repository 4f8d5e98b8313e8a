import { SECOND } from '@bwalo/core/rules/time';
import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useAppDispatch, useAppSelector } from '@/store';
import { draftKept } from '@/store/chatSlice';

/** What is being typed to a group, kept for the player's return. An edit leaves that draft alone. */
export function useDraftText(groupId: string, edited?: string) {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(({ chats }) => chats.drafts[groupId]);
  const [text, setText] = useState(edited ?? draft ?? '');
  const keep = useDebouncedCallback(
    (typed: string) => dispatch(draftKept({ groupId, text: typed })),
    SECOND,
  );
  useEffect(() => () => void keep.flush(), [keep]);

  function change(typed: string) {
    setText(typed);
    if (edited !== undefined) return;
    keep(typed);
    // At once, or a message that was just sent could come back as a draft.
    if (!typed) keep.flush();
  }
  return [text, change] as const;
}
