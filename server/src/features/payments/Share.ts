import type { Link } from '@bwalo/core/api/activity';
import type { PayoutStage } from '@bwalo/core/api/payments';
import type { FailureReason } from '@bwalo/core/rules/failures';
import type { Settlement, ShareKind, ShareStatus } from '@bwalo/core/rules/shares';
import { Check, Column, Entity, Index, PrimaryColumn } from 'typeorm';

/** A debt. It is unpaid for as long as `settledAt` is null. */
@Entity('shares')
@Check('amount_mwk > 0')
@Index(['payerId', 'settledAt'], { where: "settled_by IS DISTINCT FROM 'own'" })
@Index(['payeeId', 'settledAt'], { where: "settled_by IS DISTINCT FROM 'own'" })
@Index(['guestPhone'], { where: 'guest_phone IS NOT NULL' })
@Index(['remindAt'], { where: 'remind_at IS NOT NULL AND settled_at IS NULL' })
export class Share {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') subjectType!: Link['type'];
  @Index() @Column('uuid') subjectId!: string;
  @Column('text') description!: string;
  /** Whose part of the bill this is: they pay a share and receive a refund. */
  @Column('text') debtor!: string;
  /** What that debtor bears in all, over every share and refund of theirs on the bill. */
  @Column('int') priceMwk!: number;
  @Column('text') kind!: ShareKind;
  @Column('int') amountMwk!: number;

  @Column('uuid', { nullable: true }) payerId!: string | null;
  @Column('uuid', { nullable: true }) payeeId!: string | null;
  /** While this is set the debtor is a guest, and their id (if they have one) is hidden. */
  @Column('text', { nullable: true }) guestName!: string | null;
  @Column('text', { nullable: true }) guestPhone!: string | null;
  /** The wallet that a guest paid from, which is where their refund goes. */
  @Column('text', { nullable: true }) guestWallet!: string | null;

  @Column('text') status!: ShareStatus;
  @Column('text', { nullable: true }) settledBy!: Settlement | null;
  @Column('timestamptz', { nullable: true }) settledAt!: Date | null;
  /** The player who marked it as cash or waived it, and who can undo that. */
  @Column('uuid', { nullable: true }) markedById!: string | null;

  /** The collection that paid it, or else the latest one. */
  @Column('text', { nullable: true }) reference!: string | null;
  @Column('text', { nullable: true }) wallet!: string | null;
  @Column('text', { nullable: true }) instructions!: string | null;
  @Column('text', { nullable: true }) failure!: FailureReason | null;
  @Column('boolean') holdsPayout!: boolean;
  @Column('text', { nullable: true }) payout!: PayoutStage | null;

  @Column('text', { unique: true }) payToken!: string;
  @Column('timestamptz', { nullable: true }) askedAt!: Date | null;
  @Column('timestamptz', { nullable: true }) remindedByHandAt!: Date | null;
  @Column('timestamptz', { nullable: true }) remindAt!: Date | null;
  @Column('int') remindersSent!: number;
  @Column('timestamptz') createdAt!: Date;
}
