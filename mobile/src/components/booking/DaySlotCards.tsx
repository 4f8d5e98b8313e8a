import type { Booking, DaySlots } from '@bwalo/core/api/bookings';
import { lastBookableDay } from '@bwalo/core/rules/slots';
import { addDays, atMalawiTime, formatNearDay, timeOf } from '@bwalo/core/rules/time';
import { useState } from 'react';
import { useHoldSlot } from '@/hooks/api/bookings';
import { useNow } from '@/hooks/useNow';
import { useWatch } from '@/hooks/useWatch';
import { Button } from '@/shared/Button';
import { EmptyState } from '@/shared/EmptyState';
import { NotLoaded } from '@/shared/Loaded';
import { Note } from '@/shared/Note';
import type { Remote } from '@/shared/remote';
import { CourtSlots } from './CourtSlots';
import { fitLength, type Offer, offersOf } from './offers';
import { type PartOfDay, SlotFilters } from './SlotFilters';

interface Props {
  clubId: string;
  day: string;
  slots: Remote<DaySlots>;
  hold: Booking | null | undefined;
  onChangeDay: (day: string) => void;
  onHeld: (hold: Booking) => void;
}

/** A card of start times for each court. A tap holds one. */
export function DaySlotCards({ clubId, day, slots, hold, onChangeDay, onHeld }: Props) {
  const now = useNow();
  const [wantedMin, setWantedMin] = useState<number>();
  const [part, setPart] = useState<PartOfDay>();
  const [tapped, setTapped] = useState<Offer>();
  const { run, busy, disabledReason } = useHoldSlot();
  useWatch(clubId);
  if (!slots.data) return <NotLoaded remote={slots} />;

  const { slotMin, courts, items } = slots.data;
  const minutes = fitLength(slotMin, wantedMin);
  const allDay = offersOf(slots.data, minutes, now, hold);
  const offers = allDay.filter(
    ({ start }) => !part || (timeOf(start) >= part.from && timeOf(start) < part.until),
  );
  const nextDay = addDays(day, 1);
  const tryNextDay = nextDay <= lastBookableDay(now) && (
    <Button
      label={`Try ${formatNearDay(atMalawiTime(nextDay), now)}`}
      onPress={() => onChangeDay(nextDay)}
    />
  );

  async function holdOffer(offer: Offer) {
    setTapped(offer);
    const held = await run({ courtId: offer.courtId, start: offer.start, end: offer.end });
    if (held) onHeld(held);
  }

  if (items.length === 0) {
    return (
      <EmptyState
        icon="door-closed-lock"
        title="Closed on this day"
        text="Choose another day or club."
      >
        {tryNextDay}
      </EmptyState>
    );
  }
  return (
    <>
      <SlotFilters
        {...{ slotMin, minutes, part }}
        onChangeMinutes={setWantedMin}
        onChangePart={setPart}
      />
      {!!disabledReason && (
        <Note tone="waiting" icon="wifi-off" text="Holding a slot needs a connection." />
      )}
      {offers.some(({ available }) => available) ? (
        courts.map((court) => (
          <CourtSlots
            key={court.id}
            {...{ court, minutes }}
            offers={offers.filter(({ courtId }) => courtId === court.id)}
            busyStart={busy && tapped?.courtId === court.id ? tapped.start : undefined}
            isFrozen={busy || !!disabledReason}
            onChoose={holdOffer}
          />
        ))
      ) : (
        <EmptyState
          icon="calendar-clock-outline"
          title="No court is free"
          text={`Nothing is left for ${minutes} minutes ${part ? `in the ${part.label.toLowerCase()}` : 'on this day'}.`}
        >
          {tryNextDay}
          {allDay.some(({ available }) => available) && (
            <Button variant="outlined" label="See all day" onPress={() => setPart(undefined)} />
          )}
        </EmptyState>
      )}
    </>
  );
}
