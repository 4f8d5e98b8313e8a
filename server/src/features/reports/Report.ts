import type { ReportReason, ReportTarget } from '@bwalo/core/api/reports';
import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

@Entity('reports')
@Index(['reporterId', 'createdAt'])
@Index(['targetId', 'reporterId'], { unique: true, where: 'outcome IS NULL' })
export class Report {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') reporterId!: string;
  @Column('text') targetType!: ReportTarget['type'];
  @Column('uuid') targetId!: string;
  /** The reported player, or the author or seller. */
  @Index() @Column('uuid') ownerId!: string;
  /** What it said when it was reported, in case it is edited or deleted. */
  @Column('text') excerpt!: string;
  @Column('text') reason!: ReportReason;
  @Column('text') note!: string;
  /** Null until the operator has dealt with it. */
  @Column('text', { nullable: true }) outcome!: 'dismissed' | 'removed' | 'suspended' | null;
  @Column('timestamptz') createdAt!: Date;
}
