import { id, typed } from '@bwalo/core/api/fields';
import { tournamentInput } from '@bwalo/core/api/tournaments';
import type { Tournament } from '@bwalo/core/api/tournamentShapes';
import { DRAW_DEFAULTS } from '@bwalo/core/rules/drawFormat';
import { parseKwacha } from '@bwalo/core/rules/kwacha';
import { groupDigits, tidyLine } from '@bwalo/core/rules/text';
import { addDays, dayOf, formatInMalawi, timeOf } from '@bwalo/core/rules/time';
import { z } from 'zod';

const SATURDAY = 6;

export const tournamentFormSchema = tournamentInput.required().extend({
  clubId: id,
  entryFeeMwk: typed(parseKwacha).pipe(tournamentInput.shape.entryFeeMwk),
  maxTeams: z
    .string()
    .transform((text) => Number(tidyLine(text).replace(/ ?teams?$/i, '')))
    .pipe(tournamentInput.shape.maxTeams),
});

type TournamentDraft = z.input<typeof tournamentFormSchema>;

/** Twelve teams, next Saturday morning. */
export function newDraft(clubId: string, now: number): TournamentDraft {
  const daysToSaturday = (SATURDAY - Number(formatInMalawi(now, 'i')) + 7) % 7 || 7;
  return {
    clubId,
    name: '',
    start: addDays(dayOf(now), daysToSaturday),
    startTime: DRAW_DEFAULTS.dayStarts,
    entryFeeMwk: '',
    maxTeams: '12',
    about: '',
  };
}

export const draftOf = (tournament: Tournament): TournamentDraft => ({
  clubId: tournament.club.id,
  name: tournament.name,
  start: tournament.start,
  startTime: timeOf(tournament.entriesCloseAt),
  entryFeeMwk: groupDigits(tournament.entryFeeMwk),
  maxTeams: String(tournament.maxTeams),
  about: tournament.about,
});
