import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { PostCard } from '@/components/feed/PostCard';
import { Suggestions } from '@/components/feed/Suggestions';
import { DraftNote, UnsentPost } from '@/components/feed/Unsent';
import { TabScreen } from '@/components/layout/TabScreen';
import { radius, shadows, space } from '@/constants/theme';
import { useCreatePost, useFeed } from '@/hooks/api/posts';
import { Button } from '@/shared/Button';
import { EmptyState } from '@/shared/EmptyState';
import { PagedList } from '@/shared/PagedList';
import { useAppSelector } from '@/store';

export function FeedScreen() {
  const navigation = useNavigation();
  const feed = useFeed({});
  const { queued } = useCreatePost();
  const draft = useAppSelector(({ postDraft }) => postDraft.draft);
  const writePost = () => navigation.navigate('NewPost');
  const newPost = <Button icon="pencil-outline" label="New post" onPress={writePost} />;
  return (
    <TabScreen title="Feed" subtitle="News and photos">
      <PagedList
        list={feed}
        keyOf={(post) => post.id}
        renderItem={(post) => <PostCard post={post} linked />}
        header={
          (draft || queued.length > 0) && (
            <>
              {draft && <DraftNote draft={draft} onContinue={writePost} />}
              {queued.map((write) => (
                <UnsentPost key={write.idempotencyKey} write={write} />
              ))}
            </>
          )
        }
        empty={
          <EmptyState
            icon="image-multiple-outline"
            title="No posts yet"
            text="Follow players and clubs to see their news and photos here."
          >
            {newPost}
            <Button
              variant="outlined"
              label="Find players"
              onPress={() => navigation.navigate('Search')}
            />
          </EmptyState>
        }
        footer={<View style={styles.footer}>{feed.data && <Suggestions />}</View>}
      />
      {feed.data?.length !== 0 && <View style={styles.floating}>{newPost}</View>}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  // Lets the last row scroll clear of the floating button.
  footer: { paddingTop: space.xs, paddingBottom: 56 },
  floating: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    borderRadius: radius.control,
    boxShadow: shadows.raised,
  },
});
