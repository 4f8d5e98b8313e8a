import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Find1799361964466 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP INDEX "public"."IDX_6c2c6bbf31d23dcc39959a3da7";
      CREATE TABLE "availabilities" (
        "id" uuid NOT NULL,
        "user_id" uuid NOT NULL,
        "city" text NOT NULL,
        "starts_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        "ends_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "CHK_09778177f7a5799cf0e73f2ff7" CHECK (starts_at < ends_at),
        CONSTRAINT "PK_9562bd8681d40361b1a124ea52c" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_ce3cfbae4118c07c696a8fbe19" ON "availabilities"  ("user_id", "starts_at");
      CREATE INDEX "IDX_6dbed3890bbe525123fa211b6f" ON "availabilities"  ("city", "starts_at", "ends_at", "user_id", "id");
      CREATE INDEX "IDX_1b41eb90847673340436604e14" ON "matches"  ("start", "id", "club_id", "level_min", "level_max", "organiser_id") WHERE is_open AND status = 'scheduled';
      ALTER TABLE "availabilities" ADD CONSTRAINT "FK_5bcd4627ceda8d42e0ada3e74a7" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE "availabilities" DROP CONSTRAINT "FK_5bcd4627ceda8d42e0ada3e74a7";
      DROP INDEX "public"."IDX_1b41eb90847673340436604e14";
      DROP INDEX "public"."IDX_6dbed3890bbe525123fa211b6f";
      DROP INDEX "public"."IDX_ce3cfbae4118c07c696a8fbe19";
      DROP TABLE "availabilities";
      CREATE INDEX "IDX_6c2c6bbf31d23dcc39959a3da7" ON "matches" USING btree ("start", "id") WHERE (is_open AND (status = 'scheduled'::text));
    `);
  }
}
