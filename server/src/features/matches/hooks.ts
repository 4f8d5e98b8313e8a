import type { PlayerTx } from '../../runtime/context';
import { defineHook } from '../../runtime/hook';
import type { Match } from './entities';

/** A new match was recorded with a group in mind. */
export const matchRecordedFor = defineHook<
  { matchId: string; groupId: string; userIds: string[] },
  void,
  PlayerTx
>();

/** Fires under the match's lock when its organiser edits or cancels it. A listener may refuse. */
export const beforeMatchChanges = defineHook<{ match: Match; next: Match }>();
