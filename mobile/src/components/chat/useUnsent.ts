import { useMemo } from 'react';
import { useSendMessage } from '@/hooks/api/chat';
import type { MessageInput } from '@/store/messages';
import type { QueuedWrite } from '@/store/queueSlice';

export type Unsent = QueuedWrite<MessageInput>;

/** A group's messages that are still in the queue, oldest first. */
export function useUnsent(groupId: string): Unsent[] {
  const { queued } = useSendMessage();
  return useMemo(() => queued.filter(({ input }) => input.groupId === groupId), [queued, groupId]);
}
