import type { Ctx } from '../../runtime/context';
import { defineHook } from '../../runtime/hook';

export const playerSignedUp = defineHook<{ id: string; phone: string }>();

export const walletChanged = defineHook<{ id: string; wallet: string }>();

/** Each listener answers with the sentences that say why the account can't go yet. */
export const checkingDeletion = defineHook<{ id: string }, string[], Ctx>();

/** Fires while the player's row is still whole. */
export const deletingAccount = defineHook<{ id: string; phone: string }>();
