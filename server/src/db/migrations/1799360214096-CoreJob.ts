import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CoreJob1799360214096 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE "idempotency_keys" (
        "user_id" uuid NOT NULL,
        "key" text NOT NULL,
        "request_hash" text NOT NULL,
        "answer" text NOT NULL,
        "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_392b1af86f210d98d3f0c764728" PRIMARY KEY ("user_id", "key"));
      CREATE INDEX "IDX_e5fc0731b6752a8e9194fa265e" ON "idempotency_keys"  ("expires_at");
      CREATE TABLE "clubs" (
        "id" uuid NOT NULL,
        "name" text NOT NULL,
        "search_name" text NOT NULL,
        "city" text NOT NULL,
        "lat" double precision,
        "lng" double precision,
        "about" text NOT NULL,
        "bookable" boolean NOT NULL,
        "admin_ids" uuid array NOT NULL,
        "added_by_id" uuid NOT NULL,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "UQ_494bd434c41165b30afff36e013" UNIQUE ("city", "search_name"),
        CONSTRAINT "PK_bb09bd0c8d5238aeaa8f86ee0d4" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_2053e78ec385a5b2ee1376ced1" ON "clubs" USING gin ("admin_ids");
      CREATE TABLE "users" (
        "id" uuid NOT NULL,
        "phone" text,
        "wallet" text,
        "name" text NOT NULL,
        "search_name" text NOT NULL,
        "birth_year" integer,
        "gender" text,
        "city" text,
        "side" text,
        "club_id" uuid,
        "rating" numeric(3,2) NOT NULL,
        "rating_matches" integer NOT NULL,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        "suspended_at" TIMESTAMP WITH TIME ZONE,
        "deleted_at" TIMESTAMP WITH TIME ZONE,
        CONSTRAINT "UQ_a000cca60bcf04454e727699490" UNIQUE ("phone"),
        CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_c5a97c2e62b0c759e2c16d411c" ON "users"  ("wallet");
      CREATE INDEX "IDX_a00feded8c9564d0ecf71c411c" ON "users"  ("search_name", "id");
      CREATE INDEX users_by_name_trigram ON users USING gin (search_name gin_trgm_ops);
      CREATE TABLE "follows" (
        "follower_id" uuid NOT NULL,
        "target_id" uuid NOT NULL,
        "target_type" text NOT NULL,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_80681d8daaf75e093ee06695505" PRIMARY KEY ("follower_id", "target_id"));
      CREATE INDEX "IDX_7566da51a530aa0e54c1b33e44" ON "follows"  ("target_id", "created_at");
      CREATE TABLE "blocks" (
        "blocker_id" uuid NOT NULL,
        "blocked_id" uuid NOT NULL,
        CONSTRAINT "PK_806f6a5d38d031cdd868fd5e37e" PRIMARY KEY ("blocker_id", "blocked_id"));
      CREATE INDEX "IDX_8aa6c887bed61ad10829450f2f" ON "blocks"  ("blocked_id");
      CREATE TABLE "one_time_codes" (
        "id" uuid NOT NULL,
        "phone" text NOT NULL,
        "wallet_owner_id" uuid,
        "code_hash" text NOT NULL,
        "tries_left" integer NOT NULL,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_ae6fc30aa12eeae02fec8d6b63e" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_41efc2a2568a3271a75f5dbdba" ON "one_time_codes"  ("created_at");
      CREATE INDEX "IDX_807ffa3bc99082e05d09066c30" ON "one_time_codes"  ("phone", "created_at");
      CREATE TABLE "sign_ins" (
        "id" uuid NOT NULL,
        "user_id" uuid NOT NULL,
        "token_hash" text NOT NULL,
        "previous_hash" text,
        "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "UQ_02ba6858188a2131a34813029f4" UNIQUE ("token_hash"),
        CONSTRAINT "UQ_6fc99935ce25dbd57ac6e272acf" UNIQUE ("previous_hash"),
        CONSTRAINT "PK_4579b825694df5090ed8a003735" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_c4322fc39fcd812ec976015dab" ON "sign_ins"  ("user_id");
      CREATE INDEX "IDX_bad6480efe0203a51371151d98" ON "sign_ins"  ("expires_at");
      CREATE TABLE "activities" (
        "id" uuid NOT NULL,
        "user_id" uuid NOT NULL,
        "kind" text NOT NULL,
        "actor_id" uuid,
        "title" text NOT NULL,
        "detail" text NOT NULL,
        "link_type" text NOT NULL,
        "link_id" uuid NOT NULL,
        "is_read" boolean NOT NULL,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_7f4004429f731ffb9c88eb486a8" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_3990487c4565892e9c9efd1272" ON "activities"  ("user_id", "created_at", "id");
      CREATE TABLE "shares" (
        "id" uuid NOT NULL,
        "subject_type" text NOT NULL,
        "subject_id" uuid NOT NULL,
        "description" text NOT NULL,
        "debtor" text NOT NULL,
        "price_mwk" integer NOT NULL,
        "kind" text NOT NULL,
        "amount_mwk" integer NOT NULL,
        "payer_id" uuid,
        "payee_id" uuid,
        "guest_name" text,
        "guest_phone" text,
        "guest_wallet" text,
        "status" text NOT NULL,
        "settled_by" text,
        "settled_at" TIMESTAMP WITH TIME ZONE,
        "marked_by_id" uuid,
        "reference" text,
        "wallet" text,
        "instructions" text,
        "failure" text,
        "holds_payout" boolean NOT NULL,
        "payout" text,
        "pay_token" text NOT NULL,
        "asked_at" TIMESTAMP WITH TIME ZONE,
        "reminded_by_hand_at" TIMESTAMP WITH TIME ZONE,
        "remind_at" TIMESTAMP WITH TIME ZONE,
        "reminders_sent" integer NOT NULL,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "UQ_684a2ceb8bf6dc2876463442dbd" UNIQUE ("pay_token"),
        CONSTRAINT "CHK_d294528a24bde0a01b043ead9b" CHECK (amount_mwk > 0),
        CONSTRAINT "PK_b88473409066c43c2ccb1894a82" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_2a0f8d6d9ed0784530c5420f2d" ON "shares"  ("subject_id");
      CREATE INDEX "IDX_c144c8dcc0df8272cbb4453f36" ON "shares"  ("remind_at") WHERE remind_at IS NOT NULL AND settled_at IS NULL;
      CREATE INDEX "IDX_ccc15a44c87598dcce2f338eac" ON "shares"  ("guest_phone") WHERE guest_phone IS NOT NULL;
      CREATE INDEX "IDX_16644fa16a79cb863c17427cc4" ON "shares"  ("payee_id", "settled_at") WHERE settled_by IS DISTINCT FROM 'own';
      CREATE INDEX "IDX_3565431b93c3270ad28393559d" ON "shares"  ("payer_id", "settled_at") WHERE settled_by IS DISTINCT FROM 'own';
      CREATE TABLE "texts" (
        "id" uuid NOT NULL,
        "phone" text NOT NULL,
        "body" text NOT NULL,
        "caused_by_id" uuid,
        "about_id" uuid,
        "tries" integer NOT NULL,
        "send_at" TIMESTAMP WITH TIME ZONE,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_ce044efbc0a1872f20feca7e19f" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_64cf66b68856064170f6d0e463" ON "texts"  ("created_at");
      CREATE INDEX "IDX_09592be1ecb921906d5a9ad675" ON "texts"  ("send_at") WHERE send_at IS NOT NULL;
      CREATE INDEX "IDX_d220ce9f608b659aed6d1fa42d" ON "texts"  ("caused_by_id", "created_at");
      CREATE TABLE "transfers" (
        "id" uuid NOT NULL,
        "share_id" uuid NOT NULL,
        "kind" text NOT NULL,
        "collection_id" uuid,
        "reference" text NOT NULL,
        "phone" text NOT NULL,
        "amount_mwk" integer NOT NULL,
        "moved_mwk" integer,
        "fee_mwk" integer NOT NULL,
        "state" text NOT NULL,
        "failure" text,
        "attention" text,
        "reviewed_at" TIMESTAMP WITH TIME ZONE,
        "claims" integer NOT NULL,
        "is_acknowledged" boolean NOT NULL,
        "next_check_at" TIMESTAMP WITH TIME ZONE,
        "caused_by_id" uuid,
        "is_own_wallet" boolean NOT NULL,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        "ended_at" TIMESTAMP WITH TIME ZONE,
        CONSTRAINT "UQ_850ecad1c8031dc94c396c9f18a" UNIQUE ("reference"),
        CONSTRAINT "CHK_8191976317a14038db7de9602d" CHECK (amount_mwk > 0),
        CONSTRAINT "PK_f712e908b465e0085b4408cabc3" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_1d30ef90a5ea939790633d22e4" ON "transfers"  ("share_id");
      CREATE INDEX "IDX_6e4f01eb61b5e4a5bfeab1eaa0" ON "transfers"  ("caused_by_id", "created_at") WHERE caused_by_id IS NOT NULL;
      CREATE INDEX "IDX_941e61f64c18158dabdce5777a" ON "transfers"  ("next_check_at") WHERE next_check_at IS NOT NULL;
      CREATE UNIQUE INDEX "one_live_outgoing" ON "transfers"  ("collection_id") WHERE state IN ('held', 'open', 'paid') AND attention IS DISTINCT FROM 'paid_twice';
      CREATE UNIQUE INDEX "one_open_collection" ON "transfers"  ("share_id") WHERE kind = 'collection' AND state = 'open';
      CREATE TABLE "matches" (
        "id" uuid NOT NULL,
        "organiser_id" uuid NOT NULL,
        "club_id" uuid NOT NULL,
        "court_name" text,
        "start" TIMESTAMP WITH TIME ZONE NOT NULL,
        "duration_min" integer NOT NULL,
        "cost_mwk" integer NOT NULL,
        "each_mwk" integer NOT NULL,
        "is_open" boolean NOT NULL,
        "level_min" numeric(3,2) NOT NULL,
        "level_max" numeric(3,2) NOT NULL,
        "status" text NOT NULL,
        "score" jsonb,
        "booking_id" uuid,
        "tournament_id" uuid,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_8a22c7b2e0828988d51256117f4" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_6c2c6bbf31d23dcc39959a3da7" ON "matches"  ("start", "id") WHERE is_open AND status = 'scheduled';
      CREATE INDEX "IDX_fb02e75bcedbe9393eb259ea8b" ON "matches"  ("organiser_id", "created_at");
      CREATE TABLE "seats" (
        "match_id" uuid NOT NULL,
        "seat" integer NOT NULL,
        "team" text NOT NULL,
        "user_id" uuid,
        "guest_name" text,
        "guest_phone" text,
        "is_active" boolean NOT NULL,
        "has_vouched" boolean NOT NULL,
        "start" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_c68cfbd919147013c60a761c330" PRIMARY KEY ("match_id", "seat"));
      CREATE INDEX "IDX_1ddd54aa4034566e1775422aa6" ON "seats"  ("guest_phone") WHERE guest_phone IS NOT NULL;
      CREATE INDEX "IDX_94a005a810e9754b644aa1b241" ON "seats"  ("user_id", "start", "match_id") WHERE is_active;
      CREATE TABLE "guest_numbers" (
        "user_id" uuid NOT NULL,
        "phone" text NOT NULL,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_bb08cbdfc7a3cdeb91003949d21" PRIMARY KEY ("user_id", "phone"));
      ALTER TABLE "users" ADD CONSTRAINT "FK_e58379384536c965ebebefb12a3" FOREIGN KEY ("club_id") REFERENCES "clubs"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "follows" ADD CONSTRAINT "FK_54b5dc2739f2dea57900933db66" FOREIGN KEY ("follower_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "blocks" ADD CONSTRAINT "FK_74f530c6fbffc357047b263818d" FOREIGN KEY ("blocker_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "blocks" ADD CONSTRAINT "FK_8aa6c887bed61ad10829450f2f0" FOREIGN KEY ("blocked_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "sign_ins" ADD CONSTRAINT "FK_c4322fc39fcd812ec976015dab3" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "transfers" ADD CONSTRAINT "FK_1d30ef90a5ea939790633d22e4f" FOREIGN KEY ("share_id") REFERENCES "shares"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "transfers" ADD CONSTRAINT "FK_6471fdf42188adfde7150a27a62" FOREIGN KEY ("collection_id") REFERENCES "transfers"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "matches" ADD CONSTRAINT "FK_09751d71a6063ca9dc94e19c42c" FOREIGN KEY ("club_id") REFERENCES "clubs"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "seats" ADD CONSTRAINT "FK_0096042d41f700d8a72b8f92173" FOREIGN KEY ("match_id") REFERENCES "matches"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE "seats" DROP CONSTRAINT "FK_0096042d41f700d8a72b8f92173";
      ALTER TABLE "matches" DROP CONSTRAINT "FK_09751d71a6063ca9dc94e19c42c";
      ALTER TABLE "transfers" DROP CONSTRAINT "FK_6471fdf42188adfde7150a27a62";
      ALTER TABLE "transfers" DROP CONSTRAINT "FK_1d30ef90a5ea939790633d22e4f";
      ALTER TABLE "sign_ins" DROP CONSTRAINT "FK_c4322fc39fcd812ec976015dab3";
      ALTER TABLE "blocks" DROP CONSTRAINT "FK_8aa6c887bed61ad10829450f2f0";
      ALTER TABLE "blocks" DROP CONSTRAINT "FK_74f530c6fbffc357047b263818d";
      ALTER TABLE "follows" DROP CONSTRAINT "FK_54b5dc2739f2dea57900933db66";
      ALTER TABLE "users" DROP CONSTRAINT "FK_e58379384536c965ebebefb12a3";
      DROP TABLE "guest_numbers";
      DROP INDEX "public"."IDX_94a005a810e9754b644aa1b241";
      DROP INDEX "public"."IDX_1ddd54aa4034566e1775422aa6";
      DROP TABLE "seats";
      DROP INDEX "public"."IDX_fb02e75bcedbe9393eb259ea8b";
      DROP INDEX "public"."IDX_6c2c6bbf31d23dcc39959a3da7";
      DROP TABLE "matches";
      DROP INDEX "public"."one_open_collection";
      DROP INDEX "public"."one_live_outgoing";
      DROP INDEX "public"."IDX_941e61f64c18158dabdce5777a";
      DROP INDEX "public"."IDX_6e4f01eb61b5e4a5bfeab1eaa0";
      DROP INDEX "public"."IDX_1d30ef90a5ea939790633d22e4";
      DROP TABLE "transfers";
      DROP INDEX "public"."IDX_d220ce9f608b659aed6d1fa42d";
      DROP INDEX "public"."IDX_09592be1ecb921906d5a9ad675";
      DROP INDEX "public"."IDX_64cf66b68856064170f6d0e463";
      DROP TABLE "texts";
      DROP INDEX "public"."IDX_3565431b93c3270ad28393559d";
      DROP INDEX "public"."IDX_16644fa16a79cb863c17427cc4";
      DROP INDEX "public"."IDX_ccc15a44c87598dcce2f338eac";
      DROP INDEX "public"."IDX_c144c8dcc0df8272cbb4453f36";
      DROP INDEX "public"."IDX_2a0f8d6d9ed0784530c5420f2d";
      DROP TABLE "shares";
      DROP INDEX "public"."IDX_3990487c4565892e9c9efd1272";
      DROP TABLE "activities";
      DROP INDEX "public"."IDX_bad6480efe0203a51371151d98";
      DROP INDEX "public"."IDX_c4322fc39fcd812ec976015dab";
      DROP TABLE "sign_ins";
      DROP INDEX "public"."IDX_807ffa3bc99082e05d09066c30";
      DROP INDEX "public"."IDX_41efc2a2568a3271a75f5dbdba";
      DROP TABLE "one_time_codes";
      DROP INDEX "public"."IDX_8aa6c887bed61ad10829450f2f";
      DROP TABLE "blocks";
      DROP INDEX "public"."IDX_7566da51a530aa0e54c1b33e44";
      DROP TABLE "follows";
      DROP INDEX "public"."IDX_a00feded8c9564d0ecf71c411c";
      DROP INDEX "public"."IDX_c5a97c2e62b0c759e2c16d411c";
      DROP TABLE "users";
      DROP INDEX "public"."IDX_2053e78ec385a5b2ee1376ced1";
      DROP TABLE "clubs";
      DROP INDEX "public"."IDX_e5fc0731b6752a8e9194fa265e";
      DROP TABLE "idempotency_keys";
    `);
  }
}
