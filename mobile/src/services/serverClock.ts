import { SECOND } from '@bwalo/core/rules/time';

// A smaller gap is more likely a slow answer than a wrong clock.
const TOLERANCE = 20 * SECOND;
let offsetMs = 0;
const listeners = new Set<() => void>();

/** The time by the server's clock, which judges every deadline. A phone's own may be far out. */
export const serverNow = (): number => Date.now() + offsetMs;

/** What this phone's own clock, by which its alarms go, will read at a server time. */
export const byPhoneClock = (instant: Date): Date => new Date(instant.getTime() - offsetMs);

export function noteServerTime(serverMs: number): void {
  const gap = serverMs - Date.now();
  if (Math.abs(gap - offsetMs) > TOLERANCE) {
    offsetMs = gap;
    for (const listener of listeners) listener();
  }
}

export function onClockCorrected(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
