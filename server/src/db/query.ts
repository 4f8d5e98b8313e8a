import { searchKey } from '@bwalo/core/rules/text';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { EntityManager, QueryDeepPartialEntity } from 'typeorm';

export { v7 as newId } from 'uuid';
export { insertIfNew, insertRows } from './insert';

interface HasDb {
  db: EntityManager;
}

/** For reads that join or aggregate. Wrap `UPDATE … RETURNING` in a `WITH` to get plain rows. */
export const selectRows = <Row>({ db }: HasDb, query: Sql): Promise<Row[]> =>
  db.query<Row[]>(query.text, query.values);

export const selectRow = async <Row>(context: HasDb, query: Sql): Promise<Row | undefined> =>
  (await selectRows<Row>(context, query))[0];

/** All of an entity's columns under their property names, so that raw rows have its shape. */
export const columnsOf = ({ db }: HasDb, entity: new () => object, alias: string): Sql =>
  raw(
    db.dataSource
      .getMetadata(entity)
      .columns.map((column) => `${alias}.${column.databaseName} AS "${column.propertyName}"`)
      .join(),
  );

/** A timestamp column as the API gives times. */
export const isoTime = (column: Sql): Sql =>
  sql`to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** Writes only the named columns, to the database and to the loaded row. */
export async function updateRow<Entity extends { id: string }>(
  { db }: HasDb,
  entity: new () => Entity,
  row: NoInfer<Entity>,
  changes: Partial<NoInfer<Entity>>,
): Promise<void> {
  await db.update(entity, { id: row.id }, changes as QueryDeepPartialEntity<Entity>);
  Object.assign(row, changes);
}

/**
 * Holds a lock until the transaction ends. The id of a match, order or tournament guards it with
 * its shares and transfers, and is taken before any other lock.
 */
export async function lock(context: HasDb, key: string): Promise<void> {
  await selectRows(context, sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

/** True where a `searchKey` column holds every word that was typed. */
export function matchesWords(column: Sql, typed: string): Sql {
  const words = searchKey(typed).split(' ').slice(0, 6);
  const patterns = words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return join(
    patterns.map((pattern) => sql`${column} LIKE ${pattern}`),
    ' AND ',
  );
}
