import sql from 'sql-template-tag';
import { selectRows, updateRow } from '../../db/query';
import type { PlayerTx } from '../../runtime/context';
import { refreshPlayers } from '../../runtime/live';
import { Group, Message } from './entities';
import { leaveGroup } from './groups';
import { lockAnyGroup } from './lockGroup';

/** Their messages go without trace, also from groups that they had left and from others' phones. */
export async function forgetPlayer(tx: PlayerTx): Promise<void> {
  const senderId = tx.me.id;
  const touched = await selectRows<{ id: string }>(
    tx,
    sql`SELECT group_id AS id FROM group_members WHERE user_id = ${senderId}
        UNION SELECT group_id FROM messages WHERE sender_id = ${senderId} ORDER BY 1`,
  );
  for (const { id } of touched) {
    const group = await lockAnyGroup(tx, id);
    await tx.db.delete(Message, { groupId: id, senderId });
    await updateRow(tx, Group, group, { edition: group.edition + 1 });
    refreshPlayers(tx, group.memberIds, ['Groups']);
    if (group.memberIds.includes(senderId)) await leaveGroup(tx, group);
  }
}
