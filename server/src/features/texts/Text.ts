import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

@Entity('texts')
@Index(['causedById', 'createdAt'])
@Index(['sendAt'], { where: 'send_at IS NOT NULL' })
export class Text {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') phone!: string;
  @Column('text') body!: string;
  /** The player whose daily allowance it counts against. */
  @Column('uuid', { nullable: true }) causedById!: string | null;
  @Column('uuid', { nullable: true }) aboutId!: string | null;
  @Column('int') tries!: number;
  /** Null once it is sent, withdrawn or given up on. */
  @Column('timestamptz', { nullable: true }) sendAt!: Date | null;
  @Index() @Column('timestamptz') createdAt!: Date;
}
