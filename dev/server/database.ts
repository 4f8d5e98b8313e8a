import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';

export function devDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost/bwalo_dev');
  // pg takes its default user from USER, which isn't always set.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

export const withName = (url: string, name: string) =>
  Object.assign(new URL(url), { pathname: `/${name}` }).href;

export async function runSql(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  await runSql(url, 'SELECT 1').catch((error: pg.DatabaseError) => {
    const { host, pathname } = new URL(url);
    if (error.code !== NO_SUCH_DATABASE) {
      const cause = error.message || error.code;
      throw new Error(
        `Can't reach PostgreSQL at ${host} (${cause}). Start it, or set DATABASE_URL.`,
      );
    }
    const name = pg.escapeIdentifier(decodeURIComponent(pathname.slice(1)));
    return runSql(withName(url, 'postgres'), `CREATE DATABASE ${name}`);
  });
}

/** A database beside the dev one, for a test or a benchmark: empty, or a copy of another. */
export async function createScratchDatabase(template = 'template0') {
  const name = `bwalo_scratch_${randomBytes(6).toString('hex')}`;
  const url = withName(devDatabaseUrl(), name);
  await runSql(withName(url, 'postgres'), `CREATE DATABASE ${name} TEMPLATE ${template}`);
  return {
    url,
    drop: () => runSql(withName(url, 'postgres'), `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
