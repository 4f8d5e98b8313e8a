import type { Booking as BookingView } from '@bwalo/core/api/bookings';
import { Check, Column, Entity, Exclusion, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Club } from '../clubs/Club';

@Entity('courts')
export class Court {
  @PrimaryColumn('uuid') id!: string;
  @Index() @Column('uuid') @ForeignKey(() => Club) clubId!: string;
  @Column('text') name!: string;
  @Column('int') pricePerHourMwk!: number;
  /** A removed court's row stays, since past bookings refer to it. */
  @Column('timestamptz', { nullable: true }) removedAt!: Date | null;
}

/** Court time that is taken. Holds, bookings and blocks share a table so that one constraint parts them all. */
@Entity('bookings')
@Exclusion(
  'bookings_never_overlap',
  `USING gist (court_id WITH =, tstzrange(start, "end") WITH &&) WHERE (status <> 'cancelled')`,
)
@Check('bookings_end_after_start', '"end" > start')
@Index('bookings_one_hold_each', ['userId'], { unique: true, where: "status = 'held'" })
@Index(['userId', 'createdAt'])
@Index(['ownerId'], { where: 'owner_id IS NOT NULL' })
export class Booking {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') @ForeignKey(() => Court) courtId!: string;
  @Column('timestamptz') start!: Date;
  @Column('timestamptz') end!: Date;
  /** The booker. Null for a block. */
  @Column('uuid', { nullable: true }) userId!: string | null;
  /** A hold can still be `held` just past its expiry, so read `holdExpires` with it. */
  @Column('text') status!: BookingView['status'];
  @Column('timestamptz', { nullable: true }) holdExpires!: Date | null;
  @Column('int') priceMwk!: number;
  @Column('uuid', { nullable: true }) matchId!: string | null;
  /** What a block is for, if not an admin's own: a tournament or one of its matches. */
  @Column('uuid', { nullable: true }) ownerId!: string | null;
  /** On a block, for the club's admins alone. */
  @Column('text') note!: string;
  @Column('timestamptz') createdAt!: Date;
}
