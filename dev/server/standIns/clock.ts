import type pg from 'pg';
import { keptSetting } from './store';

/** Real time plus an offset, which is kept so that a restart doesn't turn time back. */
export async function createMovableClock(store: pg.Pool) {
  let offsetMs = Number(await keptSetting(store, 'clockOffset', '0'));
  let detourMs = 0;
  const now = () => new Date(Date.now() + offsetMs + detourMs);

  async function advance(ms: number): Promise<void> {
    offsetMs += ms;
    await store.query("UPDATE dev.settings SET value = $1 WHERE name = 'clockOffset'", [offsetMs]);
  }

  /** Runs something as if it were another time, then comes back. */
  async function visit<T>(instant: Date, work: () => Promise<T>): Promise<T> {
    const detour = instant.getTime() - now().getTime();
    detourMs += detour;
    return work().finally(() => (detourMs -= detour));
  }

  return { now, advance, visit };
}
