import type { Topic } from '@bwalo/core/api/live';
import { type Product, productRoutes } from '@bwalo/core/api/products';
import { defineList, defineRead } from './define/reads';
import { defineWrite } from './define/writes';

const topics: Topic[] = ['Products'];

export const useProducts = defineList(productRoutes.list, { topics, offline: true });
export const useOwnProducts = defineList(productRoutes.mine, { topics, offline: true });
export const useProduct = defineRead(productRoutes.get, { topics, offline: true });

const shows = (product: Product) => useProduct.entry({ id: product.id }, product);

export const useCreateListing = defineWrite(productRoutes.create, { changes: topics, shows });
export const useEditListing = defineWrite(productRoutes.edit, { changes: topics, shows });
export const useDeleteListing = defineWrite(productRoutes.remove, { changes: topics });
