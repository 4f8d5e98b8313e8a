import type { PlayerTx, Tx } from '../../runtime/context';
import { refreshPlayers, refreshWatchers } from '../../runtime/live';
import { type Notice, notify } from '../activity/notify';
import { describeMatch } from './bill';
import type { Seat } from './entities';
import type { LockedMatch } from './lockMatch';

const userIdsOf = (seats: Seat[]) => seats.map(({ userId }) => userId);

/** Has the match refetched by its players and by anyone who is looking at it. */
export function refreshMatch(tx: Tx, { match, seats }: LockedMatch): void {
  refreshPlayers(tx, userIdsOf(seats), ['Matches']);
  refreshWatchers(tx, match.id, ['Matches']);
}

/** Tells the others in these seats what the player did: the title follows the player's name. */
export async function announce(
  tx: PlayerTx,
  locked: LockedMatch,
  news: Pick<Notice, 'kind' | 'title' | 'actor'>,
  seats = locked.seats,
): Promise<void> {
  refreshPlayers(tx, userIdsOf(seats), ['Matches']);
  await notify(
    tx,
    userIdsOf(seats).filter((userId) => userId !== tx.me.id),
    {
      actor: tx.me,
      ...news,
      detail: describeMatch(locked),
      link: { type: 'match', id: locked.match.id },
    },
  );
}

export const ADDED = { kind: 'added', title: 'added you to a match' } as const;
