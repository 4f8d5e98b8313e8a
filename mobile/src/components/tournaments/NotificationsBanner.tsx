import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useIsInFront } from '@/hooks/useIsInFront';
import { usePlatform } from '@/services/platform';
import { PermissionNote } from '@/shared/PermissionNote';

export function NotificationsBanner() {
  const { push } = usePlatform();
  const [isDenied, setDenied] = useState(false);
  const isFocused = useIsFocused();
  const isInFront = useIsInFront();

  useEffect(() => {
    if (!isFocused || !isInFront) return;
    push?.register().then(
      (permission) => setDenied(permission === 'denied'),
      () => setDenied(true),
    );
  }, [push, isFocused, isInFront]);

  if (!isDenied) return null;
  return (
    <PermissionNote
      title="Notifications are off"
      text="Turn them on for reminders 15, 10 and 5 minutes before you play. Until then, you get one text."
    />
  );
}
