import type { chatRoutes, Message as MessageView } from '@bwalo/core/api/chat';
import type { Input } from '@bwalo/core/api/route';
import { photoNameIn } from '@bwalo/core/rules/photos';
import { groupDigits, tidyLine } from '@bwalo/core/rules/text';
import { DAY, later } from '@bwalo/core/rules/time';
import sql from 'sql-template-tag';
import { insertIfNew, newId, selectRow, updateRow } from '../../db/query';
import type { PlayerTx } from '../../runtime/context';
import { playerRoom } from '../../runtime/live';
import { badField, conflict, forbidden, limitReached, notFound } from '../../runtime/refusal';
import { urlOfPhoto } from '../media/files';
import { attachPhotos, deletePhotos } from '../media/photos';
import { Message } from './entities';
import { lockAnyGroup, type LockedGroup, lockGroup } from './lockGroup';
import { notAMember } from './views';

const MESSAGES_A_DAY = 2000;

const viewOfOwn = (tx: PlayerTx, { photoName, ...message }: Message): MessageView => ({
  ...message,
  senderName: tx.me.name,
  photoUrl: photoName && urlOfPhoto(tx, photoName),
  sentAt: message.sentAt.toISOString(),
  deletedAt: message.deletedAt?.toISOString() ?? null,
});

/**
 * Now, or just after the group's last change if the clock hasn't passed it. It is taken under the
 * group's lock, so "everything after the last time I saw" can never skip a change.
 */
const nextChangeTime = ({ now }: PlayerTx, { changedAt }: LockedGroup) =>
  now > changedAt ? now : later(changedAt, 1);

/** It goes to whoever is a member as it commits, so a removed one is cut off on every process. */
async function publish(tx: PlayerTx, group: LockedGroup, message: Message): Promise<MessageView> {
  const changedAt = message.deletedAt ?? message.sentAt;
  await selectRow(tx, sql`UPDATE groups SET changed_at = ${changedAt} WHERE id = ${group.id}`);
  const view = viewOfOwn(tx, message);
  const rooms = [tx.me.id, ...group.audience].map(playerRoom);
  const event = message.deletedAt ? 'message:deleted' : 'message:new';
  tx.afterCommit(() => tx.io.to(rooms).emit(event, view, group.changedAt.toISOString()));
  return view;
}

async function checkSent(tx: PlayerTx, { matchId }: Message): Promise<void> {
  const found = await selectRow<{ sentToday: number; hasMatch: boolean }>(
    tx,
    sql`SELECT count(*) AS "sentToday", EXISTS (SELECT FROM matches WHERE id = ${matchId}) AS "hasMatch"
        FROM messages WHERE sender_id = ${tx.me.id} AND sent_at > ${later(tx.now, -DAY)}`,
  );
  if (matchId && !found?.hasMatch) throw badField('matchId', "We can't find that match.");
  if (found && found.sentToday > MESSAGES_A_DAY)
    throw limitReached(`You can send ${groupDigits(MESSAGES_A_DAY)} messages a day.`);
}

/** For the socket and REST alike. With a `matchId` it posts that match's card. */
export async function sendMessage(tx: PlayerTx, input: Input<typeof chatRoutes.send>) {
  const { id = newId(), groupId, photoUrl, matchId = null } = input;
  const text = input.text && tidyLine(input.text) ? input.text : null;
  if (!text && !photoUrl && !matchId) throw badField('text', 'Type a message first.');
  if (photoUrl && matchId) throw badField('matchId', 'Send a photo or a match, not both at once.');
  const photoName = photoNameIn(photoUrl ?? '') ?? null;

  const group = await lockGroup(tx, groupId);
  const identity = { id, groupId, senderId: tx.me.id };
  const sentAt = nextChangeTime(tx, group);
  const message: Message = { ...identity, text, photoName, matchId, sentAt, deletedAt: null };
  if (!(await insertIfNew(tx, Message, message))) {
    const first = await tx.db.findOneBy(Message, identity);
    if (!first) throw conflict('Another message has that id.');
    return viewOfOwn(tx, first);
  }
  await checkSent(tx, message);
  if (photoUrl) await attachPhotos(tx, id, [photoUrl], 'photoUrl');
  return publish(tx, group, message);
}

/** A player can take back what they sent even after leaving the group. */
export async function deleteMessage(tx: PlayerTx, { id }: { id: string }) {
  const message = await tx.db.findOneBy(Message, { id });
  if (!message) throw notFound('message');
  if (message.senderId !== tx.me.id) throw forbidden('You can delete only your own messages.');
  if (message.deletedAt) return viewOfOwn(tx, message);

  const group = await lockAnyGroup(tx, message.groupId);
  const deletedAt = nextChangeTime(tx, group);
  if (message.photoName) await deletePhotos(tx, [message.photoName]);
  await updateRow(tx, Message, message, { text: null, photoName: null, matchId: null, deletedAt });
  return publish(tx, group, message);
}

export async function markRead(tx: PlayerTx, input: Input<typeof chatRoutes.markRead>) {
  const marked = await selectRow(
    tx,
    sql`WITH marked AS (
          UPDATE group_members SET read_at = greatest(read_at, least(${new Date(input.upTo)}, g.changed_at))
          FROM groups g WHERE g.id = group_id AND group_id = ${input.groupId} AND user_id = ${tx.me.id}
          RETURNING 1) SELECT 1 FROM marked`,
  );
  if (!marked) throw notAMember();
}
