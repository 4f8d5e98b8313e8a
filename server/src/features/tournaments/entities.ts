import type { Fixture as FixtureView, Tournament as View } from '@bwalo/core/api/tournamentShapes';
import { Check, Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Club } from '../clubs/Club';
import { User } from '../players/entities';

@Entity('tournaments')
@Index(['status', 'startsAt', 'id'])
@Index(['clubId', 'startsAt', 'id'])
@Index(['organiserId', 'createdAt'])
export class Tournament {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') @ForeignKey(() => Club) clubId!: string;
  /** The admin who created it, and to whom the fees are owed. */
  @Column('uuid') @ForeignKey(() => User) organiserId!: string;
  @Column('text') name!: string;
  @Column('text') about!: string;
  /** Entries close then. With no time set, it is the last moment of the day. */
  @Column('timestamptz') startsAt!: Date;
  @Column('boolean') isTimeSet!: boolean;
  @Column('int') entryFeeMwk!: number;
  @Column('int') maxTeams!: number;
  @Column('text') status!: View['status'];
  @Column('int') advancePerGroup!: number;
  @Column('int') matchMinutes!: number;
  /** This and the next three are worked out at each result, since they are read far more often. */
  @Column('json') groups!: View['groups'];
  @Column('int') matchCount!: number;
  @Column('int') playedCount!: number;
  @Column('uuid', { nullable: true }) winnerTeamId!: string | null;
  @Column('timestamptz') createdAt!: Date;
}

@Entity('tournament_teams')
@Check('player1_id <> player2_id')
export class Team {
  @PrimaryColumn('uuid') id!: string;
  @Index() @Column('uuid') @ForeignKey(() => Tournament) tournamentId!: string;
  /** The one who entered the team. */
  @Index() @Column('uuid') player1Id!: string;
  @Index() @Column('uuid') player2Id!: string;
  @Column('int', { nullable: true }) seed!: number | null;
  @Column('int', { nullable: true }) lot!: number | null;
  @Column('text', { nullable: true }) groupName!: string | null;
  /** It left before the draw. The row stays, to count towards the day's limit on entries. */
  @Column('boolean') hasWithdrawn!: boolean;
  /** It left after the draw, and gives a walkover in every match that it has left. */
  @Column('boolean') hasRetired!: boolean;
  @Column('timestamptz') createdAt!: Date;
}

/** A place in the schedule. Once both its teams are known, it has an ordinary match too. */
@Entity('tournament_matches')
@Index(['remindAt'], { where: 'remind_at IS NOT NULL' })
export class Fixture {
  @PrimaryColumn('uuid') id!: string;
  @Index() @Column('uuid') @ForeignKey(() => Tournament) tournamentId!: string;
  /** Higher than that of every match that feeds it. */
  @Column('int') number!: number;
  @Column('text') round!: string;
  @Column('text', { nullable: true }) groupName!: string | null;
  @Column('json', { nullable: true }) bracket!: FixtureView['bracket'];
  @Column('uuid', { nullable: true }) teamAId!: string | null;
  @Column('uuid', { nullable: true }) teamBId!: string | null;
  @Column('text') courtName!: string;
  /** Null at a club that has no courts on record. */
  @Column('uuid', { nullable: true }) courtId!: string | null;
  @Column('timestamptz') start!: Date;
  @Column('uuid', { nullable: true }) matchId!: string | null;
  @Column('uuid', { nullable: true }) winnerTeamId!: string | null;
  @Column('json', { nullable: true }) sets!: FixtureView['sets'];
  @Column('boolean') isWalkover!: boolean;
  @Column('timestamptz', { nullable: true }) remindAt!: Date | null;
  /** The players who have had the SMS for this start. */
  @Column('uuid', { array: true }) textedIds!: string[];
}

/** The reminders that a player's phone says it holds. */
@Entity('phone_reminders')
export class PhoneReminders {
  @PrimaryColumn('uuid') userId!: string;
  /** By fixture id, the start that the phone knows, as the API gives times. */
  @Column('jsonb') starts!: Record<string, string>;
}
