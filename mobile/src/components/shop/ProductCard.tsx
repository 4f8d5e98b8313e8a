import type { ProductSummary } from '@bwalo/core/api/products';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { groupDigits } from '@bwalo/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { Card } from '@/shared/Card';
import { Inline, Stack } from '@/shared/Layout';
import { Text } from '@/shared/Text';
import { Touchable } from '@/shared/Touchable';
import { ProductPicture } from './ProductPicture';

interface Props {
  product: ProductSummary;
  /** Within one city, the start of the pickup note says more than the city's name. */
  isInOneCity: boolean;
}

export const ProductCard = memo(function ProductCard({ product, isInOneCity }: Props) {
  const navigation = useNavigation();
  const { id, title, category, photoUrls, priceMwk, stock, city, pickupNote } = product;
  return (
    <Touchable onPress={() => navigation.navigate('Product', { id })} style={styles.fill}>
      <Card style={[styles.fill, styles.card]}>
        <ProductPicture url={photoUrls[0]} category={category} />
        <Stack gap="none" style={[styles.fill, styles.words]}>
          <Text lines={2} style={styles.fill}>
            {title}
          </Text>
          <Text variant="strong">{formatKwacha(priceMwk)}</Text>
          <Inline gap="xs">
            <Text variant="caption" lines={1}>
              {(isInOneCity && pickupNote.split(',')[0]) || city}
            </Text>
            <Text variant="caption" style={styles.stock}>{`· ${groupDigits(stock)} left`}</Text>
          </Inline>
        </Stack>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  words: { padding: space.md },
  stock: { flexShrink: 0 },
});
