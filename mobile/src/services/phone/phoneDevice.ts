import Constants from 'expo-constants';
import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';
import * as SecureStore from 'expo-secure-store';
import { Linking, Platform, Share } from 'react-native';
import type { Device } from '../Device';
import { PhoneDateTimePicker } from './PhoneDateTimePicker';
import { PhoneMapView } from './PhoneMapView';
import { phonePhotoFiles } from './phonePhotoFiles';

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
  photoFiles: phonePhotoFiles,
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
