import type { Coordinates } from '@bwalo/core/rules/cities';
import { StyleSheet, View } from 'react-native';
import { colours, space } from '@/constants/theme';
import { usePlatform } from '@/services/platform';
import { useIsOnline } from '@/store';
import { Card } from './Card';
import { IconDisc } from './Icon';
import { Row } from './Row';

interface Props {
  pin: Coordinates;
  title: string;
  onMovePin?: (pin: Coordinates) => void;
}

/** A place. With no map key or no connection, its title and coordinates still show. */
export function MapCard({ pin, title, onMovePin }: Props) {
  const { MapView } = usePlatform().device;
  const isOnline = useIsOnline();
  return (
    <Card style={styles.card}>
      {MapView && isOnline && (
        <View style={[styles.map, !onMovePin && styles.still]}>
          <MapView pin={pin} onMovePin={onMovePin} />
        </View>
      )}
      <View style={styles.caption}>
        <Row
          title={title}
          detail={`${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}`}
          leading={<IconDisc name="map-marker-outline" />}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  map: { height: 168, backgroundColor: colours.mist },
  still: { pointerEvents: 'none' },
  caption: { paddingHorizontal: space.lg },
});
