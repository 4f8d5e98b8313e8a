import { exec } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import getPort from 'get-port';
import { expect, test } from 'vitest';
import { server } from '#test/serverPerFile';
import { createScratchDatabase } from '../../../dev/server/database';
import { addDemoData } from '../../../dev/server/demo';
import { startDevServer } from '../../../dev/server/devServer';

async function followTheManual(heading, cwd, { databaseUrl, mediaDir }) {
  const manual = await readFile('docs/deployment.md', 'utf8');
  const [, steps] = new RegExp(`## ${heading}\\n.*?\`\`\`sh\\n(.*?)\`\`\``, 's').exec(manual);
  await promisify(exec)(`set -e\n${steps}`, {
    cwd,
    env: { ...process.env, DATABASE_URL: databaseUrl, MEDIA_DIR: mediaDir },
  });
}

test('a backup restored by the documented steps opens whole', async () => {
  const { thoko } = (await addDemoData(server)).people;
  const { config, dataSource } = server.services;
  const folder = await mkdtemp(join(tmpdir(), 'bwalo-backup-'));
  const database = await createScratchDatabase();
  const elsewhere = { databaseUrl: database.url, mediaDir: join(folder, 'media') };

  await followTheManual('Backup', folder, config);
  await followTheManual('Restore', folder, elsewhere);
  const restored = await startDevServer({
    ...elsewhere,
    publicUrl: config.publicUrl,
    port: await getPort(),
  });

  const headers = { Authorization: `Bearer ${thoko.tokens.accessToken}` };
  const contentsOf = async ({ url, store, services }) => ({
    photos: (await readdir(services.config.mediaDir, { recursive: true })).sort(),
    rows: await Promise.all(
      dataSource.entityMetadatas.map(
        async ({ tableName }) =>
          (await store.query(`SELECT t::text FROM ${tableName} t ORDER BY 1`)).rows,
      ),
    ),
    answers: await Promise.all(
      ['/matches?when=past', '/me/payments', '/feed'].map(
        async (path) => (await (await fetch(url + path, { headers })).json()).items,
      ),
    ),
  });
  const original = await contentsOf(server);
  expect([original.photos, ...original.answers].every((list) => list.length > 0)).toBe(true);
  expect(await contentsOf(restored)).toEqual(original);

  await restored.stop();
  await Promise.all([database.drop(), rm(folder, { recursive: true })]);
});
