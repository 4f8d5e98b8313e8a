import type { Coordinates } from '@bwalo/core/rules/cities';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

/** Where the phone is, asking for permission if need be. `unknown` means that location is off. */
export async function locate(
  precision: 'city' | 'street',
): Promise<Coordinates | 'denied' | 'unknown'> {
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
    const accuracy = precision === 'city' ? Accuracy.Lowest : Accuracy.High;
    const { coords } = await getCurrentPositionAsync({
      accuracy,
      mayShowUserSettingsDialog: precision === 'street',
    });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return 'unknown';
  }
}
