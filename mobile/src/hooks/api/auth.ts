import { authRoutes } from '@bwalo/core/api/auth';
import { plural } from '@bwalo/core/rules/text';
import { useConfirm } from '@/shared/Confirm';
import { useAppDispatch, useAppSelector, useClients } from '@/store';
import { accountForgotten } from '@/store/appSlice';
import { defineWrite } from './define/writes';

export const useSendCode = defineWrite(authRoutes.sendCode, { changes: [] });
export const useVerifyCode = defineWrite(authRoutes.verify, { changes: [] });

/** Clears this phone of the account at once, and tells the server if it can be reached. */
export function useForgetAccount() {
  const dispatch = useAppDispatch();
  const { http } = useClients();
  return async () => {
    const refreshToken = http.currentTokens()?.refreshToken;
    await http.keepTokens(null);
    dispatch(accountForgotten());
    void http.send({ ...authRoutes.signOut, input: { refreshToken } });
  };
}

export function useSignOut() {
  const confirm = useConfirm();
  const forgetAccount = useForgetAccount();
  const unsent = useAppSelector(({ queue }) => queue.writes.length);
  const message =
    unsent > 0
      ? `${plural(unsent, 'change')} on this phone ${unsent === 1 ? "hasn't" : "haven't"} been sent, and will be lost.`
      : "You'll need a new code by text to sign in again.";
  return async () => {
    if (
      await confirm({ title: 'Sign out?', message, action: 'Sign out', isDestructive: unsent > 0 })
    ) {
      await forgetAccount();
    }
  };
}
