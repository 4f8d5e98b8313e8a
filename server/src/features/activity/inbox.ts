import type { Activity as ActivityView } from '@bwalo/core/api/activity';
import type { PageQuery } from '@bwalo/core/api/route';
import sql, { empty } from 'sql-template-tag';
import { LessThanOrEqual } from 'typeorm';
import { pageLimit, readCursor, timeCursor, toPage } from '../../db/page';
import { selectRow, selectRows } from '../../db/query';
import type { PlayerCtx, PlayerTx } from '../../runtime/context';
import { Activity } from './Activity';
import { gatheringNeeds } from './hooks';
import { withActor } from './notify';

type ActivityRow = Omit<ActivityView, 'createdAt'> & { createdAt: Date; actorName: string | null };

export async function listActivity(ctx: PlayerCtx, { cursor, limit }: PageQuery) {
  const before = readCursor(cursor, timeCursor);
  const rows = await selectRows<ActivityRow>(
    ctx,
    sql`SELECT id, kind, title, detail, is_read AS "isRead", created_at AS "createdAt",
          json_build_object('type', link_type, 'id', link_id) AS link,
          (SELECT name FROM users WHERE id = actor_id) AS "actorName"
        FROM activities WHERE user_id = ${ctx.me.id}
          ${before ? sql`AND (created_at, id) < (${before[0]}, ${before[1]})` : empty}
        ORDER BY created_at DESC, id DESC ${pageLimit(limit)}`,
  );
  return toPage(
    rows,
    limit,
    (row) => [row.createdAt, row.id],
    ({ actorName, ...row }) => ({
      ...row,
      title: withActor(actorName, row.title),
      createdAt: row.createdAt.toISOString(),
    }),
  );
}

export async function markRead(tx: PlayerTx, { upTo }: { upTo: string }): Promise<void> {
  const seen = { userId: tx.me.id, isRead: false, createdAt: LessThanOrEqual(new Date(upTo)) };
  await tx.db.update(Activity, seen, { isRead: true });
}

export async function getAttention(ctx: PlayerCtx) {
  // The unread ones are the newest, and the badge stops at 99+.
  const counted = await selectRow<{ unread: number }>(
    ctx,
    sql`SELECT count(*) FILTER (WHERE NOT is_read) AS unread FROM (
          SELECT is_read FROM activities WHERE user_id = ${ctx.me.id}
          ORDER BY created_at DESC LIMIT 100) newest`,
  );
  return { unread: counted?.unread ?? 0, needs: (await gatheringNeeds.fire(ctx)).flat() };
}
