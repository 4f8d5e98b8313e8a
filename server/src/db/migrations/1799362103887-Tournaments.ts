import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Tournaments1799362103887 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE "tournaments" (
        "id" uuid NOT NULL,
        "club_id" uuid NOT NULL,
        "organiser_id" uuid NOT NULL,
        "name" text NOT NULL,
        "about" text NOT NULL,
        "starts_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        "is_time_set" boolean NOT NULL,
        "entry_fee_mwk" integer NOT NULL,
        "max_teams" integer NOT NULL,
        "status" text NOT NULL,
        "advance_per_group" integer NOT NULL,
        "match_minutes" integer NOT NULL,
        "groups" json NOT NULL,
        "match_count" integer NOT NULL,
        "played_count" integer NOT NULL,
        "winner_team_id" uuid,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_6d5d129da7a80cf99e8ad4833a9" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_213f3e43743212de8890b96523" ON "tournaments"  ("organiser_id", "created_at");
      CREATE INDEX "IDX_5623dc257003d3e201c3138f20" ON "tournaments"  ("club_id", "starts_at", "id");
      CREATE INDEX "IDX_89a778794ede98d055830d97a7" ON "tournaments"  ("status", "starts_at", "id");
      CREATE TABLE "tournament_teams" (
        "id" uuid NOT NULL,
        "tournament_id" uuid NOT NULL,
        "player1_id" uuid NOT NULL,
        "player2_id" uuid NOT NULL,
        "seed" integer,
        "lot" integer,
        "group_name" text,
        "has_withdrawn" boolean NOT NULL,
        "has_retired" boolean NOT NULL,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "CHK_0735697ce0981cecc4b6ca4bef" CHECK (player1_id <> player2_id),
        CONSTRAINT "PK_e5e9835d1cc7678bc6f8b9cb4cc" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_1a8faed6cf5e1669d40b3a8b76" ON "tournament_teams"  ("tournament_id");
      CREATE INDEX "IDX_def46b2bf22ed3b0e2b5bb872e" ON "tournament_teams"  ("player1_id");
      CREATE INDEX "IDX_afb0b3c5ff3b7405f198c50432" ON "tournament_teams"  ("player2_id");
      CREATE TABLE "tournament_matches" (
        "id" uuid NOT NULL,
        "tournament_id" uuid NOT NULL,
        "number" integer NOT NULL,
        "round" text NOT NULL,
        "group_name" text,
        "bracket" json,
        "team_a_id" uuid,
        "team_b_id" uuid,
        "court_name" text NOT NULL,
        "court_id" uuid,
        "start" TIMESTAMP WITH TIME ZONE NOT NULL,
        "match_id" uuid,
        "winner_team_id" uuid,
        "sets" json,
        "is_walkover" boolean NOT NULL,
        "remind_at" TIMESTAMP WITH TIME ZONE,
        "texted_ids" uuid array NOT NULL,
        CONSTRAINT "PK_b128bcced13707fbc4ac1519216" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_f5f88089acccfab95274a15891" ON "tournament_matches"  ("tournament_id");
      CREATE INDEX "IDX_86437c2500a63dd94b4a2c13bd" ON "tournament_matches"  ("remind_at") WHERE remind_at IS NOT NULL;
      CREATE TABLE "phone_reminders" (
        "user_id" uuid NOT NULL,
        "starts" jsonb NOT NULL,
        CONSTRAINT "PK_e254730f25a0703867fdd6f92aa" PRIMARY KEY ("user_id"));
      ALTER TABLE "tournaments" ADD CONSTRAINT "FK_284ced15f09286d580150efcbea" FOREIGN KEY ("club_id") REFERENCES "clubs"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "tournaments" ADD CONSTRAINT "FK_e9701607377adf2a3242c3a599f" FOREIGN KEY ("organiser_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "tournament_teams" ADD CONSTRAINT "FK_1a8faed6cf5e1669d40b3a8b762" FOREIGN KEY ("tournament_id") REFERENCES "tournaments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "tournament_matches" ADD CONSTRAINT "FK_f5f88089acccfab95274a158911" FOREIGN KEY ("tournament_id") REFERENCES "tournaments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE "tournament_matches" DROP CONSTRAINT "FK_f5f88089acccfab95274a158911";
      ALTER TABLE "tournament_teams" DROP CONSTRAINT "FK_1a8faed6cf5e1669d40b3a8b762";
      ALTER TABLE "tournaments" DROP CONSTRAINT "FK_e9701607377adf2a3242c3a599f";
      ALTER TABLE "tournaments" DROP CONSTRAINT "FK_284ced15f09286d580150efcbea";
      DROP TABLE "phone_reminders";
      DROP INDEX "public"."IDX_86437c2500a63dd94b4a2c13bd";
      DROP INDEX "public"."IDX_f5f88089acccfab95274a15891";
      DROP TABLE "tournament_matches";
      DROP INDEX "public"."IDX_afb0b3c5ff3b7405f198c50432";
      DROP INDEX "public"."IDX_def46b2bf22ed3b0e2b5bb872e";
      DROP INDEX "public"."IDX_1a8faed6cf5e1669d40b3a8b76";
      DROP TABLE "tournament_teams";
      DROP INDEX "public"."IDX_89a778794ede98d055830d97a7";
      DROP INDEX "public"."IDX_5623dc257003d3e201c3138f20";
      DROP INDEX "public"."IDX_213f3e43743212de8890b96523";
      DROP TABLE "tournaments";
    `);
  }
}
