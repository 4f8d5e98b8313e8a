import type { City } from '@bwalo/core/rules/cities';
import type { Category } from '@bwalo/core/rules/shop';
import { useState } from 'react';
import { OpenOrderRow } from '@/components/orders/OpenOrderRow';
import { CATEGORY_LOOKS, CATEGORY_OPTIONS } from '@/components/shop/categories';
import { ProductCard } from '@/components/shop/ProductCard';
import { useOrders } from '@/hooks/api/orders';
import { useProducts } from '@/hooks/api/products';
import { useSearchCity } from '@/hooks/useSearchCity';
import type { ScreenProps } from '@/navigation/screens';
import { Button } from '@/shared/Button';
import { Chip, ChipRow } from '@/shared/Chip';
import { CITY_OPTIONS } from '@/shared/CityField';
import { EmptyState } from '@/shared/EmptyState';
import { OptionSheet } from '@/shared/MenuSheet';
import { PagedList } from '@/shared/PagedList';
import { StackScreen } from '@/shared/StackScreen';

const ANYWHERE = { value: undefined, label: 'All of Malawi' };
const ANYTHING = { value: undefined, label: 'All' };

export function ShopScreen({ navigation }: ScreenProps<'Shop'>) {
  const [city, setCity] = useState<City | undefined>(useSearchCity());
  const [category, setCategory] = useState<Category>();
  const [isPickingCity, setPickingCity] = useState(false);
  const openOrders = useOrders({ only: 'open' });
  const latestOrder = openOrders.data?.[0];
  const sell = () => navigation.navigate('Seller');
  const nothing =
    category && category !== 'other'
      ? `No ${CATEGORY_LOOKS[category].label.toLowerCase()}`
      : 'Nothing';

  return (
    <StackScreen
      title="Shop"
      subtitle={city ? `Collect in ${city}` : 'From sellers across Malawi'}
      actions={[
        { icon: 'storefront-outline', label: 'Seller dashboard', onPress: sell },
        {
          icon: 'receipt-text-outline',
          label: 'My orders',
          onPress: () => navigation.navigate('Orders'),
        },
      ]}
    >
      <PagedList
        layout="grid"
        list={useProducts({ city, category })}
        onRefresh={openOrders.refresh}
        keyOf={(product) => product.id}
        renderItem={(product) => <ProductCard product={product} isInOneCity={!!city} />}
        header={
          <>
            {latestOrder && <OpenOrderRow order={latestOrder} />}
            <ChipRow>
              <Chip opensMenu label={city ?? ANYWHERE.label} onPress={() => setPickingCity(true)} />
              {[ANYTHING, ...CATEGORY_OPTIONS].map(({ value, label }) => (
                <Chip
                  key={label}
                  label={label}
                  isSelected={value === category}
                  onPress={() => setCategory(value)}
                />
              ))}
            </ChipRow>
          </>
        }
        empty={
          <EmptyState
            icon={category ? CATEGORY_LOOKS[category].icon : 'shopping-outline'}
            title={`${nothing} ${city ? `in ${city}` : 'for sale'} yet`}
            text="Any player can sell rackets, balls and kit here."
          >
            {city && <Button label="See all of Malawi" onPress={() => setCity(undefined)} />}
            <Button variant={city ? 'outlined' : 'filled'} label="Sell something" onPress={sell} />
          </EmptyState>
        }
      />
      {isPickingCity && (
        <OptionSheet
          title="Collect in"
          options={[ANYWHERE, ...CITY_OPTIONS]}
          value={city}
          onChange={(chosen) => setCity(chosen)}
          onClose={() => setPickingCity(false)}
        />
      )}
    </StackScreen>
  );
}
