import { z } from 'zod';
import { TIE_BREAKS } from '../rules/standings';
import { club } from './clubs';
import { id, instant } from './fields';
import { matchSummary } from './matches';

const score = matchSummary.shape.score.unwrap();
const named = z.object({ id, name: z.string() });

const team = z.object({
  id,
  players: z.array(named.extend({ rating: z.number() })),
  /** Null until the draw. */
  seed: z.int().nullable(),
  hasRetired: z.boolean(),
});
export type TournamentTeam = z.infer<typeof team>;

/** Where a knockout side comes from: a place in a group, or the match with that `number`. */
const source = z.union([
  z.object({ groupName: z.string(), place: z.int() }),
  z.object({ winnerOf: z.int() }),
]);
export type Source = z.infer<typeof source>;

const fixture = z.object({
  id,
  number: z.int(),
  round: z.string(),
  groupName: z.string().nullable(),
  /** Its place in the knockout. The final's `depth` is 0, and `slot` counts byes too. */
  bracket: z
    .object({ depth: z.int(), slot: z.int(), sources: z.array(source.nullable()) })
    .nullable(),
  teamAId: id.nullable(),
  teamBId: id.nullable(),
  courtName: z.string(),
  start: instant,
  /** The ordinary match on which its players enter and confirm the score. */
  matchId: id.nullable(),
  winnerTeamId: id.nullable(),
  sets: score.shape.sets.nullable(),
  isWalkover: z.boolean(),
  /** A score that a player has entered and nobody has confirmed. */
  reported: score.extend({ isDisputed: z.boolean() }).nullable(),
});
export type Fixture = z.infer<typeof fixture>;

const group = z.object({
  name: z.string(),
  table: z.array(
    z.object({
      teamId: id,
      played: z.int(),
      wins: z.int(),
      setDifference: z.int(),
      gameDifference: z.int(),
      /** What parted this team from those with as many wins. */
      tieBreak: z.enum(TIE_BREAKS).nullable(),
    }),
  ),
});
export type TournamentGroup = z.infer<typeof group>;

const basics = z.object({
  id,
  name: z.string(),
  status: z.enum(['open', 'running', 'finished', 'cancelled']),
  club,
  start: z.iso.date(),
  startTime: z.string().nullable(),
  entriesCloseAt: instant,
  entryFeeMwk: z.int(),
  maxTeams: z.int(),
});

export const tournamentSummary = basics.extend({
  teamCount: z.int(),
  matchCount: z.int(),
  playedCount: z.int(),
  isEntered: z.boolean(),
  winners: z.array(named).nullable(),
});
export type TournamentSummary = z.infer<typeof tournamentSummary>;

export const tournament = basics.extend({
  about: z.string(),
  organiser: named,
  canManage: z.boolean(),
  advancePerGroup: z.int(),
  matchMinutes: z.int(),
  winnerTeamId: id.nullable(),
  teams: z.array(team),
  groups: z.array(group),
  /** In order of play. A bye is not a match. */
  matches: z.array(fixture),
});
export type Tournament = z.infer<typeof tournament>;

export const ownFixture = fixture
  .pick({ id: true, round: true, groupName: true, courtName: true, start: true })
  .extend({
    tournamentId: id,
    tournamentName: z.string(),
    opponents: z.array(named).nullable(),
    /** The player's phone has said that it holds the reminders for this start. */
    isAcknowledged: z.boolean(),
  });
export type OwnFixture = z.infer<typeof ownFixture>;
