import { city } from '@bwalo/core/api/fields';
import type { Availability } from '@bwalo/core/api/find';
import type { City } from '@bwalo/core/rules/cities';
import { faultInWindow, type Span } from '@bwalo/core/rules/freeTime';
import { addDays, atMalawiTime, dayOf, formatNearDay, timeOf } from '@bwalo/core/rules/time';
import { z } from 'zod';
import { serverNow } from '@/services/serverClock';

const EVENING = { label: 'Evening', from: '17:00', to: '21:00' };
export const PARTS_OF_A_DAY = [
  { label: 'Morning', from: '06:00', to: '12:00' },
  { label: 'Afternoon', from: '12:00', to: '17:00' },
  EVENING,
  { label: 'All day', from: '06:00', to: '21:00' },
];

const windowDraft = z.object({ day: z.string(), from: z.string(), to: z.string(), city });
export type WindowDraft = z.infer<typeof windowDraft>;

/** An end of 00:00 is the midnight that closes the day. */
export const spanOfDraft = ({ day, from, to }: Omit<WindowDraft, 'city'>) => ({
  from: atMalawiTime(day, from).toISOString(),
  to: atMalawiTime(addDays(day, to === '00:00' ? 1 : 0), to).toISOString(),
});

export const windowFormSchema = windowDraft.transform((draft, context) => {
  const span = spanOfDraft(draft);
  const fault = faultInWindow(span, serverNow());
  if (fault) context.addIssue({ code: 'custom', path: [fault[0]], message: fault[1] });
  return { ...span, city: draft.city };
});

export const draftOfWindow = (posted: Availability): WindowDraft => ({
  day: dayOf(posted.from),
  from: timeOf(posted.from),
  to: timeOf(posted.to),
  city: posted.city,
});

/** The next evening with time left for a game, on a day that has nothing posted. */
export function newWindowDraft(at: City, posted: Availability[], now: number): WindowDraft {
  const taken = posted.map(({ from }) => dayOf(from));
  let day = addDays(dayOf(now), timeOf(now) < '19:00' ? 0 : 1);
  while (taken.includes(day)) day = addDays(day, 1);
  return { day, from: EVENING.from, to: EVENING.to, city: at };
}

/** "Tomorrow · 17:00" or "Thu 7 Jan · 17:00". */
export function describeStart({ from }: Span, now: number): string {
  const day = formatNearDay(from, now).replace(/^./, (letter) => letter.toUpperCase());
  return `${day} · ${timeOf(from)}`;
}
