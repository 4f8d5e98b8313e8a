export interface Coordinates {
  lat: number;
  lng: number;
}

/** The four cities, then the district towns. Centres are approximate. */
export const CITY_CENTRES = {
  Lilongwe: { lat: -13.98, lng: 33.78 },
  Blantyre: { lat: -15.79, lng: 35.01 },
  Mzuzu: { lat: -11.46, lng: 34.02 },
  Zomba: { lat: -15.39, lng: 35.32 },
  Balaka: { lat: -14.99, lng: 34.96 },
  Chikwawa: { lat: -16.03, lng: 34.8 },
  Chiradzulu: { lat: -15.68, lng: 35.14 },
  Chitipa: { lat: -9.7, lng: 33.27 },
  Dedza: { lat: -14.38, lng: 34.33 },
  Dowa: { lat: -13.65, lng: 33.94 },
  Karonga: { lat: -9.93, lng: 33.93 },
  Kasungu: { lat: -13.03, lng: 33.48 },
  Likoma: { lat: -12.06, lng: 34.74 },
  Machinga: { lat: -15.17, lng: 35.3 },
  Mangochi: { lat: -14.48, lng: 35.26 },
  Mchinji: { lat: -13.8, lng: 32.88 },
  Mulanje: { lat: -16.03, lng: 35.5 },
  Mwanza: { lat: -15.6, lng: 34.52 },
  Mzimba: { lat: -11.9, lng: 33.6 },
  Neno: { lat: -15.4, lng: 34.65 },
  'Nkhata Bay': { lat: -11.61, lng: 34.3 },
  Nkhotakota: { lat: -12.93, lng: 34.3 },
  Nsanje: { lat: -16.92, lng: 35.26 },
  Ntcheu: { lat: -14.82, lng: 34.64 },
  Ntchisi: { lat: -13.36, lng: 33.91 },
  Phalombe: { lat: -15.81, lng: 35.65 },
  Rumphi: { lat: -11.02, lng: 33.86 },
  Salima: { lat: -13.78, lng: 34.46 },
  Thyolo: { lat: -16.07, lng: 35.14 },
} satisfies Record<string, Coordinates>;

export type City = keyof typeof CITY_CENTRES;

export const CITIES = Object.keys(CITY_CENTRES) as City[];

export function nearestCity({ lat, lng }: Coordinates): City {
  // So near the equator, a degree is almost as long east to west as north to south.
  const distance = (city: City) =>
    Math.hypot(CITY_CENTRES[city].lat - lat, CITY_CENTRES[city].lng - lng);
  return CITIES.reduce((nearest, city) => (distance(city) < distance(nearest) ? city : nearest));
}
