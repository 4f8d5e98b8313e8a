import { z } from 'zod';
import { formatKwacha } from '../rules/kwacha';
import { CATEGORIES, MAX_STOCK, STOCK_MESSAGE } from '../rules/shop';
import { MAX_COST_MWK, MIN_COST_MWK } from '../rules/split';
import { byId, city, id, instant, latitude, line, longitude, paragraphs } from './fields';
import { photoUrls } from './media';
import { nothing, pageOf, pageQuery, route } from './route';

export const category = z.enum(CATEGORIES, 'Choose a category.');
const stock = z.int(STOCK_MESSAGE).min(0).max(MAX_STOCK);

export const listingInput = z.object({
  title: line(80, 'Say what you are selling.'),
  description: paragraphs(1000).optional(),
  category,
  priceMwk: z
    .int(`A price is from ${formatKwacha(MIN_COST_MWK)} to ${formatKwacha(MAX_COST_MWK)}.`)
    .min(MIN_COST_MWK)
    .max(MAX_COST_MWK),
  stock,
  photoUrls,
  pickupLat: latitude,
  pickupLng: longitude,
  pickupNote: line(200),
});

const productSummary = z.object({
  id,
  title: z.string(),
  category,
  priceMwk: z.int(),
  stock: z.int(),
  photoUrls: z.array(z.string()),
  /** The listed city nearest the pin. */
  city,
  pickupNote: z.string(),
  createdAt: instant,
});
export type ProductSummary = z.infer<typeof productSummary>;

const product = productSummary.extend({
  description: z.string(),
  pickupLat: z.number(),
  pickupLng: z.number(),
  sellerId: id,
  sellerName: z.string(),
  /** How many of the seller's orders have been collected. */
  sellerSales: z.int(),
});
export type Product = z.infer<typeof product>;

export const productRoutes = {
  list: route('get', '/products', {
    summary: 'Products in stock, newest first',
    input: pageQuery.extend({ category: category.optional(), city: city.optional() }),
    output: pageOf(productSummary),
  }),
  mine: route('get', '/me/products', {
    summary: "The player's own listings, sold out or not, newest first",
    input: pageQuery,
    output: pageOf(productSummary),
  }),
  get: route('get', '/products/:id', { summary: 'One product', input: byId, output: product }),
  create: route('post', '/products', {
    summary: 'List a product, which makes the player a seller',
    input: listingInput,
    output: product,
  }),
  edit: route('patch', '/products/:id', {
    summary: 'Change a listing. Stock moves by the difference between `stock` and `stockSeen`',
    input: listingInput.partial().extend({ id, stockSeen: z.int32().min(0).optional() }),
    output: product,
  }),
  remove: route('delete', '/products/:id', {
    summary: 'Delete a listing. Its orders go on',
    input: byId,
    output: nothing,
  }),
};
