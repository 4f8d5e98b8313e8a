import type { ProductSummary } from '@bwalo/core/api/products';
import { useNavigation } from '@react-navigation/native';
import { CATEGORY_LOOKS } from '@/components/shop/categories';
import { ItemLine } from '@/components/shop/ItemLine';
import { StockPill } from '@/components/shop/StockPill';
import { Card } from '@/shared/Card';
import { Touchable } from '@/shared/Touchable';

export function ListingCard({ product }: { product: ProductSummary }) {
  const navigation = useNavigation();
  const { id, title, category, city } = product;
  return (
    <Touchable onPress={() => navigation.navigate('Product', { id })}>
      <Card>
        <ItemLine
          {...{ title, category }}
          photoUrl={product.photoUrls[0]}
          detail={`${CATEGORY_LOOKS[category].label} · ${city}`}
          amountMwk={product.priceMwk}
          pill={<StockPill stock={product.stock} />}
        />
      </Card>
    </Touchable>
  );
}
