import { rankingRoutes } from '@bwalo/core/api/rankings';
import { expect } from 'vitest';

const AGES = {
  under18: '< 18',
  '18-34': 'BETWEEN 18 AND 34',
  '35-49': 'BETWEEN 35 AND 49',
  '50+': '>= 50',
};

/** Reads a ranking in small pages, and compares it with PostgreSQL's own `rank()` over all users. */
export async function expectTrueRankings(server, viewer, filter = {}) {
  const { rows: expected } = await server.store.query(
    `SELECT rank() OVER (ORDER BY rating DESC) AS position, id AS "userId", name, city, rating,
       rating_matches AS "matchCount"
     FROM users WHERE rating_matches >= 5 AND deleted_at IS NULL AND suspended_at IS NULL
       AND city = coalesce($1, city) AND gender = coalesce($2, gender)
       AND extract(year FROM $3::timestamptz AT TIME ZONE 'Africa/Blantyre') - birth_year ${AGES[filter.ageBand] ?? '> 0'}
     ORDER BY rating DESC, rating_matches DESC, id DESC`,
    [filter.city, filter.gender, server.clock.now()],
  );
  const me = expected.find(({ userId }) => userId === viewer.id) ?? null;
  const listed = [];
  let cursor;
  do {
    const page = await viewer.call(rankingRoutes.list, { ...filter, cursor, limit: 7 });
    expect(page).toMatchObject({ total: expected.length, me });
    listed.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  expect(listed).toEqual(expected);
  return listed;
}
