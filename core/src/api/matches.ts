import { z } from 'zod';
import { TEAM_SIZE, TEAMS } from '../rules/seats';
import { club } from './clubs';
import { byId, costMwk, id, instant, level, personName, phone } from './fields';
import { share, shareBrief } from './payments';
import { player } from './players';
import { nothing, pageOf, pageQuery, route } from './route';

const team = z.enum(TEAMS);

const invitee = z
  .object({
    userId: id.optional(),
    guest: z.object({ name: personName, phone: phone.optional() }).optional(),
    team,
    /** In an edit, the seat of a guest whose name or number is being corrected. */
    seat: z.int().optional(),
  })
  .refine(({ userId, guest }) => !userId !== !guest, 'Give either a player or a guest.');
export type Invitee = z.output<typeof invitee>;

const invitees = z
  .array(invitee)
  .max(3, 'A match has at most four players.')
  .refine((list) => {
    const known = list.flatMap(({ userId, guest }) => userId ?? guest?.phone ?? []);
    return new Set(known).size === known.length;
  }, 'The same player is in the match twice.')
  .refine((list) => {
    const teams = ['A', ...list.map((one) => one.team)];
    return TEAMS.every((side) => teams.filter((one) => one === side).length <= TEAM_SIZE);
  }, 'A team has at most two players, and you are in team A.');

export const matchInput = z.object({
  clubId: id,
  start: instant,
  durationMin: z.int('A match lasts from 15 minutes to 8 hours.').min(15).max(480),
  costMwk,
  /** Everyone but the organiser, who starts in team A. */
  players: invitees,
  isOpen: z.boolean().optional(),
  levelMin: level.optional(),
  levelMax: level.optional(),
});

const matchPlayer = z.object({
  seat: z.int(),
  /** Null for a guest, except to the guest. */
  userId: id.nullable(),
  name: z.string(),
  team,
  /** Null for a guest. */
  rating: z.number().nullable(),
  /** Shown to the organiser, who typed it. */
  guestPhone: z.string().nullable(),
});
export type MatchPlayer = z.infer<typeof matchPlayer>;

const score = z.object({
  id,
  sets: z.array(z.object({ a: z.int(), b: z.int() })),
  enteredBy: id,
  enteredAt: instant,
});
export type Score = z.infer<typeof score>;

export const matchSummary = z.object({
  id,
  status: z.enum([
    'scheduled',
    'played',
    'pending_confirmation',
    'confirmed',
    'disputed',
    'cancelled',
  ]),
  organiserId: id,
  club,
  courtName: z.string().nullable(),
  start: instant,
  durationMin: z.int(),
  costMwk: z.int(),
  /** What each player but the organiser bears. */
  eachMwk: z.int(),
  isOpen: z.boolean(),
  levelMin: z.number(),
  levelMax: z.number(),
  bookingId: id.nullable(),
  tournamentId: id.nullable(),
  players: z.array(matchPlayer),
  /** Empty for someone who isn't in the match. */
  shares: z.array(shareBrief),
  score: score.nullable(),
});
export type MatchSummary = z.infer<typeof matchSummary>;
export type MatchStatus = MatchSummary['status'];

const matchAction = z.enum(['edit', 'cancel', 'leave', 'accept', 'join']);
export type MatchAction = z.infer<typeof matchAction>;

export const match = matchSummary.extend({
  shares: z.array(share),
  /** What the viewer can do now. */
  actions: z.array(matchAction),
});
export type Match = z.infer<typeof match>;

const onMatch = (action: string, summary: string) =>
  route('post', `/matches/:id/${action}`, { summary, input: byId, output: match });

export const matchRoutes = {
  create: route('post', '/matches', {
    summary: 'Record a match and split its cost',
    input: matchInput.extend({ id: id.optional(), groupId: id.optional() }),
    output: match,
  }),
  list: route('get', '/matches', {
    summary: "The player's matches, nearest first",
    input: pageQuery.extend({ when: z.enum(['upcoming', 'past']).default('upcoming') }),
    output: pageOf(matchSummary),
  }),
  get: route('get', '/matches/:id', { summary: 'One match', input: byId, output: match }),
  edit: route('patch', '/matches/:id', {
    summary: 'Change a match; top-ups and refunds follow',
    input: matchInput.partial().extend({ id }),
    output: match,
  }),
  cancel: onMatch('cancel', 'Cancel a match, waiving what is unpaid and refunding the rest'),
  join: onMatch('join', 'Take a free seat in an open match'),
  leave: onMatch('leave', 'Leave before the start, or say "Not my match" after it'),
  accept: onMatch('accept', "Take up, under one's own name, a seat held as a guest"),
  requestPayment: route('post', '/matches/:id/request', {
    summary: 'Ask everyone who still owes the player for this match',
    input: byId,
    output: z.object({ match, asked: z.int(), refusals: z.array(z.string()) }),
  }),
  habits: route('get', '/me/match-habits', {
    summary: "The player's latest match at each club where they organise, and recent partners",
    input: nothing,
    output: z.object({ matches: z.array(matchSummary), partners: z.array(player) }),
  }),
};
