import { chatRoutes, type Group } from '@bwalo/core/api/chat';
import type { Topic } from '@bwalo/core/api/live';
import { summaryNow } from '@bwalo/core/rules/thread';
import { useAppSelector } from '@/store';
import { messageHeard, threadOf } from '@/store/chatSlice';
import { defineList, defineRead } from './define/reads';
import { defineQueuedWrite, defineWrite } from './define/writes';
import { useMe } from './me';

const topics: Topic[] = ['Groups'];

export const useGroups = defineList(chatRoutes.list, { topics, offline: true });
export const useGroup = defineRead(chatRoutes.get, { topics, offline: true });
export const useMatchCard = defineRead(chatRoutes.matchCard, {
  topics: ['Matches'],
  offline: true,
});

/** The groups, with last messages and unread counts that follow the socket without a refetch. */
export function useChats() {
  const list = useGroups({});
  const me = useMe();
  const chats = useAppSelector((state) => state.chats);
  const data = list.data
    ?.map((group) => summaryNow(group, threadOf(chats, group.id), me.id))
    .sort((a, b) => (a.activeAt < b.activeAt ? 1 : -1));
  return { ...list, data };
}

const changesGroup = {
  changes: topics,
  shows: (group: Group) => useGroup.entry({ id: group.id }, group),
};

export const useCreateGroup = defineWrite(chatRoutes.create, changesGroup);
export const useRenameGroup = defineWrite(chatRoutes.rename, changesGroup);
export const useAddMembers = defineWrite(chatRoutes.addMembers, changesGroup);
export const useRemoveMember = defineWrite(chatRoutes.removeMember, changesGroup);
export const useLeaveGroup = defineWrite(chatRoutes.leave, { changes: topics });

export const useSendMessage = defineQueuedWrite(chatRoutes.send, { changes: [] });
export const useDeleteMessage = defineWrite(chatRoutes.deleteMessage, {
  changes: [],
  shows: (message) => messageHeard({ message }),
});
