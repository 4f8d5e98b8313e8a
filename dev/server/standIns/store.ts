import pg from 'pg';

/** The stand-ins' own record, in a schema that the app never reads. */
export async function openStandInStore(databaseUrl: string): Promise<pg.Pool> {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 3 });
  // The pool replaces a dropped idle connection by itself.
  pool.on('error', () => undefined);
  await pool.query(`
    SELECT pg_advisory_xact_lock(hashtext('bwalo stand-ins'));
    CREATE SCHEMA IF NOT EXISTS dev;
    CREATE TABLE IF NOT EXISTS dev.settings (name text PRIMARY KEY, value text NOT NULL);
    CREATE TABLE IF NOT EXISTS dev.sms (id serial PRIMARY KEY, phone text NOT NULL, text text NOT NULL);
    CREATE TABLE IF NOT EXISTS dev.wallets (phone text PRIMARY KEY, behaviour text NOT NULL);
    CREATE TABLE IF NOT EXISTS dev.money (
      id serial, reference text PRIMARY KEY, kind text NOT NULL, phone text NOT NULL,
      "amountMwk" int NOT NULL, state text NOT NULL, at timestamptz NOT NULL,
      is_reported boolean NOT NULL DEFAULT false
    );
    CREATE INDEX IF NOT EXISTS unreported_money ON dev.money (at) WHERE NOT is_reported;
  `);
  return pool;
}

/** The stored value of a setting, which is `initial` the first time. */
export async function keptSetting(store: pg.Pool, name: string, initial: string): Promise<string> {
  const { rows } = await store.query<{ value: string }>(
    `INSERT INTO dev.settings VALUES ($1, $2) ON CONFLICT (name) DO UPDATE SET name = $1 RETURNING value`,
    [name, initial],
  );
  return rows[0]?.value ?? initial;
}
