import sql from 'sql-template-tag';
import { columnsOf, lock, selectRow } from '../../db/query';
import type { PlayerTx } from '../../runtime/context';
import { blockBetween } from '../players/directory';
import { Group } from './entities';
import { notAMember } from './views';

export interface LockedGroup extends Group {
  /** Longest-standing first. */
  memberIds: string[];
  /** The members whom the player's messages reach, the player included. */
  audience: string[];
}

/** Locks a group, whether or not the player is in it. The lock guards its members and messages too. */
export async function lockAnyGroup(tx: PlayerTx, id: string): Promise<LockedGroup> {
  await lock(tx, id);
  const group = await selectRow<LockedGroup>(
    tx,
    sql`SELECT ${columnsOf(tx, Group, 'g')}, members.* FROM groups g, LATERAL (
          SELECT array_agg(u.id ORDER BY added_at, u.id) AS "memberIds", coalesce(array_agg(u.id) FILTER (
            WHERE u.suspended_at IS NULL AND NOT ${blockBetween(sql`u.id`, tx.me.id)}), '{}') AS audience
          FROM group_members JOIN users u ON u.id = user_id WHERE group_id = g.id) members
        WHERE g.id = ${id}`,
  );
  if (!group) throw notAMember();
  return group;
}

/** Locks a group that the player is in. Take a match's lock first, if one is needed. */
export async function lockGroup(tx: PlayerTx, id: string): Promise<LockedGroup> {
  const group = await lockAnyGroup(tx, id);
  if (!group.memberIds.includes(tx.me.id)) throw notAMember();
  return group;
}
