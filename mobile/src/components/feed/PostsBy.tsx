import type { Post } from '@bwalo/core/api/posts';
import { firstName } from '@bwalo/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import { useLatestPostsBy, useSpeaksFor } from '@/hooks/api/posts';
import { useWatch } from '@/hooks/useWatch';
import { Button } from '@/shared/Button';
import { Card } from '@/shared/Card';
import { Stack } from '@/shared/Layout';
import { Loaded } from '@/shared/Loaded';
import { Section } from '@/shared/Section';
import { Text } from '@/shared/Text';
import { PostCard } from './PostCard';

const SHOWN_ON_A_PAGE = 3;

/** The latest posts, for a profile or a club's page. */
export function PostsBy({ type, id, name }: Post['source']) {
  const navigation = useNavigation();
  const latest = useLatestPostsBy({ sourceId: id, limit: SHOWN_ON_A_PAGE });
  const canPost = useSpeaksFor(id);
  useWatch(id);

  const isClub = type === 'club';
  const seeAll = { label: 'All posts', onPress: () => navigation.navigate('Posts', { id, name }) };
  const whenEmpty = canPost
    ? 'Share a result, a photo or some news with your followers.'
    : `${isClub ? name : firstName(name)} hasn't posted yet.`;
  return (
    <Section title="Posts" link={latest.hasMore ? seeAll : undefined}>
      <Stack>
        <Loaded remote={latest}>
          {(posts) => posts.map((post) => <PostCard key={post.id} post={post} />)}
        </Loaded>
        {latest.data?.length === 0 && (
          <Card>
            <Text colour="muted">{whenEmpty}</Text>
          </Card>
        )}
        {canPost && (
          <Button
            variant="outlined"
            icon="pencil-outline"
            label="New post"
            onPress={() => navigation.navigate('NewPost', { clubId: isClub ? id : null })}
          />
        )}
      </Stack>
    </Section>
  );
}
