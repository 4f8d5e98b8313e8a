import type { ReportTarget } from '@bwalo/core/api/reports';
import type { Tx } from '../../runtime/context';
import { urlOfPhoto } from '../media/files';
import { Post } from './Post';
import { takeDown } from './posting';

const findPost = async (tx: Tx, { type, id }: ReportTarget) =>
  type === 'post' ? tx.db.findOneBy(Post, { id }) : null;

export async function describeReportedPost(tx: Tx, target: ReportTarget) {
  const post = await findPost(tx, target);
  if (!post) return undefined;
  const photoUrls = post.photoNames.map((name) => urlOfPhoto(tx, name));
  return { ownerId: post.authorId, excerpt: [post.text, ...photoUrls].join(' ').trim() };
}

export async function removeReportedPost(tx: Tx, target: ReportTarget): Promise<void> {
  const post = await findPost(tx, target);
  if (post) await takeDown(tx, post);
}
