import { z } from 'zod';
import { TEAMS } from '../rules/seats';
import { club } from './clubs';
import { byId, city, id, instant } from './fields';
import { side } from './me';
import { player } from './players';
import { pageOf, pageQuery, route } from './route';

/** The most points that a chart is sent, however long the player's history. */
export const CHART_POINTS = 25;

const ratingPoint = z.object({
  matchId: id,
  at: instant,
  before: z.number(),
  after: z.number(),
  isCorrection: z.boolean(),
});
export type RatingPoint = z.infer<typeof ratingPoint>;

const result = z.object({
  matchId: id,
  start: instant,
  team: z.enum(TEAMS),
  sets: z.array(z.object({ a: z.int(), b: z.int() })),
  hasWon: z.boolean(),
  change: z.number(),
  partnerName: z.string().nullable(),
});
export type Result = z.infer<typeof result>;

const profile = player.extend({
  city,
  side,
  club: club.nullable(),
  matchCount: z.int(),
  winCount: z.int(),
  /** Null until the player is ranked. */
  nationalPosition: z.int().nullable(),
  followerCount: z.int(),
  followingCount: z.int(),
  /** By the viewer. */
  isBlocked: z.boolean(),
  /** The latest rating events, oldest first. */
  history: z.array(ratingPoint),
  hasOlderHistory: z.boolean(),
  recentResults: z.array(result),
});
export type Profile = z.infer<typeof profile>;

/** A player, or a club, which has no rating. */
const followEntry = player.extend({ rating: z.number().nullable() });
export type FollowEntry = z.infer<typeof followEntry>;

const clubPage = club.extend({
  about: z.string(),
  /** Null until an admin sets it. */
  pin: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  playerCount: z.int(),
  followerCount: z.int(),
  isFollowed: z.boolean(),
  topPlayers: z.array(player),
});
export type ClubPage = z.infer<typeof clubPage>;

const pageAbout = pageQuery.extend({ id });
export type PageAbout = z.output<typeof pageAbout>;

export const profileRoutes = {
  get: route('get', '/users/:id/profile', {
    summary: "A player's profile",
    input: byId,
    output: profile,
  }),
  history: route('get', '/users/:id/history', {
    summary: "Evenly spaced rating events, from a player's first to their latest",
    input: byId,
    output: z.object({ items: z.array(ratingPoint) }),
  }),
  results: route('get', '/users/:id/results', {
    summary: "A player's rated matches, the latest confirmed first",
    input: pageAbout,
    output: pageOf(result),
  }),
  following: route('get', '/users/:id/following', {
    summary: 'The players and clubs that a player follows, newest first',
    input: pageAbout,
    output: pageOf(followEntry),
  }),
  followers: route('get', '/followers/:id', {
    summary: 'The followers of a player or a club, newest first',
    input: pageAbout,
    output: pageOf(followEntry),
  }),
  club: route('get', '/clubs/:id', { summary: "A club's page", input: byId, output: clubPage }),
  clubPlayers: route('get', '/clubs/:id/players', {
    summary: 'The players whose home club this is, best first',
    input: pageAbout,
    output: pageOf(player),
  }),
};
