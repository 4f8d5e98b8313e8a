import type { Category } from '@bwalo/core/rules/shop';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { colours, radius } from '@/constants/theme';
import { Icon } from '@/shared/Icon';
import { CATEGORY_LOOKS } from './categories';

interface Props {
  url: string | null | undefined;
  category: Category;
  /** Makes it a small rounded square. Otherwise it takes the whole width. */
  size?: number;
}

/** A product's photo, or its category's emblem if it has none. */
export function ProductPicture({ url, category, size }: Props) {
  const frame = size ? [styles.small, { width: size, height: size }] : styles.wide;
  if (url) return <Photo url={url} style={frame} />;
  const { icon, tint } = CATEGORY_LOOKS[category];
  return (
    <View aria-hidden style={[frame, styles.centred, { backgroundColor: tint.fill }]}>
      <View style={[styles.centred, styles.disc]}>
        <Icon name={icon} size={size ? size * 0.42 : 52} colour="deep" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  small: { borderRadius: radius.control },
  wide: { width: '100%', aspectRatio: 1.1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: '66%',
    maxWidth: 100,
    aspectRatio: 1,
    borderRadius: radius.round,
    backgroundColor: colours.card,
  },
});
