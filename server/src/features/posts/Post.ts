import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { User } from '../players/entities';

@Entity('posts')
@Index('posts_by_source', ['sourceId', 'createdAt', 'id'])
@Index('posts_by_time', ['createdAt', 'id', 'sourceId'])
@Index(['authorId', 'createdAt'])
export class Post {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') @ForeignKey(() => User) authorId!: string;
  /** Whose followers see it: the author, or the club for which they wrote it. */
  @Column('uuid') sourceId!: string;
  @Column('text') text!: string;
  @Column('text', { array: true }) photoNames!: string[];
  @Column('timestamptz') createdAt!: Date;
}
