import type { City } from '@bwalo/core/rules/cities';
import type { Timetable } from '@bwalo/core/rules/slots';
import { Column, Entity, Index, PrimaryColumn, Unique } from 'typeorm';

@Entity('clubs')
@Unique(['city', 'searchName'])
export class Club {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') name!: string;
  @Column('text') searchName!: string;
  @Column('text') city!: City;
  /** Null until an admin sets the pin. */
  @Column('float8', { nullable: true }) lat!: number | null;
  @Column('float8', { nullable: true }) lng!: number | null;
  @Column('text') about!: string;
  @Column('boolean') bookable!: boolean;
  /** Null until an admin saves the club, and read as the usual hours. */
  @Column('jsonb', { nullable: true }) timetable!: Timetable | null;
  @Index({ type: 'gin' }) @Column('uuid', { array: true }) adminIds!: string[];
  @Column('uuid') addedById!: string;
  @Column('timestamptz') createdAt!: Date;
}
