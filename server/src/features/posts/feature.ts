import { postRoutes } from '@bwalo/core/api/posts';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../../runtime/feature';
import { deletingAccount } from '../players/hooks';
import { describingReported, removingReported } from '../reports/hooks';
import { listFeed, listPostsBy } from './lists';
import { describeReportedPost, removeReportedPost } from './moderation';
import { Post } from './Post';
import { createPost, deletePost, forgetPosts } from './posting';
import { getSuggestions } from './suggestions';

export const posts: Feature = {
  entities: [Post],
  endpoints: [
    endpoint(postRoutes.create, createPost),
    endpoint(postRoutes.remove, deletePost),
    endpoint(postRoutes.by, listPostsBy),
    endpoint(postRoutes.feed, listFeed),
    endpoint(postRoutes.suggestions, getSuggestions),
  ],
  listeners: [
    deletingAccount.on(forgetPosts),
    describingReported.on(describeReportedPost),
    removingReported.on(removeReportedPost),
  ],
};
