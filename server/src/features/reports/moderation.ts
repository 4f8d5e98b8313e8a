import type { ReportTarget } from '@bwalo/core/api/reports';
import { IsNull } from 'typeorm';
import type { Tx } from '../../runtime/context';
import { playerRoom } from '../../runtime/live';
import { notFound } from '../../runtime/refusal';
import { User } from '../players/entities';
import { removingReported } from './hooks';
import { Report } from './Report';
import { describeTarget } from './reporting';

export type PlayerKey = { id: string } | { phone: string };

const OPEN = { outcome: IsNull() };

export async function dismissReport(tx: Tx, id: string): Promise<void> {
  const { affected } = await tx.db.update(Report, { ...OPEN, id }, { outcome: 'dismissed' });
  if (!affected) throw notFound('open report');
}

export async function removeContent(tx: Tx, target: ReportTarget): Promise<void> {
  await describeTarget(tx, target);
  await removingReported.fire(tx, target);
  await tx.db.update(Report, { ...OPEN, targetId: target.id }, { outcome: 'removed' });
}

async function setSuspension(tx: Tx, key: PlayerKey, suspendedAt: Date | null): Promise<User> {
  const player = await tx.db.findOneBy(User, { ...key, deletedAt: IsNull() });
  if (!player) throw notFound('player');
  await tx.db.update(User, { id: player.id }, { suspendedAt });
  return player;
}

export async function suspendPlayer(tx: Tx, key: PlayerKey): Promise<User> {
  const player = await setSuspension(tx, key, tx.now);
  await tx.db.update(Report, { ...OPEN, targetId: player.id }, { outcome: 'suspended' });
  // Unlike the server's, the adapter's call can be awaited, so the command outlives the message.
  const rooms = new Set([playerRoom(player.id)]);
  tx.afterCommit(() => tx.io.of('/').adapter.disconnectSockets({ rooms, except: new Set() }, true));
  return player;
}

export const reinstatePlayer = (tx: Tx, key: PlayerKey) => setSuspension(tx, key, null);
