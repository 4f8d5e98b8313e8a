import type { Gender, Side } from '@bwalo/core/api/me';
import type { FollowTarget } from '@bwalo/core/api/players';
import type { City } from '@bwalo/core/rules/cities';
import { MATCHES_TO_BE_RANKED } from '@bwalo/core/rules/rankings';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Club } from '../clubs/Club';

/** SQL that is true of the users who appear in rankings. */
export const IS_RANKED = `rating_matches >= ${MATCHES_TO_BE_RANKED} AND city IS NOT NULL AND suspended_at IS NULL`;

@Entity('users')
@Index('users_by_name_trigram', { synchronize: false })
@Index(['searchName', 'id'])
@Index(['city', 'id'])
@Index(['rating', 'ratingMatches', 'id', 'gender', 'birthYear'], { where: IS_RANKED })
@Index(['city', 'rating', 'ratingMatches', 'id', 'gender', 'birthYear'], { where: IS_RANKED })
@Index(['clubId', 'rating', 'id'], { where: 'city IS NOT NULL AND suspended_at IS NULL' })
@Index(['id'], { where: 'suspended_at IS NOT NULL' })
export class User {
  @PrimaryColumn('uuid') id!: string;
  /** Null once the account is deleted. */
  @Column('text', { nullable: true, unique: true }) phone!: string | null;
  @Index() @Column('text', { nullable: true }) wallet!: string | null;
  @Column('text') name!: string;
  @Column('text') searchName!: string;
  @Column('int', { nullable: true }) birthYear!: number | null;
  @Column('text', { nullable: true }) gender!: Gender | null;
  /** Null before profile setup and after deletion, so it tells who can be found and invited. */
  @Column('text', { nullable: true }) city!: City | null;
  @Column('text', { nullable: true }) side!: Side | null;
  @Column('uuid', { nullable: true }) @ForeignKey(() => Club) clubId!: string | null;
  @Column('numeric', { precision: 3, scale: 2 }) rating!: number;
  @Column('int') ratingMatches!: number;
  @Column('timestamptz') createdAt!: Date;
  @Column('timestamptz', { nullable: true }) suspendedAt!: Date | null;
  @Column('timestamptz', { nullable: true }) deletedAt!: Date | null;
}

@Entity('follows')
@Index(['targetId', 'createdAt', 'followerId'])
export class Follow {
  @PrimaryColumn('uuid') @ForeignKey(() => User) followerId!: string;
  @PrimaryColumn('uuid') targetId!: string;
  @Column('text') targetType!: FollowTarget['type'];
  @Column('timestamptz') createdAt!: Date;
}

@Entity('blocks')
export class Block {
  @PrimaryColumn('uuid') @ForeignKey(() => User) blockerId!: string;
  @Index() @PrimaryColumn('uuid') @ForeignKey(() => User) blockedId!: string;
}
