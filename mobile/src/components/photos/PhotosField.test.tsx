import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as picker from 'expo-image-picker';
import { Linking } from 'react-native';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { usePhotoDrafts } from '@/hooks/usePhotoDrafts';
import { phoneDevice } from '@/services/phone/phoneDevice';
import { PlatformContext } from '@/services/platform';
import { createStore } from '@/store';
import { accountForgotten, playerChanged } from '@/store/appSlice';
import { postDrafted } from '@/store/postDraftSlice';
import { PhotosField } from './PhotosField';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
configure({ asyncUtilTimeout: 30_000 });

const Form = () => <PhotosField drafts={usePhotoDrafts()} />;

async function openForm() {
  const { store, persistor } = createStore(process.env.EXPO_PUBLIC_API_URL, phoneDevice);
  render(
    <PlatformContext value={{ device: phoneDevice }}>
      <Provider store={store}>
        <PersistGate persistor={persistor}>
          <Form />
        </PersistGate>
      </Provider>
    </PlatformContext>,
  );
  await screen.findByText('Photos');
  return store;
}

test.each([
  [
    'Camera',
    picker.requestCameraPermissionsAsync,
    picker.launchCameraAsync,
    "Bwalo can't use the camera",
  ],
  [
    'Gallery',
    picker.requestMediaLibraryPermissionsAsync,
    picker.launchImageLibraryAsync,
    "Bwalo can't see your photos",
  ],
])(
  'a denied %s leads to settings, and opens once it is allowed',
  async (label, ask, open, prompt) => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockClear();
    ask.mockResolvedValueOnce({ granted: false }).mockResolvedValueOnce({ granted: true });
    open.mockResolvedValue({ canceled: true, assets: null });
    await openForm();

    fireEvent.press(screen.getByLabelText(label));
    await screen.findByText(prompt);
    expect(open).not.toHaveBeenCalled();
    fireEvent.press(screen.getByLabelText('Open settings'));
    expect(openSettings).toHaveBeenCalledTimes(1);

    fireEvent.press(screen.getByLabelText(label));
    await waitForElementToBeRemoved(() => screen.getByText(prompt));
    expect(open).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 4 }));
  },
);

test("a draft's photo is kept out of the cache until sign-out, and a dropped one is deleted", async () => {
  const { keep, toFormPart } = phoneDevice.photoFiles;
  const store = await openForm();
  const dispatch = (action) => act(async () => store.dispatch(action));
  await dispatch(playerChanged('thoko'));
  const [drafted, dropped] = await Promise.all(
    ['a.jpg', 'b.jpg'].map((name) => {
      const file = new File(Paths.cache, name);
      file.create();
      return keep(file.uri);
    }),
  );
  expect(drafted).toContain(Paths.document.uri);
  await dispatch(postDrafted({ text: '', photoUrls: [drafted], clubId: null }));

  await dispatch(playerChanged(null));
  expect(await toFormPart(drafted)).toMatchObject({ uri: drafted, name: 'a.jpg' });
  expect(await toFormPart(dropped)).toBeNull();
  await dispatch(accountForgotten());
  expect(await toFormPart(drafted)).toBeNull();
});
