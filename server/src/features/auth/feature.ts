import { authRoutes } from '@bwalo/core/api/auth';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../../runtime/feature';
import { deletingAccount } from '../players/hooks';
import { sendCode } from './codes';
import { OneTimeCode, SignIn } from './entities';
import { forgetExpired, forgetSignIns, refresh, signOut, verify } from './signIn';

export const auth: Feature = {
  entities: [OneTimeCode, SignIn],
  endpoints: [
    endpoint(authRoutes.sendCode, (tx, { phone }) => sendCode(tx, phone, null)),
    endpoint(authRoutes.verify, verify),
    endpoint(authRoutes.refresh, refresh),
    endpoint(authRoutes.signOut, signOut),
  ],
  listeners: [deletingAccount.on(forgetSignIns)],
  dueJobs: { forgetExpired },
};
