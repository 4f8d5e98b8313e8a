import { registerRootComponent } from 'expo';
import { StyleSheet, View } from 'react-native';
import { App } from '@/App';
import { colours, shadows } from '@/constants/theme';
import { browserDevice } from './app/browserDevice';
import { createBrowserPush } from './app/browserPush';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? window.location.origin;
const push = createBrowserPush();

function AtPhoneWidth() {
  return (
    <View style={styles.page}>
      <View role="main" style={styles.phone}>
        <App apiUrl={apiUrl} device={browserDevice} push={push} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: colours.line },
  phone: { flex: 1, width: '100%', maxWidth: 430, overflow: 'hidden', boxShadow: shadows.raised },
});

registerRootComponent(AtPhoneWidth);
