import type { Need } from '@bwalo/core/api/activity';
import type { PlayerCtx } from '../../runtime/context';
import { defineHook } from '../../runtime/hook';

/** Each listener answers with the few things in its feature that wait for the player. */
export const gatheringNeeds = defineHook<void, Need[], PlayerCtx>();
