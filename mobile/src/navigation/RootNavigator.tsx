import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { Portal } from 'react-native-paper';
import { PaymentSheet } from '@/components/money/PaymentSheet';
import { ReminderSync } from '@/components/tournaments/ReminderSync';
import { MeContext, useAccount } from '@/hooks/api/me';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { OpeningScreen } from '@/screens/auth/OpeningScreen';
import { ProfileSetupScreen } from '@/screens/auth/ProfileSetupScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { usePlatform } from '@/services/platform';
import { syncReminders } from '@/services/reminders';
import { useAppSelector } from '@/store';
import { stackScreens } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

function SignedIn() {
  const account = useAccount({});
  const { push } = usePlatform();
  useLiveUpdates();
  if (!account.data || account.error?.code === 'suspended')
    return <OpeningScreen account={account} />;
  return (
    <MeContext value={account.data}>
      {/* Sheets open in this host, so that they know the player too. */}
      <Portal.Host>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {account.data.hasProfile ? (
            <>
              <Stack.Screen name="Tabs" component={Tabs} />
              {stackScreens.map(({ name, component }) => (
                <Stack.Screen key={name} name={name} component={component} />
              ))}
            </>
          ) : (
            <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
          )}
        </Stack.Navigator>
        <PaymentSheet />
        {push && account.data.hasProfile && <ReminderSync push={push} />}
      </Portal.Host>
    </MeContext>
  );
}

export function RootNavigator() {
  const playerId = useAppSelector(({ app }) => app.playerId);
  const { push } = usePlatform();
  useEffect(() => {
    if (push && playerId === null) void syncReminders(push, []);
  }, [push, playerId]);
  if (playerId === undefined) return null;
  return playerId ? <SignedIn key={playerId} /> : <SignInScreen />;
}
