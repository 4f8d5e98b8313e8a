import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Chat1799361848613 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE "groups" (
        "id" uuid NOT NULL,
        "name" text NOT NULL,
        "owner_id" uuid NOT NULL,
        "is_regular_four" boolean NOT NULL,
        "edition" integer NOT NULL,
        "changed_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_659d1483316afb28afd3a90646e" PRIMARY KEY ("id"));
      CREATE UNIQUE INDEX "IDX_9bf859e5b0fe4d544a89f82a89" ON "groups"  ("owner_id") WHERE is_regular_four;
      CREATE INDEX "IDX_10f273ac4b3947ad330e44b746" ON "groups"  ("owner_id", "created_at");
      CREATE TABLE "group_members" (
        "group_id" uuid NOT NULL,
        "user_id" uuid NOT NULL,
        "added_by_id" uuid NOT NULL,
        "added_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        "sees_after" TIMESTAMP WITH TIME ZONE NOT NULL,
        "read_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_f5939ee0ad233ad35e03f5c65c1" PRIMARY KEY ("group_id", "user_id"));
      CREATE INDEX "IDX_20a555b299f75843aa53ff8b0e" ON "group_members"  ("user_id");
      CREATE INDEX "IDX_0d1cafe23fa8d39248aaed74fc" ON "group_members"  ("added_by_id", "added_at");
      CREATE TABLE "messages" (
        "id" uuid NOT NULL,
        "group_id" uuid NOT NULL,
        "sender_id" uuid NOT NULL,
        "text" text,
        "photo_name" text,
        "match_id" uuid,
        "sent_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        "deleted_at" TIMESTAMP WITH TIME ZONE,
        CONSTRAINT "PK_18325f38ae6de43878487eff986" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_0525e41b4d50de40ed3182dc8a" ON "messages"  ("sender_id", "sent_at");
      CREATE INDEX "IDX_c57c7443df0f51fb801c4819b3" ON "messages"  ("group_id", "deleted_at") WHERE deleted_at IS NOT NULL;
      CREATE UNIQUE INDEX "IDX_21282d15a8808f1a1afa505e7e" ON "messages"  ("group_id", "sent_at");
      ALTER TABLE "group_members" ADD CONSTRAINT "FK_2c840df5db52dc6b4a1b0b69c6e" FOREIGN KEY ("group_id") REFERENCES "groups"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "messages" ADD CONSTRAINT "FK_d3607f0e3fc4217505168fc3932" FOREIGN KEY ("group_id") REFERENCES "groups"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE "messages" DROP CONSTRAINT "FK_d3607f0e3fc4217505168fc3932";
      ALTER TABLE "group_members" DROP CONSTRAINT "FK_2c840df5db52dc6b4a1b0b69c6e";
      DROP INDEX "public"."IDX_21282d15a8808f1a1afa505e7e";
      DROP INDEX "public"."IDX_c57c7443df0f51fb801c4819b3";
      DROP INDEX "public"."IDX_0525e41b4d50de40ed3182dc8a";
      DROP TABLE "messages";
      DROP INDEX "public"."IDX_0d1cafe23fa8d39248aaed74fc";
      DROP INDEX "public"."IDX_20a555b299f75843aa53ff8b0e";
      DROP TABLE "group_members";
      DROP INDEX "public"."IDX_10f273ac4b3947ad330e44b746";
      DROP INDEX "public"."IDX_9bf859e5b0fe4d544a89f82a89";
      DROP TABLE "groups";
    `);
  }
}
