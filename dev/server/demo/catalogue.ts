import type { Category } from '@bwalo/core/rules/shop';
import { CLUBS } from './cast';
import { boxOfBalls, overgrips, racket, racketBag, tubeOfBalls } from './productPictures/gear';
import { closeUp, type Ground } from './productPictures/studio';
import { cap, shirt, shoe } from './productPictures/wear';

/** Where each demo seller hands things over. */
export const STALLS = {
  grace: { ...CLUBS.area43, note: 'Area 43 Padel, at the front desk, 07:00 to 20:00' },
  dalitso: { lat: -13.9432, lng: 33.8021, note: 'Area 10, green gate by the water tower' },
  aisha: { lat: -13.9618, lng: 33.7514, note: 'Area 47, Sector 3 shops, after 17:00' },
  rohan: { ...CLUBS.michiru, note: 'Michiru, at the racket club kiosk' },
  wongani: { ...CLUBS.viphya, note: 'Viphya Padel, Saturday mornings' },
  tamanda: { ...CLUBS.plateau, note: 'Plateau Padel, call when you arrive' },
};

export interface DemoListing {
  seller: keyof typeof STALLS;
  title: string;
  category: Category;
  priceMwk: number;
  stock: number;
  description: string;
  ground: Ground;
  drawings: string[];
}

const carbon = racket('round', '#E8632B', '#12262B', '#12262B');

/** Oldest first. */
export const CATALOGUE = {
  cap: {
    seller: 'tamanda',
    title: 'Court cap',
    category: 'clothing',
    priceMwk: 16_000,
    stock: 8,
    description: 'Light and quick to dry, with a strap that fits any head.',
    ground: 'sand',
    drawings: [cap],
  },
  trainingBalls: {
    seller: 'wongani',
    title: 'Training balls, box of 24',
    category: 'balls',
    priceMwk: 84_000,
    stock: 3,
    description: 'Pressureless, so they keep their bounce through a season of lessons.',
    ground: 'mint',
    drawings: [boxOfBalls],
  },
  powerRacket: {
    seller: 'rohan',
    title: 'Teardrop power racket',
    category: 'racket',
    priceMwk: 420_000,
    stock: 2,
    description: '370 g with a hard core and a rough face, for players who like to finish points.',
    ground: 'lilac',
    drawings: [racket('teardrop', '#1D2B33', '#8F7BE0', '#44308F')],
  },
  overgrips: {
    seller: 'grace',
    title: 'Overgrips, pack of 3',
    category: 'other',
    priceMwk: 9_500,
    stock: 40,
    description: 'Tacky and absorbent. We will wrap one on for you at the desk.',
    ground: 'sand',
    drawings: [overgrips],
  },
  shirt: {
    seller: 'grace',
    title: 'Club shirt, size M',
    category: 'clothing',
    priceMwk: 32_000,
    stock: 12,
    description: "This season's club shirt in breathable mesh. It runs a little small.",
    ground: 'rose',
    drawings: [shirt],
  },
  bag: {
    seller: 'dalitso',
    title: 'Two-racket bag',
    category: 'bag',
    priceMwk: 78_000,
    stock: 3,
    description: 'A lined pocket keeps two rackets out of the heat, and shoes have their own.',
    ground: 'mint',
    drawings: [racketBag],
  },
  starterRacket: {
    seller: 'grace',
    title: 'Starter racket',
    category: 'racket',
    priceMwk: 95_000,
    stock: 6,
    description: 'Fibreglass, 345 g, with a big sweet spot. The one we lend at our lessons.',
    ground: 'aqua',
    drawings: [racket('teardrop', '#14707C', '#D9F24B', '#0B4650')],
  },
  shoes: {
    seller: 'aisha',
    title: 'Court shoes, 42',
    category: 'shoes',
    priceMwk: 120_000,
    stock: 1,
    description: 'A gift in the wrong size, never worn. Herringbone sole for sandy turf.',
    ground: 'lilac',
    drawings: [shoe],
  },
  balls: {
    seller: 'grace',
    title: 'Balls, tube of 3',
    category: 'balls',
    priceMwk: 18_500,
    stock: 30,
    description: 'Pressurised match balls, sealed. Fresh stock this month.',
    ground: 'deep',
    drawings: [tubeOfBalls],
  },
  carbonRacket: {
    seller: 'dalitso',
    title: 'Carbon round racket',
    category: 'racket',
    priceMwk: 285_000,
    stock: 2,
    description: 'New, 360 g, with a soft core that is kind to elbows. Comes with a cover.',
    ground: 'peach',
    drawings: [carbon, closeUp(carbon, 230, 140)],
  },
} satisfies Record<string, DemoListing>;
