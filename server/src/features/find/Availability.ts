import type { City } from '@bwalo/core/rules/cities';
import { Check, Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { User } from '../players/entities';

/** A window in which a player is free. One player's windows never overlap. */
@Entity('availabilities')
// It holds every column, so that overlaps are found and ordered without reading the table.
@Index(['city', 'from', 'to', 'userId', 'id'])
@Index(['userId', 'from'])
@Check('starts_at < ends_at')
export class Availability {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') @ForeignKey(() => User) userId!: string;
  @Column('text') city!: City;
  @Column('timestamptz', { name: 'starts_at' }) from!: Date;
  @Column('timestamptz', { name: 'ends_at' }) to!: Date;
}
