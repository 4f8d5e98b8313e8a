import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { useEffect, useMemo, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { fonts, navigationTheme, paperTheme } from '@/constants/theme';
import { linking } from '@/navigation/linking';
import { RootNavigator } from '@/navigation/RootNavigator';
import { type Platform, PlatformContext } from '@/services/platform';
import { ConfirmProvider } from '@/shared/Confirm';
import { Toasts } from '@/shared/toast';
import { createStore } from '@/store';
import { watchConnection } from '@/store/watchConnection';

export interface AppProps extends Platform {
  apiUrl: string;
}

export function App({ apiUrl, device, push }: AppProps) {
  const [{ store, persistor }] = useState(() => createStore(apiUrl, device));
  const platform = useMemo(() => ({ device, push }), [device, push]);
  const [fontsLoaded, fontError] = useFonts({
    [fonts.medium]: PlusJakartaSans_500Medium,
    [fonts.bold]: PlusJakartaSans_700Bold,
  });
  useEffect(() => store.dispatch(watchConnection()), [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlatformContext value={platform}>
          <StoreProvider store={store}>
            <PersistGate persistor={persistor}>
              <NavigationContainer
                theme={navigationTheme}
                linking={linking}
                documentTitle={{ enabled: false }}
              >
                <PaperProvider theme={paperTheme}>
                  <ConfirmProvider>
                    {(fontsLoaded || fontError) && <RootNavigator />}
                  </ConfirmProvider>
                </PaperProvider>
              </NavigationContainer>
            </PersistGate>
          </StoreProvider>
        </PlatformContext>
        <Toasts />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
