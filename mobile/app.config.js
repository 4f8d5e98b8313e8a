const { join } = require('node:path');
const { deep } = require('../core/src/palette.json');

const asset = (name) => join(__dirname, 'assets', name);
const mapKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

module.exports = {
  name: 'Bwalo',
  slug: 'bwalo',
  scheme: 'bwalo',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: asset('icon.png'),
  platforms: ['android', 'ios'],
  ios: { bundleIdentifier: 'mw.bwalo.app' },
  android: {
    package: 'mw.bwalo.app',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: asset('mark.png'), backgroundColor: deep },
    blockedPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.WRITE_CONTACTS'],
  },
  extra: { hasMapKey: { android: !!mapKey, ios: !!process.env.GOOGLE_MAPS_IOS_KEY } },
  plugins: [
    ['expo-splash-screen', { image: asset('mark.png'), imageWidth: 240, backgroundColor: deep }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-contacts',
      { contactsPermission: 'Pick a friend from your contacts to add to a match.' },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos for posts, chats and listings.',
        cameraPermission: 'Take photos for posts, chats and listings.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      { locationWhenInUsePermission: 'Find games and kit in the city you are in.' },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: mapKey, iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY },
    ],
    '@react-native-community/datetimepicker',
  ],
};
