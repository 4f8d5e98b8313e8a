import { latitude, longitude } from '@bwalo/core/api/fields';
import { type City, nearestCity } from '@bwalo/core/rules/cities';
import { useEffect } from 'react';
import { locate } from '@/services/location';
import { useAppDispatch, useAppSelector } from '@/store';
import { cityLocated } from '@/store/citySlice';
import { useMe } from './api/me';

/** Where to look for games: the player's choice, else where the phone is, else their profile's. */
export function useSearchCity(): City {
  const { chosen, located } = useAppSelector(({ city }) => city);
  const home = useMe().city;
  return chosen ?? located ?? home ?? 'Lilongwe';
}

/** Asks where the phone is as a screen opens. Denied, off or abroad, the profile's city stands. */
export function useLocateCity(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    void locate('city').then((place) => {
      if (typeof place === 'string') return;
      if (latitude.safeParse(place.lat).success && longitude.safeParse(place.lng).success) {
        dispatch(cityLocated(nearestCity(place)));
      }
    });
  }, [dispatch]);
}
