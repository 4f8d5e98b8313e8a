import type { MigrationInterface, QueryRunner } from 'typeorm';

/** Extensions, and the tables that libraries own, which no entity describes. */
export class Foundations1799000000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE EXTENSION IF NOT EXISTS pg_trgm;
      CREATE EXTENSION IF NOT EXISTS btree_gist;
      CREATE UNLOGGED TABLE flood_counts (
        key varchar(255) PRIMARY KEY, points integer NOT NULL DEFAULT 0, expire bigint
      );
      CREATE UNLOGGED TABLE socket_io_attachments (
        id bigserial UNIQUE, created_at timestamptz DEFAULT now(), payload bytea
      );
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE flood_counts, socket_io_attachments');
  }
}
