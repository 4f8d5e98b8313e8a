import { chatRoutes, type GroupSummary, type Message } from '@bwalo/core/api/chat';
import type { Page, Request } from '@bwalo/core/api/route';
import { describeMessage } from '@bwalo/core/rules/thread';
import { randomUUID } from 'expo-crypto';
import type { Thunk } from '.';
import { messageHeard, threadRead } from './chatSlice';
import { markStale } from './markStale';
import { type QueuedWrite, writeQueued } from './queueSlice';
import { savedAnswer } from './savedSlice';
import { sendQueue } from './sendQueue';

export type MessageInput = Request<typeof chatRoutes.send>;
type Content = Pick<MessageInput, 'text' | 'photoUrl' | 'matchId'>;

/** Every message goes through the queue, online too: it shows at once, and outlives the app. */
export const queueMessage =
  (group: { id: string; name: string }, content: Content, replaces?: string): Thunk =>
  (dispatch) => {
    const id = randomUUID();
    const write: QueuedWrite<MessageInput> = {
      method: chatRoutes.send.method,
      path: chatRoutes.send.path,
      input: { id, groupId: group.id, ...content },
      idempotencyKey: id,
      changes: [],
      title: `Message to ${group.name}`,
      detail: describeMessage(content),
      form: content.matchId ? undefined : { screen: 'Chat', params: { id: group.id } },
    };
    dispatch(writeQueued({ write, replaces }));
    void dispatch(sendQueue());
  };

export const hearMessage =
  (message: Message, previousAt: string): Thunk =>
  (dispatch, getState) => {
    dispatch(messageHeard({ message, previousAt }));
    const firstPage = savedAnswer(getState().saved, { path: chatRoutes.list.path, input: {} });
    const listed = (firstPage as Page<GroupSummary> | undefined)?.items;
    if (!listed?.some(({ id }) => id === message.groupId)) dispatch(markStale(['Groups']));
  };

/** If the server doesn't get this, it is told again the next time that the chat is open. */
export const markRead =
  (groupId: string, upTo: string): Thunk =>
  (dispatch, getState, { live }) => {
    const { method, path } = chatRoutes.markRead;
    dispatch(threadRead({ groupId, upTo }));
    if (getState().app.isOnline) void live.send({ method, path, input: { groupId, upTo } });
  };
