import { orderRoutes } from '@bwalo/core/api/orders';
import { paymentRoutes } from '@bwalo/core/api/payments';
import { productRoutes } from '@bwalo/core/api/products';
import { BALLS } from './listing';
import { server } from './serverPerFile';

/** A new buyer who has reserved two of a new seller's five tubes of balls, for MWK 37,000. */
export async function reservedOrder(listing = {}) {
  const seller = await server.newPlayer({ name: 'Grace Kachale' });
  const buyer = await server.newPlayer({ name: 'Thoko Banda' });
  const product = await seller.call(productRoutes.create, { ...BALLS, stock: 5, ...listing });
  const { id, share } = await buyer.call(orderRoutes.reserve, { productId: product.id, qty: 2 });
  const read = (by = buyer) => by.call(orderRoutes.get, { id });
  return {
    seller,
    buyer,
    id,
    product: { id: product.id },
    share: { id: share.id },
    read,
    stock: async () => (await seller.call(productRoutes.get, { id: product.id })).stock,
    pay: async () => {
      await buyer.call(paymentRoutes.request, { id: share.id });
      await server.settle();
      return read();
    },
  };
}
