import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { EntityManager } from 'typeorm';

type EntityClass<Entity = object> = new () => Entity;

const statements = new Map<EntityClass, (rows: object[]) => Sql>();

// TypeORM's insert builder takes longer than the insert. This sends the rows as one JSON value.
function insertStatement(db: EntityManager, entity: EntityClass, rows: object[]): Sql {
  let statement = statements.get(entity);
  if (!statement) {
    const { tableName, columns } = db.dataSource.getMetadata(entity);
    const target = raw(
      `${tableName} (${columns.map((column) => `"${column.databaseName}"`).join()})`,
    );
    const shape = raw(
      columns
        .map(
          ({ propertyName, type, isArray }) =>
            `"${propertyName}" ${String(type)}${isArray ? '[]' : ''}`,
        )
        .join(),
    );
    statement = (values) =>
      sql`INSERT INTO ${target} SELECT * FROM json_to_recordset(${JSON.stringify(values)}) AS (${shape})`;
    statements.set(entity, statement);
  }
  return statement(rows);
}

const gathering = new WeakMap<EntityManager, { inserts: Sql[]; sent: Promise<unknown> }>();

/** Inserts that a transaction starts together, as under `Promise.all`, go as one statement. */
export async function insertRows<Entity extends object>(
  { db }: { db: EntityManager },
  entity: EntityClass<Entity>,
  rows: NoInfer<Entity>[],
): Promise<void> {
  const inserts = gathering.get(db)?.inserts ?? [];
  inserts.push(sql`i${raw(String(inserts.length))} AS (${insertStatement(db, entity, rows)})`);
  if (inserts.length === 1) {
    const sent = Promise.resolve().then(() => {
      gathering.delete(db);
      const { text, values } = sql`WITH ${join(inserts)} SELECT`;
      return db.query<unknown>(text, values);
    });
    gathering.set(db, { inserts, sent });
  }
  await gathering.get(db)?.sent;
}

/** Inserts a row unless a constraint forbids it beside one that is there, and tells which happened. */
export async function insertIfNew<Entity extends object>(
  { db }: { db: EntityManager },
  entity: EntityClass<Entity>,
  row: NoInfer<Entity>,
): Promise<boolean> {
  const { text, values } =
    sql`${insertStatement(db, entity, [row])} ON CONFLICT DO NOTHING RETURNING 1`;
  return (await db.query<unknown[]>(text, values)).length > 0;
}
