import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Ratings1799361873858 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP INDEX "public"."IDX_7566da51a530aa0e54c1b33e44";
      CREATE TABLE "ranking_boards" (
        "id" text NOT NULL,
        "city" text,
        "gender" text,
        "born_from" integer NOT NULL,
        "born_to" integer NOT NULL,
        CONSTRAINT "PK_9eb67e4ff4cd2ac95c0bd2e81dc" PRIMARY KEY ("id"));
      CREATE TABLE "ranking_tallies" (
        "board_id" text NOT NULL,
        "hundredths" integer NOT NULL,
        "players" integer NOT NULL,
        CONSTRAINT "PK_6e8219bf621ea8bba43a258afdf" PRIMARY KEY ("board_id", "hundredths"));
      CREATE TABLE "reports" (
        "id" uuid NOT NULL,
        "reporter_id" uuid NOT NULL,
        "target_type" text NOT NULL,
        "target_id" uuid NOT NULL,
        "owner_id" uuid NOT NULL,
        "excerpt" text NOT NULL,
        "reason" text NOT NULL,
        "note" text NOT NULL,
        "outcome" text,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_d9013193989303580053c0b5ef6" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_ed2ed065e357be20164ea43e4a" ON "reports"  ("owner_id");
      CREATE UNIQUE INDEX "IDX_6b43eafac9b481749d99ce967b" ON "reports"  ("target_id", "reporter_id") WHERE outcome IS NULL;
      CREATE INDEX "IDX_af0a925beec5a5b2a8e65b709d" ON "reports"  ("reporter_id", "created_at");
      CREATE TABLE "rating_events" (
        "id" uuid NOT NULL,
        "user_id" uuid NOT NULL,
        "number" integer NOT NULL,
        "match_id" uuid NOT NULL,
        "kind" text NOT NULL,
        "before" numeric(3,2) NOT NULL,
        "after" numeric(3,2) NOT NULL,
        "has_won" boolean NOT NULL,
        "team_strength" numeric(4,3) NOT NULL,
        "opponent_strength" numeric(4,3) NOT NULL,
        "k" numeric(3,2) NOT NULL,
        "wins" integer NOT NULL,
        "at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_05d0fa81e5f425771f2aa4303fa" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_eceb3b88960996251dadd54ec2" ON "rating_events"  ("match_id");
      CREATE UNIQUE INDEX "IDX_0f17ff4f240d40b89456dd7330" ON "rating_events"  ("user_id", "number");
      CREATE INDEX "IDX_03934bca2709003c5f08fd436d" ON "users"  ("city", "id");
      CREATE INDEX "IDX_dadd199104b98829798fb82cae" ON "users"  ("id") WHERE suspended_at IS NOT NULL;
      CREATE INDEX "IDX_db32b75c83507d5a2b488ad711" ON "users"  ("club_id", "rating", "id") WHERE city IS NOT NULL AND suspended_at IS NULL;
      CREATE INDEX "IDX_86b99ba77aae3bd4119c5a9a82" ON "users"  ("city", "rating", "rating_matches", "id", "gender", "birth_year") WHERE rating_matches >= 5 AND city IS NOT NULL AND suspended_at IS NULL;
      CREATE INDEX "IDX_73bbe4ff7835057c188e3d32e1" ON "users"  ("rating", "rating_matches", "id", "gender", "birth_year") WHERE rating_matches >= 5 AND city IS NOT NULL AND suspended_at IS NULL;
      CREATE INDEX "IDX_8f80dd6f47cb79dcd5ac351965" ON "follows"  ("target_id", "created_at", "follower_id");
      ALTER TABLE "ranking_tallies" ADD CONSTRAINT "FK_4cba616978c40eb2fb0987cb6fe" FOREIGN KEY ("board_id") REFERENCES "ranking_boards"("id") ON DELETE CASCADE ON UPDATE NO ACTION;
      ALTER TABLE "rating_events" ADD CONSTRAINT "FK_eceb3b88960996251dadd54ec23" FOREIGN KEY ("match_id") REFERENCES "matches"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE "rating_events" DROP CONSTRAINT "FK_eceb3b88960996251dadd54ec23";
      ALTER TABLE "ranking_tallies" DROP CONSTRAINT "FK_4cba616978c40eb2fb0987cb6fe";
      DROP INDEX "public"."IDX_8f80dd6f47cb79dcd5ac351965";
      DROP INDEX "public"."IDX_73bbe4ff7835057c188e3d32e1";
      DROP INDEX "public"."IDX_86b99ba77aae3bd4119c5a9a82";
      DROP INDEX "public"."IDX_db32b75c83507d5a2b488ad711";
      DROP INDEX "public"."IDX_03934bca2709003c5f08fd436d";
      DROP INDEX "public"."IDX_dadd199104b98829798fb82cae";
      DROP INDEX "public"."IDX_0f17ff4f240d40b89456dd7330";
      DROP INDEX "public"."IDX_eceb3b88960996251dadd54ec2";
      DROP TABLE "rating_events";
      DROP INDEX "public"."IDX_af0a925beec5a5b2a8e65b709d";
      DROP INDEX "public"."IDX_6b43eafac9b481749d99ce967b";
      DROP INDEX "public"."IDX_ed2ed065e357be20164ea43e4a";
      DROP TABLE "reports";
      DROP TABLE "ranking_tallies";
      DROP TABLE "ranking_boards";
      CREATE INDEX "IDX_7566da51a530aa0e54c1b33e44" ON "follows" USING btree ("target_id", "created_at");
    `);
  }
}
