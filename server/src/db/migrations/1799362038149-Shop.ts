import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Shop1799362038149 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE "products" (
        "id" uuid NOT NULL,
        "seller_id" uuid NOT NULL,
        "title" text NOT NULL,
        "description" text NOT NULL,
        "category" text NOT NULL,
        "price_mwk" integer NOT NULL,
        "stock" integer NOT NULL,
        "photos" text array NOT NULL,
        "pickup_lat" double precision NOT NULL,
        "pickup_lng" double precision NOT NULL,
        "pickup_note" text NOT NULL,
        "city" text NOT NULL,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        CONSTRAINT "CHK_2daf9ebad45c0a4ae202416363" CHECK (stock >= 0),
        CONSTRAINT "PK_0806c755e0aca124e67c0cf6d7d" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_58e5b31d8282ebd7ee28572ae2" ON "products"  ("seller_id", "created_at", "id");
      CREATE INDEX "IDX_692632bf832ea3becea1b94ae4" ON "products"  ("city", "category", "created_at", "id") WHERE stock > 0;
      CREATE INDEX "IDX_4ac5c6b3ac453fe29b58e71bc9" ON "products"  ("category", "created_at", "id") WHERE stock > 0;
      CREATE INDEX "IDX_a37e50aca6c20ff2e045e5564f" ON "products"  ("city", "created_at", "id") WHERE stock > 0;
      CREATE INDEX "IDX_5cfc21eaf83d6fdff5d98b6260" ON "products"  ("created_at", "id") WHERE stock > 0;
      CREATE TABLE "orders" (
        "id" uuid NOT NULL,
        "product_id" uuid NOT NULL,
        "buyer_id" uuid NOT NULL,
        "seller_id" uuid NOT NULL,
        "title" text NOT NULL,
        "category" text NOT NULL,
        "qty" integer NOT NULL,
        "price_mwk" integer NOT NULL,
        "pickup" jsonb,
        "status" text NOT NULL,
        "cancelled_by" text,
        "pickup_code" text NOT NULL,
        "wrong_codes_at" TIMESTAMP WITH TIME ZONE array NOT NULL,
        "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        "pay_by" TIMESTAMP WITH TIME ZONE NOT NULL,
        "paid_at" TIMESTAMP WITH TIME ZONE,
        "ready_at" TIMESTAMP WITH TIME ZONE,
        "ended_at" TIMESTAMP WITH TIME ZONE,
        CONSTRAINT "CHK_97cac4cb3256925ff817c767ae" CHECK (buyer_id <> seller_id),
        CONSTRAINT "CHK_a32286e19c0c6a13a0f9c2056d" CHECK (qty > 0),
        CONSTRAINT "PK_710e2d4957aa5878dfe94e4ac2f" PRIMARY KEY ("id"));
      CREATE INDEX "IDX_833eb96cc110874b2630cddb5f" ON "orders"  ("pay_by") WHERE status = 'reserved';
      CREATE INDEX "IDX_e15ef25142f7d4171eeb4ef990" ON "orders"  ("seller_id", "status", "created_at", "id");
      CREATE INDEX "IDX_57a3cd34d705a637631d82e47d" ON "orders"  ("buyer_id", "created_at", "id");
      ALTER TABLE "products" ADD CONSTRAINT "FK_425ee27c69d6b8adc5d6475dcfe" FOREIGN KEY ("seller_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "orders" ADD CONSTRAINT "FK_5e90e93d0e036c3fadbaefa4d0a" FOREIGN KEY ("buyer_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "orders" ADD CONSTRAINT "FK_ef6710c78c6fbc26d1ba58268ab" FOREIGN KEY ("seller_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE "orders" DROP CONSTRAINT "FK_ef6710c78c6fbc26d1ba58268ab";
      ALTER TABLE "orders" DROP CONSTRAINT "FK_5e90e93d0e036c3fadbaefa4d0a";
      ALTER TABLE "products" DROP CONSTRAINT "FK_425ee27c69d6b8adc5d6475dcfe";
      DROP INDEX "public"."IDX_57a3cd34d705a637631d82e47d";
      DROP INDEX "public"."IDX_e15ef25142f7d4171eeb4ef990";
      DROP INDEX "public"."IDX_833eb96cc110874b2630cddb5f";
      DROP TABLE "orders";
      DROP INDEX "public"."IDX_5cfc21eaf83d6fdff5d98b6260";
      DROP INDEX "public"."IDX_a37e50aca6c20ff2e045e5564f";
      DROP INDEX "public"."IDX_4ac5c6b3ac453fe29b58e71bc9";
      DROP INDEX "public"."IDX_692632bf832ea3becea1b94ae4";
      DROP INDEX "public"."IDX_58e5b31d8282ebd7ee28572ae2";
      DROP TABLE "products";
    `);
  }
}
