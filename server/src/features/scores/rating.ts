import { formatRating } from '@bwalo/core/rules/level';
import {
  formatChange,
  ratePlayer,
  type RatingChange,
  withoutChange,
} from '@bwalo/core/rules/rating';
import type { Team } from '@bwalo/core/rules/seats';
import sql from 'sql-template-tag';
import { insertRows, newId, selectRows } from '../../db/query';
import type { Ctx, Tx } from '../../runtime/context';
import { refreshPlayers } from '../../runtime/live';
import { notify } from '../activity/notify';
import { describeMatch } from '../matches/bill';
import type { LockedMatch } from '../matches/lockMatch';
import { RatingEvent } from './RatingEvent';

/** Where a player's chain of events ends. */
interface ChainEnd extends Pick<RatingEvent, 'userId' | 'number' | 'wins'> {
  rating: number;
  ratingMatches: number;
}

/** Locks in id order, so that matches which share players wait in turn and never deadlock. */
async function lockPlayers(tx: Tx, userIds: (string | null)[]): Promise<ChainEnd[]> {
  const wanted = sql`u.id = ANY(${userIds}::uuid[])`;
  await selectRows(tx, sql`SELECT FROM users u WHERE ${wanted} ORDER BY id FOR NO KEY UPDATE`);
  // Only a later statement sees the events of a transaction that the first one waited for.
  return selectRows(
    tx,
    sql`SELECT u.id AS "userId", rating, rating_matches AS "ratingMatches",
          coalesce(number, 0) AS number, coalesce(wins, 0) AS wins
        FROM users u LEFT JOIN ${latestEvent} ON true WHERE ${wanted}`,
  );
}

/** The end of the chain of the user that a query calls `u`. */
export const latestEvent = sql`LATERAL (
  SELECT number, wins FROM rating_events WHERE user_id = u.id ORDER BY number DESC LIMIT 1) latest`;

function titleOf({ kind, hasWon, before, after }: RatingEvent): string {
  const cause = kind === 'correction' ? 'Result corrected' : `You ${hasWon ? 'won' : 'lost'}`;
  return `${cause}: your level is ${formatRating(after)} (${formatChange(after - before)})`;
}

async function applyEvents(tx: Tx, locked: LockedMatch, events: RatingEvent[]): Promise<void> {
  const tell = (event: RatingEvent) =>
    notify(tx, [event.userId], {
      kind: 'rating',
      title: titleOf(event),
      detail: describeMatch(locked),
      link: { type: 'match', id: event.matchId },
    });
  await Promise.all([insertRows(tx, RatingEvent, events), ...events.map(tell)]);
  await selectRows(
    tx,
    sql`UPDATE users u SET rating = e.after,
          rating_matches = rating_matches + CASE e.kind WHEN 'result' THEN 1 ELSE -1 END
        FROM rating_events e WHERE e.id = ANY(${events.map(({ id }) => id)}::uuid[]) AND u.id = e.user_id`,
  );
  const userIds = events.map(({ userId }) => userId);
  refreshPlayers(tx, userIds, ['Me', 'Ratings', 'Players']);
}

/** Rates the match's registered players, from their ratings as they stand. */
export async function rateMatch(tx: Tx, locked: LockedMatch, winner: Team): Promise<void> {
  const seats = locked.seats.filter(({ guestName }) => !guestName);
  const userIds = seats.map(({ userId }) => userId);
  const players = (await lockPlayers(tx, userIds)).flatMap((player) =>
    seats.filter(({ userId }) => userId === player.userId).map(({ team }) => ({ ...player, team })),
  );
  const events = players.map((player): RatingEvent => ({
    ...ratePlayer(player, players, winner),
    id: newId(),
    userId: player.userId,
    number: player.number + 1,
    matchId: locked.match.id,
    kind: 'result',
    wins: player.wins + Number(player.team === winner),
    at: tx.now,
  }));
  await applyEvents(tx, locked, events);
}

/** Takes back the match's rating changes, if it made any, by new events. */
export async function unrateMatch(tx: Tx, locked: LockedMatch): Promise<void> {
  const standing = { matchId: locked.match.id, kind: 'result' } as const;
  const results = await tx.db.findBy(RatingEvent, standing);
  if (results.length === 0) return;
  const userIds = results.map(({ userId }) => userId);
  const corrections = (await lockPlayers(tx, userIds)).flatMap((player) =>
    results
      .filter(({ userId }) => userId === player.userId)
      .map((result): RatingEvent => ({
        ...result,
        id: newId(),
        number: player.number + 1,
        kind: 'correction',
        before: player.rating,
        after: withoutChange(player.rating, result),
        wins: player.wins - Number(result.hasWon),
        at: tx.now,
      })),
  );
  await tx.db.update(RatingEvent, standing, { kind: 'undone' });
  await applyEvents(tx, locked, corrections);
}

export const getMatchRatings = async (ctx: Ctx, { id }: { id: string }) => ({
  items: await selectRows<RatingChange & { userId: string }>(
    ctx,
    sql`SELECT user_id AS "userId", before, after, has_won AS "hasWon", k,
          team_strength AS "teamStrength", opponent_strength AS "opponentStrength"
        FROM rating_events WHERE match_id = ${id} AND kind = 'result' ORDER BY has_won DESC, id`,
  ),
});
