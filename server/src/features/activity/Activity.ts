import type { ActivityKind, Link } from '@bwalo/core/api/activity';
import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

@Entity('activities')
@Index(['userId', 'createdAt', 'id'])
export class Activity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') userId!: string;
  @Column('text') kind!: ActivityKind;
  /** The player whose name, as it is when read, starts the title. */
  @Column('uuid', { nullable: true }) actorId!: string | null;
  @Column('text') title!: string;
  @Column('text') detail!: string;
  @Column('text') linkType!: Link['type'];
  @Column('uuid') linkId!: string;
  @Column('boolean') isRead!: boolean;
  @Column('timestamptz') createdAt!: Date;
}
