import { BIRTH_YEAR_MESSAGE, type Me, type meRoutes } from '@bwalo/core/api/me';
import type { Input } from '@bwalo/core/api/route';
import { birthYearAt } from '@bwalo/core/rules/age';
import { searchKey } from '@bwalo/core/rules/text';
import sql from 'sql-template-tag';
import { IsNull } from 'typeorm';
import { selectRow } from '../../db/query';
import type { PlayerCtx, PlayerTx } from '../../runtime/context';
import { badField } from '../../runtime/refusal';
import { signedOut } from '../auth/identify';
import { Club } from '../clubs/Club';
import { clubJson } from '../clubs/directory';
import { User } from '../players/entities';

const YOUNGEST_AGE = 4;
const OLDEST_AGE = 110;

export async function getMe(ctx: PlayerCtx): Promise<Me> {
  const me = await selectRow<Me>(
    ctx,
    sql`SELECT id, city IS NOT NULL AS "hasProfile", name, rating,
          rating_matches AS "ratingMatches", phone, wallet, birth_year AS "birthYear",
          gender, city, side,
          (SELECT ${clubJson} FROM clubs c WHERE c.id = u.club_id) AS club,
          (SELECT coalesce(json_agg(${clubJson} ORDER BY c.name), '[]') FROM clubs c
           WHERE c.admin_ids @> ARRAY[u.id]) AS "adminOfClubs"
        FROM users u WHERE id = ${ctx.me.id} AND deleted_at IS NULL`,
  );
  if (!me) throw signedOut();
  return me;
}

export async function saveProfile(tx: PlayerTx, input: Input<typeof meRoutes.saveProfile>) {
  const { level, clubId = null, ...profile } = input;
  const { birthYear } = profile;
  if (
    birthYear > birthYearAt(YOUNGEST_AGE, tx.now) ||
    birthYear < birthYearAt(OLDEST_AGE, tx.now)
  ) {
    throw badField('birthYear', BIRTH_YEAR_MESSAGE);
  }
  if (clubId && !(await tx.db.existsBy(Club, { id: clubId }))) {
    throw badField('clubId', "We can't find that club.");
  }
  const mine = { id: tx.me.id, deletedAt: IsNull() };
  await tx.db.update(User, mine, { ...profile, clubId, searchName: searchKey(profile.name) });
  await tx.db.update(User, { ...mine, ratingMatches: 0 }, { rating: level });
  return getMe(tx);
}
