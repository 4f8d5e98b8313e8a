import type { Club } from '@bwalo/core/api/clubs';
import type { Match as MatchView } from '@bwalo/core/api/matches';
import type { PlayerCtx } from '../../runtime/context';
import type { Share } from '../payments/Share';
import { toShareView } from '../payments/shares/views';
import type { LockedMatch } from './lockMatch';
import { matchActions } from './permissions';

interface NewMatch extends LockedMatch {
  club: Club;
  shares: Share[];
  people: { id: string; name: string; rating: number }[];
}

/** What `getMatch` would give the organiser, without reading back what was just written. */
export function viewOfNewMatch(
  ctx: PlayerCtx,
  { match, seats, club, shares, people }: NewMatch,
): MatchView {
  const players = seats.map(({ seat, team, userId, guestName, guestPhone }) => {
    const player = people.find(({ id }) => !guestName && id === userId);
    return {
      seat,
      team,
      guestPhone,
      name: player?.name ?? guestName ?? '',
      userId: player?.id ?? null,
      rating: player?.rating ?? null,
    };
  });
  const { clubId, createdAt, start, status, ...facts } = match;
  const view = Object.assign(facts, {
    status: start > ctx.now ? ('scheduled' as const) : ('played' as const),
    start: start.toISOString(),
    club,
    players,
    shares: shares.map((share) =>
      toShareView(
        ctx,
        Object.assign(share, {
          payerName: players[Number(share.debtor)]?.name ?? '',
          payeeName: ctx.me.name,
        }),
      ),
    ),
  });
  return { ...view, actions: matchActions({ match: view, me: ctx.me, hasVouched: true }) };
}
