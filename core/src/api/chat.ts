import { z } from 'zod';
import { byId, id, instant, line, paragraphs } from './fields';
import { matchSummary } from './matches';
import { photoUrl } from './media';
import { player } from './players';
import { nothing, pageOf, pageQuery, route } from './route';

export const MAX_GROUP_SIZE = 100;
const MAX_MESSAGE_LENGTH = 2000;

const message = z.object({
  id,
  groupId: id,
  senderId: id,
  senderName: z.string(),
  text: z.string().nullable(),
  photoUrl: z.string().nullable(),
  matchId: id.nullable(),
  /** In one group, sends and deletions never share a time, and times rise in commit order. */
  sentAt: instant,
  deletedAt: instant.nullable(),
});
export type Message = z.infer<typeof message>;

/** Where a chat stands, so that an app can tell whether it has missed anything. */
const head = z.object({
  /** The time of the latest send or deletion. */
  changedAt: instant,
  /** Differs once older messages have come into or gone out of the viewer's sight, as by a block. */
  edition: z.int(),
});
export type Head = z.infer<typeof head>;

const groupBasics = z.object({
  id,
  name: z.string(),
  isRegularFour: z.boolean(),
  /** The viewer has read what was sent up to this time. */
  readAt: instant,
  head,
});

const groupSummary = groupBasics.extend({
  lastMessage: message.nullable(),
  /** When the last message was sent, or else when the viewer joined. */
  activeAt: instant,
  /** Counted up to 100. */
  unread: z.int(),
});
export type GroupSummary = z.infer<typeof groupSummary>;

const group = groupBasics.extend({
  ownerId: id,
  /** The owner first, then by name. */
  members: z.array(player),
});
export type Group = z.infer<typeof group>;

const groupName = line(60, 'Give the group a name.');
const memberIds = z.array(id).max(MAX_GROUP_SIZE, `A group has at most ${MAX_GROUP_SIZE} members.`);

export const chatRoutes = {
  list: route('get', '/groups', {
    summary: "The player's groups, latest message first",
    input: pageQuery,
    output: pageOf(groupSummary),
  }),
  create: route('post', '/groups', {
    summary: 'Start a group with these other players',
    input: z.object({ name: groupName, memberIds: memberIds.default([]) }),
    output: group,
  }),
  get: route('get', '/groups/:id', { summary: 'One group', input: byId, output: group }),
  rename: route('patch', '/groups/:id', {
    summary: 'Rename a group',
    input: z.object({ id, name: groupName }),
    output: group,
  }),
  addMembers: route('post', '/groups/:id/members', {
    summary: 'Add players, who see what is sent from now on',
    input: z.object({ id, memberIds }),
    output: group,
  }),
  removeMember: route('delete', '/groups/:id/members/:userId', {
    summary: 'Remove a member, as the owner',
    input: z.object({ id, userId: id }),
    output: group,
  }),
  leave: route('post', '/groups/:id/leave', {
    summary: 'Leave a group; it is deleted when its last member goes',
    input: byId,
    output: nothing,
  }),
  messages: route('get', '/groups/:groupId/messages', {
    summary:
      'Messages, newest first; with `after`, all that was sent or deleted since, oldest first. The cursor is a time',
    input: pageQuery.extend({ groupId: id, cursor: instant.optional(), after: instant.optional() }),
    output: pageOf(message).extend({ head }),
  }),
  send: route('post', '/groups/:groupId/messages', {
    summary: 'Send text, a photo or a match card. Repeating an `id` sends nothing more',
    input: z.object({
      id: id.optional(),
      groupId: id,
      text: paragraphs(MAX_MESSAGE_LENGTH).nullish(),
      photoUrl: photoUrl.nullish(),
      matchId: id.nullish(),
    }),
    output: message,
  }),
  deleteMessage: route('delete', '/messages/:id', {
    summary: "Delete one's own message for everyone",
    input: byId,
    output: message,
  }),
  markRead: route('post', '/groups/:groupId/read', {
    summary: 'Mark messages as read, up to a time',
    input: z.object({ groupId: id, upTo: instant }),
    output: nothing,
  }),
  matchCard: route('get', '/matches/:id/card', {
    summary: 'A match as its card in a chat shows it',
    input: byId,
    output: matchSummary,
  }),
};
