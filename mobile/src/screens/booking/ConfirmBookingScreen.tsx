import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { isCancellable } from '@bwalo/core/rules/slots';
import { cancellationTerms } from '@/components/booking/bookingWords';
import { HoldCard } from '@/components/booking/HoldCard';
import { useBookingForm } from '@/components/booking/useBookingForm';
import { useSecondsLeft } from '@/components/booking/useSecondsLeft';
import { LineupField } from '@/components/matchForm/LineupField';
import { OpenSeatsField } from '@/components/matchForm/OpenSeatsField';
import { SplitPreview } from '@/components/matchForm/SplitPreview';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/screens';
import { Button } from '@/shared/Button';
import { Note } from '@/shared/Note';
import { ScrollBody } from '@/shared/ScrollBody';
import { StackScreen } from '@/shared/StackScreen';

// A part of its own, so that only the button is drawn again each second.
function MainAction({ hold, confirm, holdAgain }: ReturnType<typeof useBookingForm>) {
  return useSecondsLeft(hold) > 0 ? (
    <Button
      label={hold.priceMwk > 0 ? `Confirm · ${formatKwacha(hold.priceMwk)}` : 'Confirm'}
      {...confirm}
    />
  ) : (
    <Button label="Hold it again" icon="refresh" {...holdAgain} />
  );
}

export function ConfirmBookingScreen(props: ScreenProps<'ConfirmBooking'>) {
  const form = useBookingForm(props);
  const { hold, lineup, openTo } = form;
  const now = useNow();
  const otherPlayers = lineup.value.filter(Boolean).length;
  const isFinal = !isCancellable(hold.start, now);
  return (
    <StackScreen
      title="Confirm booking"
      subtitle={hold.club.name}
      footer={<MainAction {...form} />}
    >
      <ScrollBody>
        <HoldCard hold={hold} />
        <Note
          tone={isFinal ? 'waiting' : 'good'}
          icon={isFinal ? 'alert-outline' : 'calendar-check-outline'}
          text={cancellationTerms(hold.start, now)}
        />
        <LineupField {...lineup} />
        <OpenSeatsField {...openTo} emptySeats={lineup.value.length - otherPlayers} />
        <SplitPreview costMwk={hold.priceMwk} otherPlayers={otherPlayers} isOpen={!!openTo.value} />
      </ScrollBody>
    </StackScreen>
  );
}
