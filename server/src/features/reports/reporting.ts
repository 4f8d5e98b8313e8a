import { REPORTED_NOUNS, type reportRoutes, type ReportTarget } from '@bwalo/core/api/reports';
import type { Input } from '@bwalo/core/api/route';
import { DAY, later } from '@bwalo/core/rules/time';
import { IsNull, MoreThan, Not } from 'typeorm';
import { insertIfNew, lock, newId } from '../../db/query';
import type { PlayerTx, Tx } from '../../runtime/context';
import { badField, limitReached, notFound } from '../../runtime/refusal';
import { User } from '../players/entities';
import { describingReported } from './hooks';
import { Report } from './Report';

const REPORTS_A_DAY = 20;

export async function describeTarget(tx: Tx, target: ReportTarget) {
  const found = (await describingReported.fire(tx, target)).find(Boolean);
  if (!found) throw notFound(REPORTED_NOUNS[target.type]);
  return found;
}

export async function describePlayer(tx: Tx, { type, id }: ReportTarget) {
  const player = type === 'player' && (await tx.db.findOneBy(User, { id, city: Not(IsNull()) }));
  return player ? { ownerId: id, excerpt: player.name } : undefined;
}

/** A second report of the same thing, while the first is open, adds nothing. */
export async function createReport(tx: PlayerTx, input: Input<typeof reportRoutes.create>) {
  const { type, id, reason, note } = input;
  const reporterId = tx.me.id;
  const { ownerId, excerpt } = await describeTarget(tx, { type, id });
  if (ownerId === reporterId) throw badField('id', "You can't report yourself.");

  await lock(tx, `limits:${reporterId}`);
  const today = { reporterId, createdAt: MoreThan(later(tx.now, -DAY)) };
  if ((await tx.db.countBy(Report, today)) >= REPORTS_A_DAY) {
    throw limitReached(`You can send ${REPORTS_A_DAY} reports a day.`);
  }
  await insertIfNew(tx, Report, {
    id: newId(),
    reporterId,
    targetType: type,
    targetId: id,
    ownerId,
    excerpt,
    reason,
    note,
    outcome: null,
    createdAt: tx.now,
  });
}

export async function forgetReports(tx: Tx, { id }: { id: string }): Promise<void> {
  await tx.db.delete(Report, [{ reporterId: id }, { ownerId: id }]);
}
