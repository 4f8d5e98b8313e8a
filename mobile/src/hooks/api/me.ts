import { type Me, meRoutes } from '@bwalo/core/api/me';
import { createContext, use } from 'react';
import { defineRead } from './define/reads';
import { defineWrite } from './define/writes';

export const useAccount = defineRead(meRoutes.get, { topics: ['Me'], offline: true });

const shows = (me: Me) => useAccount.entry({}, me);

export const useSetUpProfile = defineWrite(meRoutes.saveProfile, {
  changes: ['Me', 'Clubs'],
  shows,
});
export const useSendWalletCode = defineWrite(meRoutes.sendWalletCode, { changes: [] });
export const useSetWallet = defineWrite(meRoutes.setWallet, { changes: ['Me'], shows });
export const useDeletionPreview = defineRead(meRoutes.deletion, {
  topics: ['Me', 'Money', 'Orders', 'Tournaments'],
});
export const useDeleteAccount = defineWrite(meRoutes.remove, { changes: ['Me'] });

export const MeContext = createContext<Me | null>(null);

/** The signed-in player, who is loaded before any signed-in screen shows. */
export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error('useMe needs a signed-in screen');
  return me;
}
