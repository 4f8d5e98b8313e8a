import type { Court } from '@bwalo/core/api/bookings';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { priceFor } from '@bwalo/core/rules/slots';
import { SEATS_IN_A_MATCH, splitCost } from '@bwalo/core/rules/split';
import { timeOf } from '@bwalo/core/rules/time';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colours, radius, TOUCH_TARGET } from '@/constants/theme';
import { Card } from '@/shared/Card';
import { Inline, Stack } from '@/shared/Layout';
import { Text } from '@/shared/Text';
import { Touchable } from '@/shared/Touchable';
import { formatPrice } from './bookingWords';
import { CourtThumbnail } from './CourtThumbnail';
import type { Offer } from './offers';

interface TimeProps {
  offer: Offer;
  courtName: string;
  isBusy: boolean;
  isFrozen: boolean;
  onPress: () => unknown;
}

function StartTime({
  offer: { start, available, isHeld },
  courtName,
  isBusy,
  isFrozen,
  onPress,
}: TimeProps) {
  const state = isHeld ? 'held' : available ? 'free' : 'unavailable';
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={`${courtName} at ${timeOf(start)}, ${state}`}
        aria-busy={isBusy}
        disabled={!available || isFrozen}
        onPress={onPress}
        style={[styles.time, styles[state]]}
      >
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colours[INKS[state]]} />
        ) : (
          <Text
            variant={available ? 'strong' : 'body'}
            colour={INKS[state]}
            maxFontSizeMultiplier={1.3}
            style={!available && styles.struck}
          >
            {timeOf(start)}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

interface Props {
  court: Court;
  minutes: number;
  offers: Offer[];
  /** The start that is being held now. */
  busyStart: string | undefined;
  isFrozen: boolean;
  onChoose: (offer: Offer) => unknown;
}

export function CourtSlots({ court, minutes, offers, busyStart, isFrozen, onChoose }: Props) {
  const priceMwk = priceFor(court.pricePerHourMwk, minutes);
  const freeCount = offers.filter(({ available }) => available).length;
  return (
    <Card>
      <Inline gap="md">
        <CourtThumbnail />
        <Stack gap="none" grow>
          <Inline wrap justify="space-between" style={styles.line}>
            <Text variant="heading" role="heading" aria-level={2}>
              {court.name}
            </Text>
            <Text variant="heading">{formatPrice(priceMwk)}</Text>
          </Inline>
          <Inline wrap justify="space-between" style={styles.line}>
            <Text variant="caption">{freeCount > 0 ? `${freeCount} free` : 'Fully booked'}</Text>
            {priceMwk > 0 && (
              <Text variant="caption">
                {formatKwacha(splitCost(priceMwk, SEATS_IN_A_MATCH).eachMwk)} each for four
              </Text>
            )}
          </Inline>
        </Stack>
      </Inline>
      <View style={styles.grid}>
        {offers.map((offer) => (
          <StartTime
            key={offer.start}
            {...{ offer, isFrozen }}
            courtName={court.name}
            isBusy={offer.start === busyStart}
            onPress={() => onChoose(offer)}
          />
        ))}
      </View>
    </Card>
  );
}

const INKS = { free: 'deep', held: 'onDark', unavailable: 'muted' } as const;

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { width: '20%', minWidth: 64, padding: 3 },
  time: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  free: { backgroundColor: colours.mist },
  held: { backgroundColor: colours.primary },
  unavailable: { borderWidth: 1, borderColor: colours.line },
  struck: { textDecorationLine: 'line-through' },
});
