import { z } from 'zod';
import { DRAW_DEFAULTS, MAX_ADVANCING, MAX_TEAMS, MIN_TEAMS } from '../rules/drawFormat';
import { MAX_REMINDED_MATCHES } from '../rules/fixtures';
import { byId, costMwk, id, instant, line, paragraphs } from './fields';
import { share } from './payments';
import { nothing, pageOf, pageQuery, route } from './route';
import { sets } from './scores';
import { ownFixture, tournament, tournamentSummary } from './tournamentShapes';

const MAX_COURTS = 32;
const timeOfDay = z.iso.time({ precision: -1, error: 'Give a time like 08:00.' });

export const tournamentInput = z.object({
  name: line(60, 'Give the tournament a name.'),
  start: z.iso.date('Give a day like 2027-01-30.'),
  startTime: timeOfDay.optional(),
  entryFeeMwk: costMwk,
  maxTeams: z
    .int(`A tournament takes ${MIN_TEAMS} to ${MAX_TEAMS} teams.`)
    .min(MIN_TEAMS)
    .max(MAX_TEAMS),
  about: paragraphs(1000).optional(),
});

const drawInput = byId.extend({
  groupCount: z.int('Give the number of groups, or 0 for none.').min(0).max(MAX_TEAMS),
  advancePerGroup: z
    .int(`From 0 to ${MAX_ADVANCING} teams go on from a group.`)
    .min(0)
    .max(MAX_ADVANCING)
    .default(0),
  /** By default, the tournament's own start, or as soon after it as can be. */
  firstStart: instant.optional(),
  /** Matches that wouldn't end by this time go to the next morning. */
  dayEnds: timeOfDay
    .refine((time) => time >= '12:00', 'Choose 12:00 or later.')
    .default(DRAW_DEFAULTS.dayEnds),
  matchMinutes: z
    .int('Allow 15 to 180 minutes for a match.')
    .min(15)
    .max(180)
    .default(DRAW_DEFAULTS.matchMinutes),
  /** By default, all the club's courts. */
  courtIds: z.array(id).min(1, 'Choose at least one court.').max(MAX_COURTS).optional(),
  /** For a club that has no courts on record. */
  courtCount: z.int().min(1).max(MAX_COURTS).default(DRAW_DEFAULTS.courtCount),
});

const inQuery = <Field extends z.ZodType>(field: Field) =>
  z.preprocess((text?: number) => (text === undefined ? text : Number(text)), field);

const drawQuery = drawInput.extend({
  groupCount: inQuery(drawInput.shape.groupCount),
  advancePerGroup: inQuery(drawInput.shape.advancePerGroup),
  matchMinutes: inQuery(drawInput.shape.matchMinutes),
  courtCount: inQuery(drawInput.shape.courtCount),
  courtIds: z
    .string()
    .transform((ids) => ids.split(','))
    .pipe(drawInput.shape.courtIds.unwrap())
    .optional(),
});

const change = <Input extends z.ZodObject>(path: string, summary: string, input: Input) =>
  route('post', path, { summary, input, output: tournament });

export const tournamentRoutes = {
  list: route('get', '/tournaments', {
    summary: 'Open tournaments soonest first; any others latest first',
    input: pageQuery.extend({
      status: z.enum(['open', 'running', 'finished']).optional(),
      clubId: id.optional(),
    }),
    output: pageOf(tournamentSummary),
  }),
  get: route('get', '/tournaments/:id', {
    summary: 'A tournament with its teams, tables and matches',
    input: byId,
    output: tournament,
  }),
  create: change(
    '/tournaments',
    'Create a tournament at a club that the player runs',
    tournamentInput.extend({ clubId: id }),
  ),
  edit: route('patch', '/tournaments/:id', {
    summary: 'Change a tournament; top-ups and refunds follow a new fee',
    input: tournamentInput.partial().extend({ id }),
    output: tournament,
  }),
  cancel: change('/tournaments/:id/cancel', 'Cancel a tournament and refund its fees', byId),
  enter: route('post', '/tournaments/:id/teams', {
    summary: 'Enter with a partner',
    input: byId.extend({ partnerId: id }),
    output: byId,
  }),
  withdraw: change(
    '/tournament-teams/:id/withdraw',
    'Withdraw a team: with a refund before the draw, and by walkovers after it',
    byId,
  ),
  fees: route('get', '/tournaments/:id/fees', {
    summary: "Every entry fee for an organiser, and their own team's for a player",
    input: byId,
    output: z.object({ items: z.array(share) }),
  }),
  requestFees: route('post', '/tournaments/:id/fees/request', {
    summary: 'Ask everyone who still owes the player for this tournament',
    input: byId,
    output: z.object({ asked: z.int(), refusals: z.array(z.string()) }),
  }),
  previewDraw: route('get', '/tournaments/:id/draw', {
    summary: 'When a draw would start and finish. `courtIds` are joined by commas',
    input: drawQuery,
    output: z.object({
      matchCount: z.int(),
      start: instant,
      finish: instant,
      avoidsBookings: z.boolean(),
    }),
  }),
  draw: change('/tournaments/:id/draw', 'Close entries, make the draw and schedule it', drawInput),
  undoDraw: change('/tournaments/:id/draw/undo', 'Take back a draw that has no results', byId),
  delay: change(
    '/tournaments/:id/delay',
    'Put back every match that has no score',
    byId.extend({ minutes: z.int('Delay by 5 minutes to 7 days.').min(5).max(10_080) }),
  ),
  move: change(
    '/tournament-matches/:id/move',
    'Move one match. With `pushOthers`, those in its way start later',
    byId.extend({
      start: instant,
      courtName: line(60, 'Choose a court.').optional(),
      pushOthers: z.boolean().default(false),
    }),
  ),
  result: change(
    '/tournament-matches/:id/result',
    "Enter, confirm or correct a result on the organiser's word",
    byId.extend({ sets: sets.optional(), walkoverWinnerTeamId: id.optional() }),
  ),
  ownFixtures: route('get', '/me/tournament-matches', {
    summary: "The player's next tournament matches",
    input: nothing,
    output: z.object({ items: z.array(ownFixture) }),
  }),
  acknowledge: route('put', '/me/tournament-reminders', {
    summary: 'Name every start for which the phone holds reminders. Any other gets an SMS',
    input: z.object({
      scheduled: z.array(z.object({ id, start: instant })).max(MAX_REMINDED_MATCHES),
    }),
    output: nothing,
  }),
};
