import type { Need } from '@bwalo/core/api/activity';
import type { Score } from '@bwalo/core/api/matches';
import { formatSets, winnerOf } from '@bwalo/core/rules/score';
import { formatTimeLeft, TIME_TO_CONFIRM, timeLeftToConfirm } from '@bwalo/core/rules/scoring';
import type { Team } from '@bwalo/core/rules/seats';
import { later } from '@bwalo/core/rules/time';
import sql from 'sql-template-tag';
import { selectRows } from '../../db/query';
import type { PlayerCtx } from '../../runtime/context';

/** Scores from the other team in the player's last 100 matches, soonest to expire first. */
export async function scoresToConfirm(ctx: PlayerCtx): Promise<Need[]> {
  const rows = await selectRows<{ id: string; score: Score; team: Team; enteredBy: string }>(
    ctx,
    sql`SELECT m.id, m.score, mine.team, (SELECT name FROM users WHERE id = theirs.user_id) AS "enteredBy"
        FROM (
          SELECT match_id, team FROM seats WHERE user_id = ${ctx.me.id} AND is_active
            AND start <= ${ctx.now} AND guest_name IS NULL ORDER BY start DESC LIMIT 100
        ) mine JOIN matches m ON m.id = mine.match_id
          JOIN seats theirs ON theirs.match_id = m.id AND theirs.is_active AND theirs.team <> mine.team
        WHERE m.status = 'pending_confirmation' AND theirs.user_id::text = m.score->>'enteredBy'
          AND (m.score->>'enteredAt')::timestamptz > ${later(ctx.now, -TIME_TO_CONFIRM)}
        ORDER BY m.score->>'enteredAt' LIMIT 5`,
  );
  return rows.map(({ id, score, team, enteredBy }) => ({
    action: 'review',
    personName: enteredBy,
    title: `Confirm ${formatSets(score.sets, team)}`,
    detail: [
      winnerOf(score.sets) === team ? 'You won' : 'You lost',
      formatTimeLeft(timeLeftToConfirm(score, ctx.now)),
    ].join(' · '),
    link: { type: 'match', id },
  }));
}
