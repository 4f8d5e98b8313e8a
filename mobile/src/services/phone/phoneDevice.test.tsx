import { fireEvent, render, screen } from '@testing-library/react-native';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { phoneDevice } from './phoneDevice';
import { PhoneMapView } from './PhoneMapView';

test.each([
  ['date', '2027-01-09', '2027-01-07'],
  ['time', '18:00', '00:30'],
])('the %s picker works in Malawi time', async (mode, value, picked) => {
  const onPick = jest.fn();
  render(<phoneDevice.DateTimePicker {...{ mode, value, onPick }} onClose={jest.fn()} />, {
    wrapper: PaperProvider,
  });
  const picker = await screen.findByTestId('date-time-picker');
  expect(picker.props.timeZoneName).toBe('Africa/Blantyre');
  fireEvent(picker, 'valueChange', {}, new Date('2027-01-06T22:30:00Z'));
  if (Platform.OS === 'ios') fireEvent.press(await screen.findByText('Done'));
  expect(onPick.mock.calls).toEqual([[picked]]);
});

test('contacts are read only with permission, one entry a number', async () => {
  requestPermissionsAsync
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValueOnce({ granted: true });
  Contact.getAllDetails.mockResolvedValue([
    { fullName: 'Yami', phones: [{ number: '0881000099' }, { number: '0991000099' }] },
    { fullName: 'No number', phones: [] },
  ]);
  expect(await phoneDevice.readContacts()).toBe('denied');
  expect(Contact.getAllDetails).not.toHaveBeenCalled();
  expect(await phoneDevice.readContacts()).toEqual([
    { name: 'Yami', number: '0881000099' },
    { name: 'Yami', number: '0991000099' },
  ]);
});

test('a build without a map key offers no map', () => {
  expect(phoneDevice.MapView).toBeNull();
});

test('a tap on the map moves the pin', () => {
  const onMovePin = jest.fn();
  render(<PhoneMapView pin={{ lat: -13.9, lng: 33.8 }} onMovePin={onMovePin} />);
  expect(screen.root.props).toMatchObject({
    provider: 'google',
    region: { latitude: -13.9, longitude: 33.8 },
  });
  fireEvent.press(screen.root, { nativeEvent: { coordinate: { latitude: -14, longitude: 34 } } });
  expect(onMovePin).toHaveBeenCalledWith({ lat: -14, lng: 34 });
});
