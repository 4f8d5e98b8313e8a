import type { MatchStatus, Score } from '@bwalo/core/api/matches';
import type { Team } from '@bwalo/core/rules/seats';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Club } from '../clubs/Club';

@Entity('matches')
@Index(['organiserId', 'createdAt'])
// It holds all that the list of open matches filters on, so skipping one reads no row.
@Index(['start', 'id', 'clubId', 'levelMin', 'levelMax', 'organiserId'], {
  where: "is_open AND status = 'scheduled'",
})
export class Match {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') organiserId!: string;
  @Column('uuid') @ForeignKey(() => Club) clubId!: string;
  @Column('text', { nullable: true }) courtName!: string | null;
  @Column('timestamptz') start!: Date;
  @Column('int') durationMin!: number;
  @Column('int') costMwk!: number;
  /** Set when the organiser saves, so that someone leaving raises nobody's share. */
  @Column('int') eachMwk!: number;
  @Column('boolean') isOpen!: boolean;
  @Column('numeric', { precision: 3, scale: 2 }) levelMin!: number;
  @Column('numeric', { precision: 3, scale: 2 }) levelMax!: number;
  /** `played` is never stored: it is `scheduled` once the start has passed. */
  @Column('text') status!: Exclude<MatchStatus, 'played'>;
  @Column('jsonb', { nullable: true }) score!: Score | null;
  @Column('uuid', { nullable: true }) bookingId!: string | null;
  @Column('uuid', { nullable: true }) tournamentId!: string | null;
  @Column('timestamptz') createdAt!: Date;
}

/** One person's place in a match. It is kept after they leave, since their money refers to it. */
@Entity('seats')
@Index(['userId', 'start', 'matchId'], { where: 'is_active' })
@Index(['guestPhone'], { where: 'guest_phone IS NOT NULL' })
export class Seat {
  @PrimaryColumn('uuid') @ForeignKey(() => Match) matchId!: string;
  @PrimaryColumn('int') seat!: number;
  @Column('text') team!: Team;
  /** For a guest, the owner of their number. */
  @Column('uuid', { nullable: true }) userId!: string | null;
  /** While this is set, others see a guest of this name and never `userId`. */
  @Column('text', { nullable: true }) guestName!: string | null;
  @Column('text', { nullable: true }) guestPhone!: string | null;
  @Column('boolean') isActive!: boolean;
  /** They made the match, joined it, or entered or confirmed its score, so can't disown it. */
  @Column('boolean') hasVouched!: boolean;
  /** The match's start, copied so that one index orders a player's matches. */
  @Column('timestamptz') start!: Date;
}

/** A number that a player has used for a guest. */
@Entity('guest_numbers')
export class GuestNumber {
  @PrimaryColumn('uuid') userId!: string;
  @PrimaryColumn('text') phone!: string;
  @Column('timestamptz') createdAt!: Date;
}
