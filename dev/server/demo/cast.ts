import type { Gender } from '@bwalo/core/api/me';
import type { City } from '@bwalo/core/rules/cities';

// Every club and person here is made up.
export const CLUBS = {
  area43: { name: 'Area 43 Padel', city: 'Lilongwe', lat: -13.9236, lng: 33.7992 },
  capital: { name: 'Capital Courts', city: 'Lilongwe', lat: -13.9641, lng: 33.7873 },
  lakeside: { name: 'Lakeside Padel', city: 'Salima', lat: -13.7212, lng: 34.6184 },
  michiru: { name: 'Michiru Racket Club', city: 'Blantyre', lat: -15.7743, lng: 34.9981 },
  viphya: { name: 'Viphya Padel', city: 'Mzuzu', lat: -11.4529, lng: 34.0143 },
  plateau: { name: 'Plateau Padel', city: 'Zomba', lat: -15.3802, lng: 35.3245 },
} as const satisfies Record<string, { name: string; city: City; lat: number; lng: number }>;

let count = 0;
function person(
  name: string,
  gender: Gender,
  birthYear: number,
  level: number,
  club: keyof typeof CLUBS,
) {
  count += 1;
  const phone = `+265${count % 3 === 0 ? '881' : '991'}0000${String(count).padStart(2, '0')}`;
  const side = (['both', 'left', 'right'] as const)[count % 3];
  return { name, phone, gender, birthYear, level, side, club, city: CLUBS[club].city };
}

export const CAST = {
  thoko: person('Thoko Banda', 'female', 1994, 3.2, 'area43'),
  kondwani: person('Kondwani Mhango', 'male', 1990, 3.1, 'area43'),
  chisomo: person('Chisomo Phiri', 'female', 1997, 3.6, 'area43'),
  mphatso: person('Mphatso Kalua', 'male', 1986, 3.4, 'capital'),
  grace: person('Grace Kachale', 'female', 1981, 3.8, 'area43'),
  dalitso: person('Dalitso Gondwe', 'male', 1998, 5.6, 'capital'),
  limbani: person('Limbani Chirwa', 'male', 1993, 5.4, 'michiru'),
  pemphero: person('Pemphero Zulu', 'female', 2000, 5.1, 'michiru'),
  aisha: person('Aisha Sidik', 'female', 1988, 5, 'area43'),
  wongani: person('Wongani Nyirenda', 'male', 1975, 4.7, 'viphya'),
  tamanda: person('Tamanda Mwale', 'female', 2002, 4.6, 'plateau'),
  rohan: person('Rohan Patel', 'male', 1984, 4.5, 'michiru'),
  takondwa: person("Takondwa Ng'oma", 'female', 2010, 3, 'capital'),
  blessings: person('Blessings Jere', 'male', 1996, 3.3, 'capital'),
  tiyamike: person('Tiyamike Soko', 'female', 1972, 2.9, 'area43'),
  yankho: person('Yankho Chiŵaya', 'male', 2001, 3.5, 'lakeside'),
};

/** Who runs which club. */
export const ADMINS = { area43: 'grace', capital: 'dalitso', michiru: 'rohan' } as const;

export const DEMO_PHONES = Object.values(CAST).map(({ phone }) => phone);
