import type { Product } from '@bwalo/core/api/products';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { colours, radius, shadows, space, TOUCH_TARGET } from '@/constants/theme';
import { Stack } from '@/shared/Layout';
import { Touchable } from '@/shared/Touchable';
import { ProductPicture } from './ProductPicture';

export function ProductGallery({ product }: { product: Product }) {
  const navigation = useNavigation();
  const { photoUrls: urls, title, category } = product;
  const [chosenUrl, choose] = useState('');
  const index = Math.max(0, urls.indexOf(chosenUrl));
  const picture = <ProductPicture url={urls[index]} category={category} />;
  if (urls.length === 0) return <View style={[styles.frame, styles.banner]}>{picture}</View>;
  return (
    <View style={styles.frame}>
      <Touchable
        aria-label="View the photo in full"
        onPress={() => navigation.navigate('PhotoViewer', { urls, index, title })}
      >
        {picture}
      </Touchable>
      {urls.length > 1 && (
        <Stack gap="sm" style={styles.thumbnails}>
          {urls.map((url, position) => (
            <Touchable
              key={url}
              role="radio"
              aria-checked={position === index}
              aria-label={`Photo ${position + 1} of ${urls.length}`}
              onPress={() => choose(url)}
            >
              <Photo url={url} style={[styles.thumbnail, position === index && styles.chosen]} />
            </Touchable>
          ))}
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.card },
  banner: { height: 160, justifyContent: 'center' },
  thumbnails: { position: 'absolute', top: space.md, left: space.md },
  thumbnail: {
    width: TOUCH_TARGET + space.xs,
    height: TOUCH_TARGET + space.xs,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colours.card,
    boxShadow: shadows.card,
  },
  chosen: { borderColor: colours.primary },
});
