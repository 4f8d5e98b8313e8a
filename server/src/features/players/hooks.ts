import type { Ctx, PlayerTx } from '../../runtime/context';
import { defineHook } from '../../runtime/hook';

export const playerSignedUp = defineHook<{ id: string; phone: string }>();

export const playerSignedOut = defineHook<{ id: string }>();

export const playerFollowed = defineHook<{ id: string }, void, PlayerTx>();

export const walletChanged = defineHook<{ id: string; wallet: string }>();

/** Each listener answers with the sentences that say why the account can't go yet. */
export const checkingDeletion = defineHook<{ id: string }, string[], Ctx>();

/** Fires while the player's row is still whole. */
export const deletingAccount = defineHook<{ id: string; phone: string }, void, PlayerTx>();

/** Fires last, to sweep up the debts and notices that the other listeners have made. */
export const accountDeleted = defineHook<{ id: string; phone: string }>();
