import sql from 'sql-template-tag';
import { selectRow } from '../../../db/query';
import type { Ctx } from '../../../runtime/context';

interface Line {
  collected: number;
  paidOut: number;
  returned: number;
  reversed: number;
  held: number;
  /** Sent on without being collected, or after the collection was reversed. */
  loss: number;
  fees: number;
}

interface Books extends Line {
  /** Shares with a loss, or on which the sum doesn't come out. */
  exceptions: (Line & { shareId: string; references: string; balances: boolean })[];
}

const byShare = sql`
  WITH moves AS (
    SELECT t.*, coalesce(t.moved_mwk, t.amount_mwk) AS mwk,
      t.kind <> 'collection' AND t.state IN ('held', 'open', 'paid') AS is_going_out,
      c.state = 'reversed' OR t.attention = 'paid_twice' AS is_unfunded
    FROM transfers t LEFT JOIN transfers c ON c.id = t.collection_id
  )
  SELECT share_id AS "shareId", string_agg(reference, ' ' ORDER BY id) AS "references",
    sum(CASE WHEN kind = 'collection' AND state IN ('paid', 'reversed') THEN mwk ELSE 0 END) AS collected,
    sum(CASE WHEN kind = 'payout' AND state = 'paid' THEN mwk ELSE 0 END) AS "paidOut",
    sum(CASE WHEN kind = 'return' AND state = 'paid' THEN mwk ELSE 0 END) AS returned,
    sum(CASE WHEN kind = 'collection' AND state = 'reversed' THEN mwk ELSE 0 END) AS reversed,
    sum(CASE WHEN is_going_out AND state <> 'paid' THEN mwk ELSE 0 END) AS held,
    sum(CASE WHEN NOT is_going_out THEN 0 WHEN is_unfunded THEN mwk ELSE mwk - amount_mwk END) AS loss,
    sum(fee_mwk) AS fees
  FROM moves GROUP BY share_id`;

/** Checks, share by share: collected + loss = paid out + returned + reversed + still held. */
export const checkBooks = (ctx: Ctx) =>
  selectRow<Books>(
    ctx,
    sql`SELECT sum(collected) AS collected, sum("paidOut") AS "paidOut", sum(returned) AS returned,
          sum(reversed) AS reversed, sum(held) AS held, sum(loss) AS loss, sum(fees) AS fees,
          coalesce(json_agg(line) FILTER (WHERE loss <> 0 OR NOT balances), '[]') AS exceptions
        FROM (
          SELECT *, collected + loss = "paidOut" + returned + reversed + held AS balances
          FROM (${byShare}) sums
        ) line HAVING count(*) > 0`,
  );
