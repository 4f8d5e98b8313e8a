import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Posts1799362015272 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE "posts" (
        "id" uuid NOT NULL,
        "author_id" uuid NOT NULL,
        "source_id" uuid NOT NULL,
        "text" text NOT NULL,
        "photo_names" text array NOT NULL,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_2829ac61eff60fcec60d7274b9e" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_8b2fdcb4fb94d189e0e679748a" ON "posts"  ("author_id", "created_at");
      CREATE INDEX "posts_by_time" ON "posts"  ("created_at", "id", "source_id");
      CREATE INDEX "posts_by_source" ON "posts"  ("source_id", "created_at", "id");
      ALTER TABLE "posts" ADD CONSTRAINT "FK_312c63be865c81b922e39c2475e" FOREIGN KEY ("author_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE "posts" DROP CONSTRAINT "FK_312c63be865c81b922e39c2475e";
      DROP INDEX "public"."posts_by_source";
      DROP INDEX "public"."posts_by_time";
      DROP INDEX "public"."IDX_8b2fdcb4fb94d189e0e679748a";
      DROP TABLE "posts";
    `);
  }
}
