import type { Coordinates } from '@bwalo/core/rules/cities';
import { useState } from 'react';
import { locate } from '@/services/location';
import { usePlatform } from '@/services/platform';
import type { BoundField } from './bound';
import { Button } from './Button';
import { MapCard } from './MapCard';
import { PermissionNote } from './PermissionNote';
import { Section } from './Section';

/** A point set by tapping the map or from where the phone is. */
export function PinField({
  label,
  value,
  onChange,
  error,
}: BoundField<Coordinates> & { label: string }) {
  const [state, setState] = useState<'locating' | 'denied' | 'unknown'>();
  const title = usePlatform().device.MapView ? 'Tap the map to move the pin' : 'The pin';

  async function pinHere() {
    setState('locating');
    const found = await locate('street');
    setState(typeof found === 'string' ? found : undefined);
    if (typeof found !== 'string') onChange(found);
  }

  return (
    <Section
      title={label}
      error={
        state === 'unknown' ? "We can't tell where you are. Turn location on and try again." : error
      }
    >
      <MapCard pin={value} title={title} onMovePin={onChange} />
      <Button
        small
        variant="outlined"
        icon="crosshairs-gps"
        label="Use my location"
        busy={state === 'locating'}
        onPress={pinHere}
      />
      {state === 'denied' && (
        <PermissionNote title="Location is off" text="Allow it to set the pin where you are." />
      )}
    </Section>
  );
}
