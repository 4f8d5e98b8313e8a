import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

@Entity('photos')
@Index(['uploaderId', 'createdAt'])
@Index(['expiresAt'], { where: 'expires_at IS NOT NULL' })
export class Photo {
  /** The file's name. URLs are made when they are read, so the server's address can change. */
  @PrimaryColumn('text') name!: string;
  @Column('uuid') uploaderId!: string;
  /** The post, message or listing that shows it. */
  @Index() @Column('uuid', { nullable: true }) ownerId!: string | null;
  /** Null while it has an owner. Once this has passed, the photo counts as deleted. */
  @Column('timestamptz', { nullable: true }) expiresAt!: Date | null;
  @Column('timestamptz') createdAt!: Date;
}
