import { z } from 'zod';
import { club } from './clubs';
import { byId, id, instant, paragraphs } from './fields';
import { photoUrls } from './media';
import { player } from './players';
import { nothing, pageOf, pageQuery, route } from './route';

export const MAX_POST_LENGTH = 1000;
export const EMPTY_POST_MESSAGE = 'Write something or add a photo.';

export const postText = paragraphs(MAX_POST_LENGTH);

const post = z.object({
  id,
  /** The player or club in whose name it was posted. */
  source: z.object({ type: z.enum(['user', 'club']), id, name: z.string() }),
  text: z.string(),
  photoUrls: z.array(z.string()),
  createdAt: instant,
});
export type Post = z.infer<typeof post>;

export const postRoutes = {
  create: route('post', '/posts', {
    summary: 'Post text, photos or both. With `clubId`, an admin posts as the club',
    input: z.object({
      id: id.optional(),
      clubId: id.nullish(),
      text: postText.default(''),
      photoUrls: photoUrls.default([]),
    }),
    output: post,
  }),
  remove: route('delete', '/posts/:id', {
    summary: 'Delete a post and its photos',
    input: byId,
    output: nothing,
  }),
  by: route('get', '/posts', {
    summary: "One player's or club's posts, newest first",
    input: pageQuery.extend({ sourceId: id }),
    output: pageOf(post),
  }),
  feed: route('get', '/feed', {
    summary: "The player's own posts and those of followed players and clubs, newest first",
    input: pageQuery,
    output: pageOf(post),
  }),
  suggestions: route('get', '/feed/suggestions', {
    summary: "Players and clubs to follow in the player's city",
    input: nothing,
    output: z.object({ players: z.array(player), clubs: z.array(club) }),
  }),
};
