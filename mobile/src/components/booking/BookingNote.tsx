import type { MatchSummary } from '@bwalo/core/api/matches';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { useBooking } from '@/hooks/api/bookings';
import { useMe } from '@/hooks/api/me';
import { useNow } from '@/hooks/useNow';
import { Note } from '@/shared/Note';
import { cancellationTerms } from './bookingWords';

/** Says that a coming match's court is booked. Its booker also sees the price and the deadline. */
export function BookingNote({ match }: { match: MatchSummary }) {
  const now = useNow();
  const isMine = match.organiserId === useMe().id;
  const id = match.status === 'scheduled' && match.bookingId;
  const priceMwk = useBooking(id && isMine ? { id } : null).data?.priceMwk;
  if (!id) return null;
  const payment = priceMwk ? `Pay ${formatKwacha(priceMwk)} at the club.\n` : '';
  return (
    <Note
      icon="calendar-check-outline"
      title={`${match.courtName} is booked`}
      text={
        isMine
          ? `${payment}${cancellationTerms(match.start, now)}.`
          : 'The organiser pays the club.'
      }
    />
  );
}
