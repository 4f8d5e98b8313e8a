import { EMPTY_POST_MESSAGE, type Post as PostView, type postRoutes } from '@bwalo/core/api/posts';
import type { Input } from '@bwalo/core/api/route';
import { DAY, later } from '@bwalo/core/rules/time';
import sql from 'sql-template-tag';
import { MoreThan } from 'typeorm';
import { insertIfNew, lock, newId, selectRow, selectRows } from '../../db/query';
import type { PlayerTx, Tx } from '../../runtime/context';
import { refreshPlayers, refreshWatchers } from '../../runtime/live';
import { badField, conflict, forbidden, limitReached, notFound } from '../../runtime/refusal';
import { requireClubAdmin } from '../clubs/directory';
import { urlOfPhoto } from '../media/files';
import { attachPhotos, deletePhotos } from '../media/photos';
import { Post } from './Post';

const POSTS_A_DAY = 50;

async function refreshReaders(
  tx: Tx,
  { sourceId, authorId }: Pick<Post, 'sourceId' | 'authorId'>,
): Promise<void> {
  const followers = await selectRow<{ ids: string[] | null }>(
    tx,
    sql`SELECT json_agg(follower_id) AS ids FROM follows WHERE target_id = ${sourceId}`,
  );
  refreshPlayers(tx, [authorId, ...(followers?.ids ?? [])], ['Posts']);
  refreshWatchers(tx, sourceId, ['Posts']);
}

async function checkDailyLimit(tx: PlayerTx): Promise<void> {
  await lock(tx, `limits:${tx.me.id}`);
  const today = { authorId: tx.me.id, createdAt: MoreThan(later(tx.now, -DAY)) };
  if ((await tx.db.countBy(Post, today)) >= POSTS_A_DAY) {
    throw limitReached(`You can share ${POSTS_A_DAY} posts a day.`);
  }
}

export async function createPost(
  tx: PlayerTx,
  { id = newId(), clubId, text, photoUrls }: Input<typeof postRoutes.create>,
): Promise<PostView> {
  if (!text && photoUrls.length === 0) throw badField('text', EMPTY_POST_MESSAGE);
  const source = clubId ? await requireClubAdmin(tx, clubId) : tx.me;
  await checkDailyLimit(tx);

  const photoNames = await attachPhotos(tx, id, photoUrls);
  const post = { id, authorId: tx.me.id, sourceId: source.id, text, photoNames, createdAt: tx.now };
  if (!(await insertIfNew(tx, Post, post))) throw conflict('That post is already on the feed.');
  await refreshReaders(tx, post);
  return {
    id,
    source: { type: clubId ? 'club' : 'user', id: source.id, name: source.name },
    text,
    photoUrls: photoNames.map((name) => urlOfPhoto(tx, name)),
    createdAt: tx.now.toISOString(),
  };
}

export async function takeDown(tx: Tx, post: Post): Promise<void> {
  await tx.db.delete(Post, { id: post.id });
  await deletePhotos(tx, post.photoNames);
  await refreshReaders(tx, post);
}

export async function deletePost(tx: PlayerTx, { id }: { id: string }): Promise<void> {
  const post = await tx.db.findOneBy(Post, { id });
  if (!post) throw notFound('post');
  if (post.sourceId !== post.authorId) await requireClubAdmin(tx, post.sourceId);
  else if (post.authorId !== tx.me.id) throw forbidden('Only its author can delete a post.');
  await takeDown(tx, post);
}

/** Media deletes the photos, as it does all of the account's uploads. */
export async function forgetPosts(tx: Tx, { id }: { id: string }): Promise<void> {
  const sources = await selectRows<{ sourceId: string }>(
    tx,
    sql`WITH gone AS (DELETE FROM posts WHERE author_id = ${id} RETURNING source_id)
        SELECT DISTINCT source_id AS "sourceId" FROM gone`,
  );
  for (const { sourceId } of sources) await refreshReaders(tx, { sourceId, authorId: id });
}
