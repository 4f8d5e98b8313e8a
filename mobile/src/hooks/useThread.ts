import type { Group, Head, Message } from '@bwalo/core/api/chat';
import { changeTimeOf, isBehind, laterOf, messagesToShow } from '@bwalo/core/rules/thread';
import { SECOND } from '@bwalo/core/rules/time';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { ApiError } from '@/services/http';
import type { RemoteList } from '@/shared/remote';
import { useAppDispatch, useAppSelector, useClients, useIsOnline } from '@/store';
import { threadOf } from '@/store/chatSlice';
import { fetchMissed, fetchOlder } from '@/store/fetchMessages';
import { markRead } from '@/store/messages';
import { useMe } from './api/me';

// Events from two server processes can pass each other, and then the gap closes by itself.
const GAP_PATIENCE = SECOND;

export type OpenGroup = Pick<Group, 'id' | 'name' | 'head' | 'readAt'>;

interface OpenThread extends RemoteList<Message> {
  isCaughtUp: boolean;
  /** How far the player had read when they opened it. */
  wasReadAt: string;
}

/** An open chat's messages, newest first: kept in step with the server, and marked as read. */
export function useThread(group: OpenGroup): OpenThread {
  const { id: groupId } = group;
  const dispatch = useAppDispatch();
  const { socket } = useClients().live;
  const me = useMe();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const thread = useAppSelector(({ chats }) => threadOf(chats, groupId));
  const [error, setError] = useState<ApiError>();
  const [wasReadAt] = useState(laterOf(group.readAt, thread.readAt));

  const catchUp = useCallback(
    (latest?: Head) => dispatch(fetchMissed(groupId, latest)).then(setError),
    [dispatch, groupId],
  );

  useEffect(() => void catchUp(group.head), [catchUp, group.head, isOnline]);

  useEffect(() => {
    const join = () => socket.emit('group:join', { groupId }, ({ data }) => void catchUp(data));
    if (socket.connected) join();
    socket.on('connect', join);
    return () => void socket.off('connect', join);
  }, [socket, groupId, catchUp]);

  const { head, olderCursor } = thread;
  const gapAfter = thread.messages.some((one) => head && changeTimeOf(one) > head.changedAt)
    ? head?.changedAt
    : undefined;
  useEffect(() => {
    if (!gapAfter) return;
    const timer = setTimeout(() => void catchUp(), GAP_PATIENCE);
    return () => clearTimeout(timer);
  }, [gapAfter, catchUp]);

  const messages = useMemo(() => messagesToShow(thread), [thread]);
  const received = messages.find(({ senderId }) => senderId !== me.id)?.sentAt;
  const toMark = head && isFocused && received && received > group.readAt ? received : undefined;
  useEffect(() => {
    if (toMark) dispatch(markRead(groupId, toMark));
  }, [dispatch, groupId, toMark, isOnline]);

  return {
    // Offline, what came by the socket is worth showing even if the chat was never opened.
    data: head || (error && messages.length > 0) ? messages : undefined,
    error,
    isCaughtUp: !isBehind(thread, group.head),
    wasReadAt,
    refresh: () => catchUp(),
    hasMore: !!olderCursor,
    loadMore: () => {
      if (olderCursor) void dispatch(fetchOlder(groupId, olderCursor)).then(setError);
    },
  };
}
