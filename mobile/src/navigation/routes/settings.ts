import { BlockedPlayersScreen } from '@/screens/settings/BlockedPlayersScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { WalletScreen } from '@/screens/settings/WalletScreen';
import { type FeatureRoutes, screen } from '../screens';

declare global {
  interface ScreenParams {
    Settings: undefined;
    Wallet: undefined;
    BlockedPlayers: undefined;
  }
}

export const settingsScreens: FeatureRoutes = {
  screens: [
    screen('Settings', SettingsScreen, 'settings'),
    screen('Wallet', WalletScreen, 'wallet'),
    screen('BlockedPlayers', BlockedPlayersScreen, 'blocked'),
  ],
};
