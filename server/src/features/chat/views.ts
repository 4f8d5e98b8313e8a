import type {
  chatRoutes,
  Group as GroupView,
  GroupSummary,
  Head,
  Message as MessageView,
} from '@bwalo/core/api/chat';
import type { Input, PageQuery } from '@bwalo/core/api/route';
import { changeTimeOf } from '@bwalo/core/rules/thread';
import sql, { empty, type Sql } from 'sql-template-tag';
import { pageLimit, readCursor, timeCursor, toPage } from '../../db/page';
import { isoTime, selectRow, selectRows } from '../../db/query';
import type { PlayerCtx } from '../../runtime/context';
import { notFound, Refusal } from '../../runtime/refusal';
import { selectMatches } from '../matches/views';
import { urlOfPhoto } from '../media/files';
import { blockedWith, playerColumns } from '../players/directory';

// In these queries `g` is a group, `mine` the viewer's membership of it and `m` a message.

export const notAMember = () => new Refusal('not_found', "You aren't in this group.");

// OFFSET 0 has the blocks read once, however often the query uses them.
const membershipsOf = (viewerId: string) => sql`
  (SELECT ${blockedWith(viewerId)} AS ids OFFSET 0) blocked
  JOIN group_members mine ON mine.user_id = ${viewerId} JOIN groups g ON g.id = mine.group_id`;

const visibleMessages = sql`messages m
  WHERE m.group_id = g.id AND m.sent_at > mine.sees_after AND m.sender_id <> ALL (blocked.ids)`;

const messageJson = (ctx: PlayerCtx) => sql`json_build_object(
  'id', m.id, 'groupId', m.group_id, 'senderId', m.sender_id,
  'senderName', (SELECT name FROM users WHERE id = m.sender_id),
  'text', m.text, 'photoUrl', ${urlOfPhoto(ctx, '')}::text || m.photo_name, 'matchId', m.match_id,
  'sentAt', ${isoTime(sql`m.sent_at`)}, 'deletedAt', ${isoTime(sql`m.deleted_at`)})`;

const headColumn = sql`json_build_object(
  'changedAt', ${isoTime(sql`g.changed_at`)},
  'edition', hashtext(concat(
    g.edition, mine.added_at, ARRAY(SELECT DISTINCT unnest(blocked.ids) ORDER BY 1)))) AS head`;

const basicColumns = sql`g.id, g.name, g.is_regular_four AS "isRegularFour",
  ${isoTime(sql`mine.read_at`)} AS "readAt", ${headColumn}`;

async function selectAsMember<Row>(ctx: PlayerCtx, groupId: string, columns: Sql): Promise<Row> {
  const row = await selectRow<Row>(
    ctx,
    sql`SELECT ${columns} FROM ${membershipsOf(ctx.me.id)} WHERE g.id = ${groupId}`,
  );
  if (!row) throw notAMember();
  return row;
}

export const getHead = async (ctx: PlayerCtx, groupId: string) =>
  (await selectAsMember<{ head: Head }>(ctx, groupId, headColumn)).head;

export const getGroup = (ctx: PlayerCtx, { id }: { id: string }) =>
  selectAsMember<GroupView>(
    ctx,
    id,
    sql`${basicColumns}, g.owner_id AS "ownerId", (
      SELECT json_agg(member) FROM (
        SELECT ${playerColumns(ctx.me.id)} FROM group_members JOIN users u ON u.id = user_id
        WHERE group_id = g.id AND u.suspended_at IS NULL
        ORDER BY u.id <> g.owner_id, u.search_name) member) AS members`,
  );

export async function listGroups(ctx: PlayerCtx, { cursor, limit }: PageQuery) {
  const before = readCursor(cursor, timeCursor);
  const activeAt = sql`coalesce(latest.sent_at, mine.added_at)`;
  const rows = await selectRows<GroupSummary>(
    ctx,
    sql`SELECT ${basicColumns}, latest.message AS "lastMessage", ${isoTime(activeAt)} AS "activeAt", (
          SELECT count(*) FROM (
            SELECT FROM ${visibleMessages} AND m.sent_at > mine.read_at
              AND m.sender_id <> mine.user_id AND m.deleted_at IS NULL LIMIT 100) unread) AS unread
        FROM ${membershipsOf(ctx.me.id)} LEFT JOIN LATERAL (
          SELECT m.sent_at, ${messageJson(ctx)} AS message FROM ${visibleMessages}
          ORDER BY m.sent_at DESC LIMIT 1) latest ON true
        ${before ? sql`WHERE (${activeAt}, g.id) < (${before[0]}, ${before[1]})` : empty}
        ORDER BY ${activeAt} DESC, g.id DESC ${pageLimit(limit)}`,
  );
  return toPage(
    rows,
    limit,
    (group) => [group.activeAt, group.id],
    (group) => group,
  );
}

const sentBefore = (time: string | undefined, count: number) => sql`
  SELECT * FROM ${visibleMessages} ${time ? sql`AND m.sent_at < ${new Date(time)}` : empty}
  ORDER BY m.sent_at DESC LIMIT ${count}`;

const changedAfter = (time: string, count: number) => sql`
  (SELECT *, m.sent_at AS changed_at FROM ${visibleMessages}
     AND m.sent_at > ${new Date(time)} AND m.deleted_at IS NULL ORDER BY m.sent_at LIMIT ${count})
  UNION ALL
  (SELECT *, m.deleted_at FROM ${visibleMessages}
     AND m.deleted_at > ${new Date(time)} ORDER BY m.deleted_at LIMIT ${count})
  ORDER BY changed_at LIMIT ${count}`;

/** One statement reads the page and the head, so that the head covers exactly what the page saw. */
export async function listMessages(ctx: PlayerCtx, input: Input<typeof chatRoutes.messages>) {
  const { groupId, after, cursor, limit } = input;
  const wanted = after ? changedAfter(cursor ?? after, limit + 1) : sentBefore(cursor, limit + 1);
  const { head, found } = await selectAsMember<{ head: Head; found: MessageView[] }>(
    ctx,
    groupId,
    sql`${headColumn}, to_json(ARRAY(SELECT ${messageJson(ctx)} FROM (${wanted}) m)) AS found`,
  );
  const last = found.length > limit ? found[limit - 1] : undefined;
  const nextCursor = last ? (after ? changeTimeOf(last) : last.sentAt) : null;
  return { items: found.slice(0, limit), nextCursor, head };
}

export async function getMatchCard(ctx: PlayerCtx, { id }: { id: string }) {
  const [match] = await selectMatches(ctx, sql`SELECT ${id}::uuid`);
  if (!match) throw notFound('match');
  return match;
}
