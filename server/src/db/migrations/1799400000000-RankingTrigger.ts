import type { MigrationInterface, QueryRunner } from 'typeorm';

/**
 * Keeps `ranking_tallies` true whatever changes a player, and no entity describes it. It runs at
 * commit, so its lock is the last that a transaction takes and can't be part of a deadlock.
 */
export class RankingTrigger1799400000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE FUNCTION tally_ranked_players() RETURNS trigger LANGUAGE plpgsql AS $$
      DECLARE player record;
      BEGIN
        FOR player IN
          SELECT * FROM (SELECT -1 AS step, OLD.* UNION ALL SELECT 1, NEW.*) versions
          WHERE rating_matches >= 5 AND city IS NOT NULL AND suspended_at IS NULL
        LOOP
          PERFORM pg_advisory_xact_lock(hashtextextended('rankings', 0));
          INSERT INTO ranking_tallies AS tally (board_id, hundredths, players)
          SELECT id, player.rating * 100, player.step FROM ranking_boards
          WHERE (city IS NULL OR city = player.city) AND (gender IS NULL OR gender = player.gender)
            AND player.birth_year BETWEEN born_from AND born_to
          ON CONFLICT (board_id, hundredths) DO UPDATE SET players = tally.players + player.step;
        END LOOP;
        RETURN NULL;
      END $$;

      CREATE CONSTRAINT TRIGGER tally_ranked_players
        AFTER INSERT OR DELETE
          OR UPDATE OF rating, rating_matches, city, gender, birth_year, suspended_at ON users
        DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION tally_ranked_players();
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP FUNCTION tally_ranked_players CASCADE; DELETE FROM ranking_boards');
  }
}
