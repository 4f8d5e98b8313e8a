import type { Booking } from '@bwalo/core/api/bookings';
import { addDays, dayOf, timeOf } from '@bwalo/core/rules/time';
import { useState } from 'react';
import { BookableClubField } from '@/components/booking/BookableClubField';
import { DaySlotCards } from '@/components/booking/DaySlotCards';
import { DayStrip } from '@/components/booking/DayStrip';
import { HoldBar } from '@/components/booking/HoldBar';
import { useOwnHold, useSlots } from '@/hooks/api/bookings';
import { useClubSearch } from '@/hooks/api/clubs';
import { useMe } from '@/hooks/api/me';
import type { ScreenProps } from '@/navigation/screens';
import { useOpenLink } from '@/navigation/useOpenLink';
import { serverNow } from '@/services/serverClock';
import { Button } from '@/shared/Button';
import { EmptyState } from '@/shared/EmptyState';
import { Loaded } from '@/shared/Loaded';
import { ScrollBody } from '@/shared/ScrollBody';
import { StackScreen } from '@/shared/StackScreen';

const TOO_LATE_FOR_TODAY = '20:00';
const likelyDay = (now: number) => addDays(dayOf(now), timeOf(now) < TOO_LATE_FOR_TODAY ? 0 : 1);

export function BookCourtScreen({ route, navigation }: ScreenProps<'BookCourt'>) {
  const { clubId: chosenId, day: firstDay, ...party } = route.params ?? {};
  const home = useMe().club;
  const openLink = useOpenLink();
  const [day, setDay] = useState(() => firstDay ?? likelyDay(serverNow()));
  const clubs = useClubSearch({ only: 'bookable' });
  const clubId = chosenId ?? (home?.bookable ? home.id : clubs.data?.[0]?.id);
  const slots = useSlots(clubId ? { id: clubId, date: day } : null);
  const club = slots.data?.club ?? clubs.data?.find(({ id }) => id === clubId);
  const hold = useOwnHold({}).data?.hold;

  const goToConfirm = (held: Booking) =>
    navigation.navigate('ConfirmBooking', { ...party, hold: held, from: route.key });
  const bookElsewhere = (title: string) => (
    <EmptyState
      icon="calendar-remove-outline"
      title={title}
      text="Book with the club yourself, then add the match to split its cost."
    >
      <Button
        icon="plus"
        label="Add match"
        onPress={() =>
          navigation.replace('MatchForm', { draft: { ...party, ...(club && { club }), day } })
        }
      />
    </EmptyState>
  );

  return (
    <StackScreen
      title="Book court"
      subtitle="Book now, pay at the club"
      actions={[
        club && {
          icon: 'information-outline',
          label: 'About this club',
          onPress: () => openLink({ type: 'club', id: club.id }),
        },
      ]}
      footer={hold && <HoldBar hold={hold} onContinue={() => goToConfirm(hold)} />}
    >
      <ScrollBody onRefresh={() => Promise.all([clubs.refresh(), slots.refresh()])}>
        {clubId ? (
          <>
            <BookableClubField
              clubs={clubs}
              value={club}
              onChange={({ id }) => navigation.setParams({ clubId: id })}
            />
            {club?.bookable === false ? (
              bookElsewhere("This club isn't taking bookings")
            ) : (
              <>
                <DayStrip value={day} onChange={setDay} />
                <DaySlotCards
                  {...{ clubId, day, slots, hold }}
                  onChangeDay={setDay}
                  onHeld={goToConfirm}
                />
              </>
            )}
          </>
        ) : (
          <Loaded remote={clubs}>{() => bookElsewhere('No club takes bookings yet')}</Loaded>
        )}
      </ScrollBody>
    </StackScreen>
  );
}
