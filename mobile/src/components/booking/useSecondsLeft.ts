import type { Booking } from '@bwalo/core/api/bookings';
import { HOLD_MINUTES } from '@bwalo/core/rules/slots';
import { SECOND, toMs } from '@bwalo/core/rules/time';
import { useNow } from '@/hooks/useNow';

export function useSecondsLeft({ holdExpires }: Booking): number {
  const left = Math.ceil((toMs(holdExpires ?? 0) - useNow(SECOND)) / SECOND);
  return Math.max(0, Math.min(left, HOLD_MINUTES * 60));
}
