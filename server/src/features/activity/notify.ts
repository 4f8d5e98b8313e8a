import type { ActivityKind, Link } from '@bwalo/core/api/activity';
import { firstName } from '@bwalo/core/rules/text';
import { insertRows, newId } from '../../db/query';
import type { Tx } from '../../runtime/context';
import { playerRoom, refreshPlayers } from '../../runtime/live';
import { Activity } from './Activity';

export interface Notice {
  kind: ActivityKind;
  /** Their first name starts the title. A player's isn't stored, so deletion takes it away. */
  actor?: { id: string | null; name: string };
  title: string;
  detail: string;
  link: Link;
  /** Also shows as a toast in an open app. */
  alert?: boolean;
}

export const withActor = (name: string | null | undefined, title: string) =>
  name ? `${firstName(name)}${title.startsWith("'s ") ? '' : ' '}${title}` : title;

/** Puts a notice behind each player's bell. A null id, as a guest has, is passed over. */
export async function notify(tx: Tx, userIds: (string | null)[], notice: Notice): Promise<void> {
  const { kind, actor, detail, link } = notice;
  const recipients = [...new Set(userIds)].filter((userId) => userId !== null);
  if (recipients.length === 0) return;

  const title = withActor(actor?.name, notice.title);
  const rows = recipients.map((userId) => ({
    id: newId(),
    userId,
    kind,
    actorId: actor?.id ?? null,
    title: actor?.id ? notice.title : title,
    detail,
    linkType: link.type,
    linkId: link.id,
    isRead: false,
    createdAt: tx.now,
  }));
  await insertRows(tx, Activity, rows);
  refreshPlayers(tx, recipients, ['Activity']);
  if (notice.alert) {
    tx.afterCommit(() => tx.io.to(recipients.map(playerRoom)).emit('alert', { kind, title }));
  }
}
