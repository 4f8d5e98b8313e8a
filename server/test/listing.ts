/** A listing with just the fields that are required. Its pin is in Lilongwe. */
export const BALLS = {
  title: 'Balls, tube of 3',
  category: 'balls' as const,
  priceMwk: 18_500,
  stock: 1,
  photoUrls: [],
  pickupLat: -13.9236,
  pickupLng: 33.7992,
  pickupNote: 'Area 43 Padel, at the front desk',
};
