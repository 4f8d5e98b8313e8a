import type { FailureReason } from '@bwalo/core/rules/failures';
import { Check, Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Share } from './Share';

/** One attempt to move money for a share. It is never deleted, and its amount never changes. */
@Entity('transfers')
@Check('amount_mwk > 0')
@Index('one_open_collection', ['shareId'], {
  unique: true,
  where: "kind = 'collection' AND state = 'open'",
})
@Index('one_live_outgoing', ['collectionId'], {
  unique: true,
  where: "state IN ('held', 'open', 'paid') AND attention IS DISTINCT FROM 'paid_twice'",
})
@Index(['nextCheckAt'], { where: 'next_check_at IS NOT NULL' })
@Index(['causedById', 'createdAt'], { where: 'caused_by_id IS NOT NULL' })
export class Transfer {
  @PrimaryColumn('uuid') id!: string;
  @Index() @Column('uuid') @ForeignKey(() => Share) shareId!: string;
  @Column('text') kind!: 'collection' | 'payout' | 'return';
  /** For a payout or a return, the collection whose money it moves on. */
  @Column('uuid', { nullable: true }) @ForeignKey(() => Transfer) collectionId!: string | null;
  @Column('text', { unique: true }) reference!: string;
  @Column('text') phone!: string;
  @Column('int') amountMwk!: number;
  /** What the provider says it moved. */
  @Column('int', { nullable: true }) movedMwk!: number | null;
  @Column('int') feeMwk!: number;

  /** `held` waits for an order to be collected; `stopped` was called off before it was sent. */
  @Column('text') state!: 'held' | 'open' | 'paid' | 'failed' | 'reversed' | 'stopped';
  @Column('text', { nullable: true }) failure!: FailureReason | null;
  @Column('text', { nullable: true }) attention!: 'reversal' | 'wrong_amount' | 'paid_twice' | null;
  @Column('timestamptz', { nullable: true }) reviewedAt!: Date | null;

  /** How often a worker has claimed it. At 0 the provider has surely never heard of it. */
  @Column('int') claims!: number;
  @Column('boolean') isAcknowledged!: boolean;
  @Column('timestamptz', { nullable: true }) nextCheckAt!: Date | null;

  /** The player whose prompt limits a collection counts against. */
  @Column('uuid', { nullable: true }) causedById!: string | null;
  @Column('boolean') isOwnWallet!: boolean;
  @Column('timestamptz') createdAt!: Date;
  @Column('timestamptz', { nullable: true }) endedAt!: Date | null;
}
