import { chatRoutes } from '@bwalo/core/api/chat';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../../runtime/feature';
import { deletingAccount } from '../players/hooks';
import { Group, GroupMember, Message } from './entities';
import { forgetPlayer } from './forgetPlayer';
import { createGroup, leaveGroup, renameGroup } from './groups';
import { addMembers, removeMember } from './members';
import { deleteMessage, markRead, sendMessage } from './messages';
import { serveChatEvents } from './socketEvents';
import { getGroup, getMatchCard, listGroups, listMessages } from './views';

export const chat: Feature = {
  entities: [Group, GroupMember, Message],
  endpoints: [
    endpoint(chatRoutes.list, listGroups),
    endpoint(chatRoutes.create, createGroup),
    endpoint(chatRoutes.get, getGroup),
    endpoint(chatRoutes.rename, renameGroup),
    endpoint(chatRoutes.addMembers, addMembers),
    endpoint(chatRoutes.removeMember, removeMember),
    endpoint(chatRoutes.leave, leaveGroup),
    endpoint(chatRoutes.messages, listMessages),
    endpoint(chatRoutes.send, sendMessage),
    endpoint(chatRoutes.deleteMessage, deleteMessage),
    endpoint(chatRoutes.markRead, markRead),
    endpoint(chatRoutes.matchCard, getMatchCard),
  ],
  listeners: [deletingAccount.on(forgetPlayer)],
  onSocket: serveChatEvents,
};
