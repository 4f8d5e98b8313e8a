import pg from 'pg';
import { DataSource, DefaultNamingStrategy } from 'typeorm';
import type { Feature } from '../runtime/feature';
import { migrations } from './migrations';
import { PreparingClient } from './PreparingClient';

class SnakeCaseColumns extends DefaultNamingStrategy {
  override columnName(property: string, customName: string | undefined): string {
    return customName ?? property.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  }
}

// Ratings, counts and sums of kwacha all fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export const createDataSource = (url: string, features: Feature[]) =>
  new DataSource({
    type: 'postgres',
    url,
    driver: pg,
    entities: features.flatMap((feature) => feature.entities ?? []),
    migrations,
    namingStrategy: new SnakeCaseColumns(),
    installExtensions: false,
    connectTimeoutMS: 10_000,
    extra: { Client: PreparingClient, options: '-c TimeZone=UTC -c jit=off' },
  });

/** TypeORM takes no lock of its own, and two servers may start together. */
export async function migrate(dataSource: DataSource): Promise<void> {
  await dataSource.transaction(async (lockHolder) => {
    await lockHolder.query("SELECT pg_advisory_xact_lock(hashtext('bwalo migrations'))");
    await dataSource.runMigrations();
  });
}
