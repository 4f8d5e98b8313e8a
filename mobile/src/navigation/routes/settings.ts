import { BlockedPlayersScreen } from '@/screens/settings/BlockedPlayersScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { WalletScreen } from '@/screens/settings/WalletScreen';
import { type FeatureRoutes, screen } from '../screens';

declare global {
  interface ScreenParams {
    Settings: undefined;
    Wallet: undefined;
    DeleteAccount: undefined;
    BlockedPlayers: undefined;
  }
}

export const settingsScreens: FeatureRoutes = {
  screens: [
    screen('Settings', SettingsScreen, 'settings'),
    screen('DeleteAccount', DeleteAccountScreen, 'delete-account'),
    screen('Wallet', WalletScreen, 'wallet'),
    screen('BlockedPlayers', BlockedPlayersScreen, 'blocked'),
  ],
};
