import '../index';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { registerRootComponent } from 'expo';
import { notificationAsync } from 'expo-haptics';
import { getItemAsync } from 'expo-secure-store';
import { Platform, Share } from 'react-native';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
configure({ asyncUtilTimeout: 30_000 });

const press = async (label) => fireEvent.press((await screen.findAllByLabelText(label))[0]);
const pressText = async (text) => fireEvent.press(await screen.findByText(text));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('from the release entry: sign in, record a match and collect every share', async () => {
  const [[Root]] = registerRootComponent.mock.calls;
  render(<Root />);
  // Answers come from a real server, at moments that no `act` can wrap.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  const phone = Platform.select({ android: '0991234567', ios: '0881234567' });
  await type('Phone number', phone);
  await press('Send code');
  await screen.findByLabelText('Code');
  const texts = await axios.get(`${process.env.EXPO_PUBLIC_API_URL}/dev/sms`, {
    params: { phone },
  });
  await type('Code', texts.data.items[0].text);

  await type('Name', 'Alinafe Tembo');
  await type('Birth year', '1994');
  await press('Female');
  await press(/^City:/);
  await pressText('Lilongwe');
  await press(/^Home club:/);
  await pressText('Area 43 Padel');
  await press('Start playing');
  await screen.findByText('No matches yet');

  await press('Add match');
  for (const name of ['Kondwani Mhango', 'Chisomo Phiri', 'Mphatso Kalua']) {
    await press(/^Add (partner|opponent)$/);
    await type('Search players', name);
    await pressText(name);
    await screen.findByLabelText(new RegExp(`: ${name}`));
  }
  await type('Court cost', '20k');
  await press('Save match');
  await press('Request payment (3)');
  await screen.findByText('All settled');
  expect(screen.getAllByText('Paid')).toHaveLength(4);
  await waitFor(() => expect(notificationAsync).toHaveBeenCalledTimes(3));

  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await press('Share');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('Kondwani: paid') });

  const { refreshToken } = JSON.parse(await getItemAsync('bwalo.tokens'));
  const ordinaryStorage = JSON.stringify(
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
  );
  expect(ordinaryStorage).toContain('Area 43 Padel');
  expect(ordinaryStorage).not.toContain(refreshToken);
});
