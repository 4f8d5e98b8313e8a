import type { RatingChange } from '@bwalo/core/rules/rating';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Match } from '../matches/entities';

@Entity('rating_events')
@Index(['userId', 'number'], { unique: true })
export class RatingEvent implements RatingChange {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') userId!: string;
  /** Its place in the player's chain, from 1. Each event starts where the one before it ended. */
  @Column('int') number!: number;
  @Index() @Column('uuid') @ForeignKey(() => Match) matchId!: string;
  /** A `result` becomes `undone` when a `correction` takes its change back. */
  @Column('text') kind!: 'result' | 'undone' | 'correction';
  @Column('numeric', { precision: 3, scale: 2 }) before!: number;
  @Column('numeric', { precision: 3, scale: 2 }) after!: number;
  @Column('boolean') hasWon!: boolean;
  @Column('numeric', { precision: 4, scale: 3 }) teamStrength!: number;
  @Column('numeric', { precision: 4, scale: 3 }) opponentStrength!: number;
  @Column('numeric', { precision: 3, scale: 2 }) k!: number;
  /** The player's wins so far, so that a profile needn't count them. */
  @Column('int') wins!: number;
  @Column('timestamptz') at!: Date;
}
