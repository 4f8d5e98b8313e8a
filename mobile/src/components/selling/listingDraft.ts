import { latitude, longitude, typed } from '@bwalo/core/api/fields';
import type { Pickup } from '@bwalo/core/api/orders';
import { listingInput, type Product } from '@bwalo/core/api/products';
import type { Coordinates } from '@bwalo/core/rules/cities';
import { parseKwacha } from '@bwalo/core/rules/kwacha';
import { parseStock } from '@bwalo/core/rules/shop';
import { groupDigits } from '@bwalo/core/rules/text';
import { z } from 'zod';

const { title, description, category, priceMwk, pickupNote } = listingInput.shape;

export const listingFormSchema = z
  .object({
    title,
    description,
    category: category.nullable().pipe(category),
    price: typed(parseKwacha).pipe(priceMwk),
    stock: typed(parseStock),
    pin: z
      .custom<Coordinates>()
      .refine(
        ({ lat, lng }) => latitude.safeParse(lat).success && longitude.safeParse(lng).success,
        'Set the pin in Malawi.',
      ),
    // The pin starts at the city's centre and may be left there, so the form insists on words.
    pickupNote: pickupNote.min(1, 'Tell buyers where to find you.'),
  })
  .transform(({ price, pin, ...fields }) => ({
    ...fields,
    priceMwk: price,
    pickupLat: pin.lat,
    pickupLng: pin.lng,
  }));

export type ListingDraft = z.input<typeof listingFormSchema>;
export type ListingFields = z.output<typeof listingFormSchema>;

/** The form's field for each of the API's. */
export const FORM_FIELDS = { priceMwk: 'price', pickupLat: 'pin', pickupLng: 'pin' } as const;

export const newDraft = ({ lat, lng, note }: Pickup): ListingDraft => ({
  title: '',
  description: '',
  category: null,
  price: '',
  stock: '1',
  pin: { lat, lng },
  pickupNote: note,
});

export const draftOf = (product: Product): ListingDraft => ({
  title: product.title,
  description: product.description,
  category: product.category,
  price: groupDigits(product.priceMwk),
  stock: String(product.stock),
  pin: { lat: product.pickupLat, lng: product.pickupLng },
  pickupNote: product.pickupNote,
});
