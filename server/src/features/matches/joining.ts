import { DAY, later } from '@bwalo/core/rules/time';
import sql from 'sql-template-tag';
import { MoreThan } from 'typeorm';
import { selectRow } from '../../db/query';
import type { PlayerTx } from '../../runtime/context';
import { forbidden, limitReached } from '../../runtime/refusal';
import { Activity } from '../activity/Activity';
import { blockBetween } from '../players/directory';
import type { Match } from './entities';

const JOINS_OF_ONE_MATCH_A_DAY = 10;

export const JOINED = { kind: 'added', title: 'joined your match' } as const;

/** The reasons against a join that the match itself doesn't show. */
export async function checkWelcome(tx: PlayerTx, match: Match): Promise<void> {
  const objector = await selectRow(
    tx,
    sql`SELECT 1 FROM seats s JOIN users u ON u.id = s.user_id
        WHERE s.match_id = ${match.id} AND s.is_active AND s.guest_name IS NULL
          AND (${blockBetween(sql`u.id`, tx.me.id)}
            OR (u.id = ${match.organiserId} AND u.suspended_at IS NOT NULL))`,
  );
  if (objector) throw forbidden("You can't join this match.");

  // Each join and each leaving rings everyone's bell.
  const joinsToday = await tx.db.countBy(Activity, {
    ...JOINED,
    userId: match.organiserId,
    actorId: tx.me.id,
    linkId: match.id,
    createdAt: MoreThan(later(tx.now, -DAY)),
  });
  if (joinsToday >= JOINS_OF_ONE_MATCH_A_DAY) {
    throw limitReached(`You can join one match ${JOINS_OF_ONE_MATCH_A_DAY} times a day.`);
  }
}
