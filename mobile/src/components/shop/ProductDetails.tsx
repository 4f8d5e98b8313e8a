import type { Product } from '@bwalo/core/api/products';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { plural } from '@bwalo/core/rules/text';
import { useMe } from '@/hooks/api/me';
import { useOpenLink } from '@/navigation/useOpenLink';
import { Avatar } from '@/shared/Avatar';
import { RowCard } from '@/shared/Card';
import { IconDisc } from '@/shared/Icon';
import { Inline, Stack } from '@/shared/Layout';
import { Row } from '@/shared/Row';
import { Text } from '@/shared/Text';
import { CollectionPoint } from './CollectionPoint';
import { ProductGallery } from './ProductGallery';
import { StockPill } from './StockPill';

export function ProductDetails({ product }: { product: Product }) {
  const open = useOpenLink();
  const { sellerId, sellerName, sellerSales, description } = product;
  const isMine = sellerId === useMe().id;
  return (
    <>
      <ProductGallery product={product} />
      <Stack gap="xs">
        <Text variant="title" role="heading" aria-level={2}>
          {product.title}
        </Text>
        <Inline wrap justify="space-between">
          <Text variant="display" colour="deep">
            {formatKwacha(product.priceMwk)}
          </Text>
          <StockPill stock={product.stock} />
        </Inline>
        {!!description && <Text colour="muted">{description}</Text>}
      </Stack>
      <RowCard>
        <Row
          chevron
          title={isMine ? 'You' : sellerName}
          detail={sellerSales > 0 ? `Seller · ${plural(sellerSales, 'sale')}` : 'New seller'}
          leading={<Avatar name={sellerName} />}
          onPress={() => open({ type: 'player', id: sellerId })}
        />
        {!isMine && (
          <Row
            title="Your money waits for you"
            detail="The seller is paid only when you collect. Cancel before then and it all comes back."
            leading={<IconDisc name="shield-check-outline" />}
          />
        )}
      </RowCard>
      <CollectionPoint lat={product.pickupLat} lng={product.pickupLng} note={product.pickupNote} />
    </>
  );
}
