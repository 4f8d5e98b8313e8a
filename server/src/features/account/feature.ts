import { meRoutes } from '@bwalo/core/api/me';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../../runtime/feature';
import { deleteAccount, previewDeletion } from './deletion';
import { getMe, saveProfile } from './profile';
import { sendWalletCode, setWallet } from './wallet';

export const account: Feature = {
  endpoints: [
    endpoint(meRoutes.get, getMe),
    endpoint(meRoutes.saveProfile, saveProfile),
    endpoint(meRoutes.deletion, previewDeletion),
    endpoint(meRoutes.remove, deleteAccount),
    endpoint(meRoutes.sendWalletCode, sendWalletCode),
    endpoint(meRoutes.setWallet, setWallet),
  ],
};
