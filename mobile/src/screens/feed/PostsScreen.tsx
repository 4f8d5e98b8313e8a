import { PostCard } from '@/components/feed/PostCard';
import { usePostsBy } from '@/hooks/api/posts';
import type { ScreenProps } from '@/navigation/screens';
import { EmptyState } from '@/shared/EmptyState';
import { PagedList } from '@/shared/PagedList';
import { StackScreen } from '@/shared/StackScreen';

export function PostsScreen({ route }: ScreenProps<'Posts'>) {
  const { id, name } = route.params;
  return (
    <StackScreen title="Posts" subtitle={name}>
      <PagedList
        list={usePostsBy({ sourceId: id })}
        keyOf={(post) => post.id}
        renderItem={(post) => <PostCard post={post} />}
        empty={
          <EmptyState
            icon="image-multiple-outline"
            title="No posts"
            text="New ones will show here."
          />
        }
      />
    </StackScreen>
  );
}
