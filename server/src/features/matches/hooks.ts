import { defineHook } from '../../runtime/hook';
import type { Match } from './entities';

/** Fires under the match's lock when its organiser edits or cancels it. A listener may refuse. */
export const beforeMatchChanges = defineHook<{ match: Match; next: Match }>();
