import { club } from '@bwalo/core/api/clubs';
import { typed } from '@bwalo/core/api/fields';
import {
  type Invitee,
  matchInput,
  type MatchPlayer,
  type MatchSummary,
} from '@bwalo/core/api/matches';
import { parseKwacha } from '@bwalo/core/rules/kwacha';
import type { LevelRange } from '@bwalo/core/rules/openSeats';
import { groupDigits } from '@bwalo/core/rules/text';
import { addDays, atMalawiTime, dayOf, sameTimeNextWeek, timeOf } from '@bwalo/core/rules/time';
import { z } from 'zod';

/** Someone chosen for a seat: a player if there is a `userId`, and otherwise a guest. */
export interface Chosen {
  name: string;
  userId?: string;
  phone?: string;
  seat?: number;
}

/** The organiser's partner, then the two opponents. */
export type Lineup = (Chosen | null)[];

export const EMPTY_LINEUP: Lineup = [null, null, null];

export const toInvitees = (lineup: Lineup): Invitee[] =>
  lineup.flatMap((pick, index): Invitee[] => {
    if (!pick) return [];
    const { name, userId, phone, seat } = pick;
    const team = index === 0 ? 'A' : 'B';
    return [userId ? { userId, team } : { guest: { name, phone }, team, seat }];
  });

/** The API's fields for the levels that may join, or for a closed match. */
export const toOpening = (openTo: LevelRange | null) => ({ isOpen: !!openTo, ...openTo });

export const matchFormSchema = z
  .object({
    club: club.nullable().pipe(z.object(club.shape, 'Choose the club.')),
    day: z.string(),
    time: z.string(),
    durationMin: matchInput.shape.durationMin,
    lineup: z.custom<Lineup>(),
    openTo: z.custom<LevelRange | null>(),
    cost: typed(parseKwacha).pipe(matchInput.shape.costMwk),
    /** The four's chat, when the form was opened by Invite all. */
    groupId: z.string().optional(),
  })
  .transform((draft) => ({
    clubId: draft.club.id,
    start: atMalawiTime(draft.day, draft.time).toISOString(),
    durationMin: draft.durationMin,
    costMwk: draft.cost,
    players: toInvitees(draft.lineup),
    ...toOpening(draft.openTo),
    groupId: draft.groupId,
  }));

export type MatchDraft = z.input<typeof matchFormSchema>;
export type MatchFields = z.output<typeof matchFormSchema>;

/** The form's field for each of the API's. */
export const FORM_FIELDS = {
  clubId: 'club',
  start: 'day',
  costMwk: 'cost',
  players: 'lineup',
} as const;

const toChosen = (player: MatchPlayer | undefined): Chosen | null =>
  player
    ? {
        name: player.name,
        seat: player.seat,
        userId: player.userId ?? undefined,
        phone: player.guestPhone ?? undefined,
      }
    : null;

/** A match's other players, as seen from one of its seats. */
export function lineupOf({ players }: MatchSummary, myId: string): Lineup {
  const myTeam = players.find(({ userId }) => userId === myId)?.team;
  const partner = players.find(({ team, userId }) => team === myTeam && userId !== myId);
  const [first, second] = players.filter(({ team }) => team !== myTeam);
  return [partner, first, second].map(toChosen);
}

export const draftOf = (match: MatchSummary, myId: string): MatchDraft => ({
  club: match.club,
  day: dayOf(match.start),
  time: timeOf(match.start),
  durationMin: match.durationMin,
  lineup: lineupOf(match, myId),
  openTo: match.isOpen ? { levelMin: match.levelMin, levelMax: match.levelMax } : null,
  cost: groupDigits(match.costMwk),
});

export const repeatDraftOf = (match: MatchSummary, myId: string, now: number): MatchDraft => ({
  ...draftOf(match, myId),
  day: dayOf(sameTimeNextWeek(match.start, now)),
  openTo: null,
});

/** A new match at a club, as long, as dear and at the same hour as the player's last one there. */
export function newDraft(at: MatchDraft['club'], habits: MatchSummary[], now: number): MatchDraft {
  const last = habits.find((match) => match.club.id === at?.id);
  const time = last ? timeOf(last.start) : '18:00';
  return {
    club: at,
    day: addDays(dayOf(now), time > timeOf(now) ? 0 : 1),
    time,
    durationMin: last?.durationMin ?? 90,
    lineup: EMPTY_LINEUP,
    openTo: null,
    cost: last ? groupDigits(last.costMwk) : '',
  };
}
