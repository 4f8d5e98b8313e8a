import type { findRoutes, Four } from '@bwalo/core/api/find';
import type { Input } from '@bwalo/core/api/route';
import sql from 'sql-template-tag';
import { isoTime, lock, selectRow } from '../../db/query';
import type { PlayerCtx, PlayerTx } from '../../runtime/context';
import { badField } from '../../runtime/refusal';
import { Group } from '../chat/entities';
import { createGroup } from '../chat/groups';
import { lockGroup } from '../chat/lockGroup';
import { setMembers } from '../chat/members';
import { sendMessage } from '../chat/messages';
import { blockBetween, playerColumns } from '../players/directory';
import { showsAvailability } from './overlaps';

// It holds no player's name, which would outlive their account. Members can rename the chat.
const CHAT_NAME = 'Regular four';

const nextFreeTime = (ctx: PlayerCtx) => sql`(
  SELECT json_build_object('from', ${isoTime(sql`starts_at`)}, 'to', ${isoTime(sql`ends_at`)})
  FROM availabilities WHERE user_id = u.id AND ends_at > ${ctx.now} AND ${showsAvailability(ctx)}
  ORDER BY starts_at LIMIT 1)`;

/** The four is its chat's membership, so someone who leaves the chat leaves the four. */
export async function getFour(ctx: PlayerCtx): Promise<Four> {
  const { id } = ctx.me;
  const four = await selectRow<Four>(
    ctx,
    sql`SELECT g.id AS "groupId", (SELECT coalesce(json_agg(regular), '[]') FROM (
          SELECT ${playerColumns(id)}, ${nextFreeTime(ctx)} AS "nextFree"
          FROM group_members member JOIN users u ON u.id = member.user_id
          WHERE member.group_id = g.id AND u.id <> ${id} AND u.city IS NOT NULL
            AND u.suspended_at IS NULL AND NOT ${blockBetween(sql`u.id`, id)}
          ORDER BY member.added_at, u.search_name) regular) AS players
        FROM groups g WHERE g.owner_id = ${id} AND g.is_regular_four`,
  );
  return four ?? { groupId: null, players: [] };
}

export async function setFour(tx: PlayerTx, { playerIds }: Input<typeof findRoutes.setFour>) {
  const ownerId = tx.me.id;
  if (playerIds.includes(ownerId)) throw badField('playerIds', "You're in your four already.");
  await lock(tx, `four:${ownerId}`);
  const group = await tx.db.findOneBy(Group, { ownerId, isRegularFour: true });
  if (group) await setMembers(tx, await lockGroup(tx, group.id), playerIds);
  else if (playerIds.length > 0) {
    await createGroup(tx, { name: CHAT_NAME, memberIds: playerIds, isRegularFour: true });
  }
  return getFour(tx);
}

/** Posts the card of a match made by Invite all, unless none of the four is left in it. */
export async function tellFour(
  tx: PlayerTx,
  { matchId, groupId, userIds }: { matchId: string; groupId: string; userIds: string[] },
): Promise<void> {
  const four = await getFour(tx);
  if (four.groupId === groupId && four.players.some(({ id }) => userIds.includes(id))) {
    await sendMessage(tx, { groupId, matchId });
  }
}
