import { usePlatform } from '@/services/platform';
import { Button } from './Button';
import { Note } from './Note';

/** Says what a denied permission stops, and leads to the phone's settings. */
export function PermissionNote({ title, text }: { title: string; text: string }) {
  const { openSettings } = usePlatform().device;
  return (
    <Note
      tone="waiting"
      {...{ title, text }}
      action={<Button small label="Settings" spokenLabel="Open settings" onPress={openSettings} />}
    />
  );
}
