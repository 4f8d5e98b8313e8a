import { writeFile } from 'node:fs/promises';
import { createDataSource, migrate } from '@bwalo/server/db/dataSource';
import { features } from '@bwalo/server/features/index';
import { createScratchDatabase } from './database';

const [name] = process.argv.slice(2);
if (!name) throw new Error('Name the migration: npm run migration -- AddCoaches');

const database = await createScratchDatabase();
const dataSource = await createDataSource(database.url, features).initialize();
await migrate(dataSource);
const { upQueries, downQueries } = await dataSource.driver.createSchemaBuilder().log();
await dataSource.destroy();
await database.drop();

const script = (queries: { query: string }[]) =>
  queries
    .map(({ query }) =>
      query
        .trim()
        .replace(/(?<=^CREATE TABLE (?:\S+ \(|.*,)) ?(?="\w+" [a-zA-Z]|CONSTRAINT)/g, '\n        '),
    )
    .map((query) => `      ${query};\n`)
    .join('');

const stamp = Date.now();
const path = `server/src/db/migrations/${stamp}-${name}.ts`;
await writeFile(
  path,
  `import type { MigrationInterface, QueryRunner } from 'typeorm';

export class ${name}${stamp} implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(\`\n${script(upQueries)}    \`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(\`\n${script(downQueries.reverse())}    \`);
  }
}
`,
);
console.log(`Wrote ${path} with ${upQueries.length} statements. Read it, then add it to index.ts.`);
