import { MINUTE } from '@bwalo/core/rules/time';
import { useEffect, useState } from 'react';
import { serverNow } from '@/services/serverClock';

/** The server's time, renewed at an interval. */
export function useNow(everyMs = MINUTE): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
