import type { Gender } from '@bwalo/core/api/me';
import type { City } from '@bwalo/core/rules/cities';
import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

/** One filtered ranking that someone has looked at. A null city or gender takes in everyone. */
@Entity('ranking_boards')
export class RankingBoard {
  /** Names the filter, as "Lilongwe/female/18-34". */
  @PrimaryColumn('text') id!: string;
  @Column('text', { nullable: true }) city!: City | null;
  @Column('text', { nullable: true }) gender!: Gender | null;
  @Column('int') bornFrom!: number;
  @Column('int') bornTo!: number;
}

/**
 * How many of a board's players have one rating, so a position is a sum of at most 601 rows.
 * The `tally_ranked_players` trigger on `users` keeps it true.
 */
@Entity('ranking_tallies')
export class RankingTally {
  @PrimaryColumn('text') @ForeignKey(() => RankingBoard, { onDelete: 'CASCADE' }) boardId!: string;
  /** The rating times 100: integers compare several times faster than decimals. */
  @PrimaryColumn('int') hundredths!: number;
  @Column('int') players!: number;
}
