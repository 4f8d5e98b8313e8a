import type { PlayerTx } from '../../runtime/context';
import { defineHook } from '../../runtime/hook';
import type { LockedMatch } from '../matches/lockMatch';

/** A player who may enter, confirm or reject a score is about to. A listener may refuse. */
export const beforeScoreChanges = defineHook<LockedMatch, void, PlayerTx>();

/** A player has entered, confirmed or rejected a score: the match's status says which. */
export const scoreChanged = defineHook<LockedMatch, void, PlayerTx>();
