import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Photos1799361850665 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE "photos" (
        "name" text NOT NULL,
        "uploader_id" uuid NOT NULL,
        "owner_id" uuid,
        "expires_at" TIMESTAMP WITH TIME ZONE,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_6a2b5d4085691366e017de80d55" PRIMARY KEY ("name"));
      CREATE INDEX "IDX_edb2bca1755984d87711242034" ON "photos"  ("owner_id");
      CREATE INDEX "IDX_fc0f98503077642c828d93b824" ON "photos"  ("expires_at") WHERE expires_at IS NOT NULL;
      CREATE INDEX "IDX_9be4a8eb1efea4c5ce206a5d20" ON "photos"  ("uploader_id", "created_at");
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP INDEX "public"."IDX_9be4a8eb1efea4c5ce206a5d20";
      DROP INDEX "public"."IDX_fc0f98503077642c828d93b824";
      DROP INDEX "public"."IDX_edb2bca1755984d87711242034";
      DROP TABLE "photos";
    `);
  }
}
