import { sets } from '@bwalo/core/api/scores';
import { formatSets, isUsualSet, type SetScore } from '@bwalo/core/rules/score';
import { z } from 'zod';
import { useConfirm } from '@/shared/Confirm';

const ROWS_AT_FIRST = 3;

export type SetDraft = Record<keyof SetScore, number | null>;
export const BLANK_SET: SetDraft = { a: null, b: null };

export const isBlank = ({ a, b }: SetDraft) => a === null && b === null;
export const isComplete = (set: SetDraft): set is SetScore => set.a !== null && set.b !== null;

/** A scoreboard's first value: these sets, and blank rows to make three. */
export const toScoreboard = (played: readonly SetDraft[] = []): SetDraft[] =>
  Array.from(
    { length: Math.max(ROWS_AT_FIRST, played.length) },
    (_, index) => played[index] ?? BLANK_SET,
  );

/** Turns a scoreboard into the API's sets. Blank rows are left out. */
export const scoreboardSchema = z
  .custom<SetDraft[]>()
  .transform((rows, context) => {
    const halfDone = rows.findIndex((row) => !isBlank(row) && !isComplete(row));
    if (halfDone < 0) return rows.filter(isComplete);
    context.addIssue({ code: 'custom', message: `Set ${halfDone + 1} needs both teams' games.` });
    return z.NEVER;
  })
  .pipe(sets);

/** Queries a set such as 6–5, which may be a slip. Gives true if the score is to be sent. */
export function useUnusualSetCheck() {
  const confirm = useConfirm();
  return async (...[played, team]: Parameters<typeof formatSets>) => {
    const unusual = played.filter((set) => !isUsualSet(set));
    if (unusual.length === 0) return true;
    return confirm({
      title: `Was it ${formatSets(unusual, team)}?`,
      message: "A set doesn't usually end like that. It's fine if your time ran out.",
      action: "Yes, that's right",
      cancel: 'Change it',
    });
  };
}
