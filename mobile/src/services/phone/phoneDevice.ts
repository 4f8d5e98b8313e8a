import Constants from 'expo-constants';
import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';
import * as SecureStore from 'expo-secure-store';
import { Image, Linking, Platform, Share } from 'react-native';
import type { Device } from '../Device';
import { PhoneDateTimePicker } from './PhoneDateTimePicker';
import { PhoneMapView } from './PhoneMapView';

const TOKENS = 'bwalo.tokens';

const hasMapKey = Constants.expoConfig?.extra?.hasMapKey as Record<string, boolean> | undefined;

export const phoneDevice: Device = {
  tokenStorage: {
    read: () => SecureStore.getItemAsync(TOKENS),
    write: (tokens) => SecureStore.setItemAsync(TOKENS, tokens),
    clear: () => SecureStore.deleteItemAsync(TOKENS),
  },
  // Google's map view ends the app if it is shown without a key.
  MapView: hasMapKey?.[Platform.OS] ? PhoneMapView : null,
  DateTimePicker: PhoneDateTimePicker,
  photoFiles: {
    // The manipulator writes to the app's cache folder, which outlasts a restart.
    keep: (uri) => Promise.resolve(uri),
    // React Native streams a part from its URI, and reports a missing file as a lost connection.
    toFormPart: (uri) =>
      Image.getSize(uri).then(
        () => ({ uri, name: 'photo', type: 'application/octet-stream' }) as unknown as Blob,
        () => null,
      ),
  },
  share: async (message) => void (await Share.share({ message })),
  readContacts: async () => {
    if (!(await requestPermissionsAsync()).granted) return 'denied';
    const contacts = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES]);
    return contacts.flatMap(({ fullName, phones }) =>
      phones.flatMap(({ number }) => (fullName && number ? [{ name: fullName, number }] : [])),
    );
  },
  openSettings: () => Linking.openSettings(),
};
