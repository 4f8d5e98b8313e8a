import type { RankingFilter } from '@bwalo/core/api/rankings';
import { birthYearsOf } from '@bwalo/core/rules/rankings';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { insertRows, lock, selectRow, selectRows } from '../../db/query';
import { type Ctx, inTransaction, type Tx } from '../../runtime/context';
import { IS_RANKED } from '../players/entities';
import { RankingBoard } from './entities';

const ANY_AGE = { bornFrom: 0, bornTo: 9999 };

export const boardFor = ({ city, gender, ageBand }: RankingFilter, now: Date): RankingBoard => ({
  id: [city, gender, ageBand].join('/'),
  city: city ?? null,
  gender: gender ?? null,
  ...(ageBand ? birthYearsOf(ageBand, now) : ANY_AGE),
});

/** True of the users who are on this board. */
export const isOnBoard = ({ city, gender, bornFrom, bornTo }: RankingBoard) => sql`${raw(IS_RANKED)}
  ${city ? sql`AND city = ${city}` : empty} ${gender ? sql`AND gender = ${gender}` : empty}
  ${bornTo < ANY_AGE.bornTo ? sql`AND birth_year BETWEEN ${bornFrom} AND ${bornTo}` : empty}`;

/** False of a board that nobody has looked at, or whose age band has moved on with the year. */
export const isCounted = ({ id, bornTo }: RankingBoard) =>
  sql`EXISTS (SELECT FROM ranking_boards WHERE id = ${id} AND born_to = ${bornTo})`;

async function countBoard(tx: Tx, board: RankingBoard): Promise<void> {
  // The trigger takes this lock too, so a change is either counted here or tallied after it.
  await lock(tx, 'rankings');
  if (await selectRow(tx, sql`SELECT 1 WHERE ${isCounted(board)}`)) return;
  await tx.db.delete(RankingBoard, { id: board.id });
  await insertRows(tx, RankingBoard, [board]);
  await selectRows(
    tx,
    sql`INSERT INTO ranking_tallies (board_id, hundredths, players)
        SELECT ${board.id}, rating * 100, count(*) FROM users WHERE ${isOnBoard(board)}
        GROUP BY rating ORDER BY rating`,
  );
}

/** Runs a query that gives a row only if the board `isCounted`, counting it first if need be. */
export const selectWithBoard = async <Row>(ctx: Ctx, board: RankingBoard, query: Sql) =>
  (await selectRow<Row>(ctx, query)) ??
  inTransaction(ctx, (tx) => countBoard(tx, board).then(() => selectRow<Row>(tx, query)));

/** The position of the user that a query calls `u`, or null if they aren't on the board. */
export const positionOn = (board: RankingBoard) => sql`CASE WHEN ${isOnBoard(board)} THEN (
  SELECT 1 + coalesce(sum(players), 0) FROM ranking_tallies
  WHERE board_id = ${board.id} AND hundredths > (u.rating * 100)::int) END`;
