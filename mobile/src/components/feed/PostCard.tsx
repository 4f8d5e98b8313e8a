import type { Post } from '@bwalo/core/api/posts';
import { formatAgo } from '@bwalo/core/rules/time';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { useOpenLink } from '@/navigation/useOpenLink';
import { Avatar } from '@/shared/Avatar';
import { Card } from '@/shared/Card';
import { IconDisc } from '@/shared/Icon';
import { IconButton } from '@/shared/IconButton';
import { Row } from '@/shared/Row';
import { PhotoGrid } from './PhotoGrid';
import { PostOptions } from './PostOptions';
import { PostText } from './PostText';

interface Props {
  post: Post;
  /** The name opens the profile or club page. Not for a card that is already on that page. */
  linked?: boolean;
}

export const PostCard = memo(function PostCard({ post, linked }: Props) {
  const { source, text, photoUrls, createdAt } = post;
  const openLink = useOpenLink();
  const age = formatAgo(createdAt, useNow());
  const [showsOptions, setShowsOptions] = useState(false);
  const isClub = source.type === 'club';
  const openSource = () => openLink({ type: isClub ? 'club' : 'player', id: source.id });
  return (
    <Card role="article" aria-label={`Post by ${source.name}`}>
      <View style={styles.heading}>
        <Row
          title={source.name}
          detail={isClub ? `Club · ${age}` : age}
          leading={isClub ? <IconDisc name="map-marker-outline" /> : <Avatar name={source.name} />}
          onPress={linked ? openSource : undefined}
          action={
            <IconButton
              icon="dots-vertical"
              label="Post options"
              colour="muted"
              onPress={() => setShowsOptions(true)}
            />
          }
        />
      </View>
      {!!text && <PostText text={text} />}
      <PhotoGrid urls={photoUrls} title={source.name} />
      {showsOptions && <PostOptions post={post} onClose={() => setShowsOptions(false)} />}
    </Card>
  );
});

// The row brings padding of its own.
const styles = StyleSheet.create({
  heading: { marginVertical: -space.md, marginRight: -space.md },
});
