import type { Product } from '@bwalo/core/api/products';
import { ListingFormScreen } from '@/screens/shop/ListingFormScreen';
import { OrderScreen } from '@/screens/shop/OrderScreen';
import { OrdersScreen } from '@/screens/shop/OrdersScreen';
import { ProductScreen } from '@/screens/shop/ProductScreen';
import { SellerScreen } from '@/screens/shop/SellerScreen';
import { ShopScreen } from '@/screens/shop/ShopScreen';
import { type FeatureRoutes, screen } from '../screens';

declare global {
  interface ScreenParams {
    Shop: undefined;
    Product: { id: string };
    Orders: undefined;
    Order: { id: string };
    Seller: undefined;
    ListingForm: { editing: Product } | undefined;
  }
}

export const shopScreens: FeatureRoutes = {
  screens: [
    screen('Shop', ShopScreen, 'shop'),
    screen('Product', ProductScreen, 'product/:id'),
    screen('Orders', OrdersScreen, 'orders'),
    screen('Order', OrderScreen, 'order/:id'),
    screen('Seller', SellerScreen, 'selling'),
    screen('ListingForm', ListingFormScreen),
  ],
};
