import { MINUTE } from '@bwalo/core/rules/time';
import { useEffect, useState } from 'react';
import { onClockCorrected, serverNow } from '@/services/serverClock';

/** The server's time, renewed at an interval. */
export function useNow(everyMs = MINUTE): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const renew = () => setNow(serverNow());
    const timer = setInterval(renew, everyMs);
    const stopListening = onClockCorrected(renew);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [everyMs]);
  return now;
}
