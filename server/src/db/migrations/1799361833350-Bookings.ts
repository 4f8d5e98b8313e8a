import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Bookings1799361833350 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE "courts" (
        "id" uuid NOT NULL,
        "club_id" uuid NOT NULL,
        "name" text NOT NULL,
        "price_per_hour_mwk" integer NOT NULL,
        "removed_at" TIMESTAMP WITH TIME ZONE,
        CONSTRAINT "PK_948a5d356c3083f3237ecbf9897" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_0c8418076783371a662b2f36f7" ON "courts"  ("club_id");
      CREATE TABLE "bookings" (
        "id" uuid NOT NULL,
        "court_id" uuid NOT NULL,
        "start" TIMESTAMP WITH TIME ZONE NOT NULL,
        "end" TIMESTAMP WITH TIME ZONE NOT NULL,
        "user_id" uuid,
        "status" text NOT NULL,
        "hold_expires" TIMESTAMP WITH TIME ZONE,
        "price_mwk" integer NOT NULL,
        "match_id" uuid,
        "owner_id" uuid,
        "note" text NOT NULL,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "bookings_end_after_start" CHECK ("end" > start),
        CONSTRAINT "bookings_never_overlap" EXCLUDE USING gist (court_id WITH =, tstzrange(start, "end") WITH &&) WHERE (status <> 'cancelled'),
        CONSTRAINT "PK_bee6805982cc1e248e94ce94957" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_1db6c550d9a8931182758201c4" ON "bookings"  ("owner_id") WHERE owner_id IS NOT NULL;
      CREATE INDEX "IDX_b1f9562c572891881e98e158b2" ON "bookings"  ("user_id", "created_at");
      CREATE UNIQUE INDEX "bookings_one_hold_each" ON "bookings"  ("user_id") WHERE status = 'held';
      ALTER TABLE "clubs" ADD "timetable" jsonb;
      ALTER TABLE "courts" ADD CONSTRAINT "FK_0c8418076783371a662b2f36f71" FOREIGN KEY ("club_id") REFERENCES "clubs"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "bookings" ADD CONSTRAINT "FK_2bd7e9c03db9f51a4765974abb8" FOREIGN KEY ("court_id") REFERENCES "courts"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE "bookings" DROP CONSTRAINT "FK_2bd7e9c03db9f51a4765974abb8";
      ALTER TABLE "courts" DROP CONSTRAINT "FK_0c8418076783371a662b2f36f71";
      ALTER TABLE "clubs" DROP COLUMN "timetable";
      DROP INDEX "public"."bookings_one_hold_each";
      DROP INDEX "public"."IDX_b1f9562c572891881e98e158b2";
      DROP INDEX "public"."IDX_1db6c550d9a8931182758201c4";
      DROP TABLE "bookings";
      DROP INDEX "public"."IDX_0c8418076783371a662b2f36f7";
      DROP TABLE "courts";
    `);
  }
}
