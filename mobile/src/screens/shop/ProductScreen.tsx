import { useState } from 'react';
import { CATEGORY_LOOKS } from '@/components/shop/categories';
import { ProductDetails } from '@/components/shop/ProductDetails';
import { ProductMenu } from '@/components/shop/ProductMenu';
import { ReserveBar } from '@/components/shop/ReserveBar';
import { useMe } from '@/hooks/api/me';
import { useProduct } from '@/hooks/api/products';
import { useWatch } from '@/hooks/useWatch';
import type { ScreenProps } from '@/navigation/screens';
import { Button } from '@/shared/Button';
import { EmptyState } from '@/shared/EmptyState';
import { Loaded } from '@/shared/Loaded';
import { ScrollBody } from '@/shared/ScrollBody';
import { StackScreen } from '@/shared/StackScreen';

export function ProductScreen({ route, navigation }: ScreenProps<'Product'>) {
  const { id } = route.params;
  const remote = useProduct({ id });
  const product = remote.data;
  const isMine = product?.sellerId === useMe().id;
  const [isMenuOpen, setMenuOpen] = useState(false);
  useWatch(id);

  return (
    <StackScreen
      title={isMine ? 'Your listing' : 'For sale'}
      subtitle={product && `${CATEGORY_LOOKS[product.category].label} · ${product.city}`}
      actions={[
        product && {
          icon: 'dots-vertical',
          label: 'Listing options',
          onPress: () => setMenuOpen(true),
        },
      ]}
      footer={
        product &&
        (isMine ? (
          <Button
            icon="pencil-outline"
            label="Edit listing"
            onPress={() => navigation.navigate('ListingForm', { editing: product })}
          />
        ) : (
          <ReserveBar product={product} />
        ))
      }
    >
      <ScrollBody onRefresh={remote.refresh}>
        {remote.error?.code === 'not_found' ? (
          <EmptyState
            icon="tag-off-outline"
            title="No longer for sale"
            text="There may be something like it in the shop."
          >
            <Button label="Browse the shop" onPress={() => navigation.popTo('Shop')} />
          </EmptyState>
        ) : (
          <Loaded remote={remote}>{(loaded) => <ProductDetails product={loaded} />}</Loaded>
        )}
      </ScrollBody>
      {isMenuOpen && product && (
        <ProductMenu product={product} onClose={() => setMenuOpen(false)} />
      )}
    </StackScreen>
  );
}
