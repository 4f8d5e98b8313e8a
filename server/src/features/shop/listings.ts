import type { productRoutes } from '@bwalo/core/api/products';
import type { ReportTarget } from '@bwalo/core/api/reports';
import type { Input } from '@bwalo/core/api/route';
import { nearestCity } from '@bwalo/core/rules/cities';
import { stockAfterEdit } from '@bwalo/core/rules/shop';
import { DAY, later } from '@bwalo/core/rules/time';
import { MoreThan } from 'typeorm';
import { insertRows, newId, updateRow } from '../../db/query';
import type { PlayerTx, Tx } from '../../runtime/context';
import { refreshPlayers, refreshWatchers } from '../../runtime/live';
import { badField, forbidden, limitReached } from '../../runtime/refusal';
import { attachPhotos, deletePhotos } from '../media/photos';
import { getProduct, notForSale } from './catalogue';
import { Product } from './entities';
import { lockStock } from './release';

const LISTINGS_A_DAY = 100;

export async function createListing(tx: PlayerTx, input: Input<typeof productRoutes.create>) {
  const today = { sellerId: tx.me.id, createdAt: MoreThan(later(tx.now, -DAY)) };
  if ((await tx.db.countBy(Product, today)) >= LISTINGS_A_DAY) {
    throw limitReached(`You can add ${LISTINGS_A_DAY} listings a day.`);
  }
  const { photoUrls, description = '', ...fields } = input;
  const id = newId();
  await insertRows(tx, Product, [
    {
      ...fields,
      id,
      description,
      sellerId: tx.me.id,
      photos: await attachPhotos(tx, id, photoUrls),
      city: nearestCity({ lat: input.pickupLat, lng: input.pickupLng }),
      createdAt: tx.now,
    },
  ]);
  return getProduct(tx, { id });
}

async function lockOwnListing(tx: PlayerTx, id: string): Promise<Product> {
  await lockStock(tx, id);
  const product = await tx.db.findOneBy(Product, { id });
  if (!product) throw notForSale();
  if (product.sellerId !== tx.me.id) throw forbidden('Only its seller can change a listing.');
  return product;
}

function editedStock({ stock: now }: Product, typed?: number, seen?: number): number {
  if (typed === undefined) return now;
  if (seen === undefined) throw badField('stockSeen', 'Say what the stock was before this edit.');
  return stockAfterEdit({ now, seen, typed });
}

export async function editListing(tx: PlayerTx, input: Input<typeof productRoutes.edit>) {
  const { id, photoUrls, stock, stockSeen, ...fields } = input;
  const product = await lockOwnListing(tx, id);
  const { pickupLat: lat, pickupLng: lng } = { ...product, ...fields };
  await updateRow(tx, Product, product, {
    ...fields,
    stock: editedStock(product, stock, stockSeen),
    city: nearestCity({ lat, lng }),
    ...(photoUrls && { photos: await attachPhotos(tx, id, photoUrls) }),
  });
  refreshWatchers(tx, id, ['Products']);
  return getProduct(tx, { id });
}

async function takeDown(tx: Tx, { id, sellerId, photos }: Product): Promise<void> {
  await tx.db.delete(Product, { id });
  await deletePhotos(tx, photos);
  refreshPlayers(tx, [sellerId], ['Products']);
  refreshWatchers(tx, id, ['Products']);
}

export const deleteListing = async (tx: PlayerTx, { id }: { id: string }) =>
  takeDown(tx, await lockOwnListing(tx, id));

const findReported = async (tx: Tx, { type, id }: ReportTarget) =>
  type === 'product' ? tx.db.findOneBy(Product, { id }) : null;

export async function describeReportedListing(tx: Tx, target: ReportTarget) {
  const product = await findReported(tx, target);
  return product ? { ownerId: product.sellerId, excerpt: product.title } : undefined;
}

export async function removeReportedListing(tx: Tx, target: ReportTarget): Promise<void> {
  const product = await findReported(tx, target);
  if (product) await takeDown(tx, product);
}
