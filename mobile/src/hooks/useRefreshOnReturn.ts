import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** For a tab's list that strangers change: no socket event tells of that, and tabs stay mounted. */
export function useRefreshOnReturn(refresh: () => Promise<void>): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('focus', () => void refresh()), [navigation, refresh]);
}
