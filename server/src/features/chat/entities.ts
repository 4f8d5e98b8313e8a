import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

@Entity('groups')
@Index(['ownerId', 'createdAt'])
@Index(['ownerId'], { unique: true, where: 'is_regular_four' })
export class Group {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') name!: string;
  @Column('uuid') ownerId!: string;
  /** It is its owner's "My four". */
  @Column('boolean') isRegularFour!: boolean;
  /** Rises when messages go without trace, so that phones drop their copies. */
  @Column('int') edition!: number;
  /** The time given to the latest send or deletion. The next one gets a later time. */
  @Column('timestamptz') changedAt!: Date;
  @Column('timestamptz') createdAt!: Date;
}

@Entity('group_members')
@Index(['addedById', 'addedAt'])
export class GroupMember {
  @PrimaryColumn('uuid') @ForeignKey(() => Group, { onDelete: 'CASCADE' }) groupId!: string;
  @Index() @PrimaryColumn('uuid') userId!: string;
  @Column('uuid') addedById!: string;
  @Column('timestamptz') addedAt!: Date;
  /** They see what was sent after this: the group's `changedAt` when they were added. */
  @Column('timestamptz') seesAfter!: Date;
  @Column('timestamptz') readAt!: Date;
}

@Entity('messages')
@Index(['groupId', 'sentAt'], { unique: true })
@Index(['groupId', 'deletedAt'], { where: 'deleted_at IS NOT NULL' })
@Index(['senderId', 'sentAt'])
export class Message {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') @ForeignKey(() => Group, { onDelete: 'CASCADE' }) groupId!: string;
  @Column('uuid') senderId!: string;
  @Column('text', { nullable: true }) text!: string | null;
  @Column('text', { nullable: true }) photoName!: string | null;
  @Column('uuid', { nullable: true }) matchId!: string | null;
  @Column('timestamptz') sentAt!: Date;
  /** The emptied row stays, so that a phone that was offline hears of the deletion. */
  @Column('timestamptz', { nullable: true }) deletedAt!: Date | null;
}
