import { orderRoutes } from '@bwalo/core/api/orders';
import { paymentRoutes } from '@bwalo/core/api/payments';
import { productRoutes } from '@bwalo/core/api/products';
import type { OrderStatus } from '@bwalo/core/rules/shop';
import { HOUR, later, MINUTE } from '@bwalo/core/rules/time';
import type { Account } from '../client';
import { uploadPhoto } from '../uploadPhoto';
import { CATALOGUE, type DemoListing, STALLS } from './catalogue';
import { letPaymentsLand } from './matches';
import { photograph } from './productPictures/studio';
import type { DemoWorld } from './world';

async function publishAll({ server, people, at }: DemoWorld) {
  const withPhotos = await Promise.all(
    Object.values(CATALOGUE).map(async (listing: DemoListing) => {
      const upload = async (drawing: string) =>
        uploadPhoto(server, people[listing.seller], await photograph(drawing, listing.ground));
      return { listing, photoUrls: await Promise.all(listing.drawings.map(upload)) };
    }),
  );
  const productIds = new Map<DemoListing, string>();
  for (const [index, { listing, photoUrls }] of withPhotos.entries()) {
    const { lat: pickupLat, lng: pickupLng, note: pickupNote } = STALLS[listing.seller];
    const input = { ...listing, photoUrls, pickupLat, pickupLng, pickupNote };
    const { id } = await server.clock.visit(at(index - 30, '10:00'), () =>
      people[listing.seller].call(productRoutes.create, input),
    );
    productIds.set(listing, id);
  }
  return productIds;
}

export async function addListings(world: DemoWorld): Promise<void> {
  const { server, people, at } = world;
  const productIds = await publishAll(world);

  async function order(
    buyer: Account,
    qty: number,
    item: DemoListing,
    when: Date,
    upTo: OrderStatus,
  ) {
    const seller = people[item.seller];
    const after = <T>(minutes: number, act: () => Promise<T>) =>
      server.clock.visit(later(when, minutes * MINUTE), act);
    const productId = productIds.get(item) ?? '';

    // One visit around all of it, or due work would release a reservation from days ago.
    await after(0, async () => {
      const { id, share } = await buyer.call(orderRoutes.reserve, { productId, qty });
      if (upTo === 'cancelled') await after(25, () => buyer.call(orderRoutes.cancel, { id }));
      if (upTo === 'cancelled' || upTo === 'reserved') return;
      await after(2, async () => {
        await buyer.call(paymentRoutes.request, { id: share.id });
        await letPaymentsLand(world);
      });
      if (upTo === 'paid') return;
      await after(40, () => seller.call(orderRoutes.ready, { id }));
      if (upTo === 'ready') return;
      await after(150, async () => {
        const { pickupCode = '' } = await buyer.call(orderRoutes.get, { id });
        await seller.call(orderRoutes.collected, { id, pickupCode });
        await server.runDueWork();
      });
    });
  }

  const hoursAgo = (hours: number) => later(server.clock.now(), -hours * HOUR);
  await order(people.thoko, 2, CATALOGUE.balls, at(-13, '14:50'), 'collected');
  await order(people.tiyamike, 1, CATALOGUE.starterRacket, at(-8, '09:15'), 'collected');
  await order(people.yankho, 1, CATALOGUE.shirt, at(-4, '19:05'), 'cancelled');
  await order(people.thoko, 1, CATALOGUE.overgrips, at(-1, '15:20'), 'ready');
  await order(people.mphatso, 3, CATALOGUE.balls, hoursAgo(3), 'paid');
  await order(people.blessings, 1, CATALOGUE.shirt, hoursAgo(2), 'reserved');
}
