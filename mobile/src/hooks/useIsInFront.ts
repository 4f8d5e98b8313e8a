import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export const useIsInFront = (): boolean =>
  useSyncExternalStore(onAppStateChange, () => AppState.currentState !== 'background');
