import type { Pickup } from '@bwalo/core/api/orders';
import { nearestCity } from '@bwalo/core/rules/cities';
import { MapCard } from '@/shared/MapCard';
import { Section } from '@/shared/Section';
import { Text } from '@/shared/Text';

export function CollectionPoint({ note, ...pin }: Pickup) {
  return (
    <Section title="Collection point">
      {!!note && <Text selectable>{note}</Text>}
      <MapCard pin={pin} title={nearestCity(pin)} />
    </Section>
  );
}
