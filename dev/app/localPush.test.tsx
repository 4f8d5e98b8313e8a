import { authRoutes } from '@bwalo/core/api/auth';
import { meRoutes } from '@bwalo/core/api/me';
import { toHttp } from '@bwalo/core/api/route';
import { tournamentRoutes } from '@bwalo/core/api/tournaments';
import { addDays, atMalawiTime, dayOf, timeOf } from '@bwalo/core/rules/time';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { App } from '@/App';
import { phoneDevice } from '@/services/phone/phoneDevice';
import { serverNow } from '@/services/serverClock';
import { createLocalPush } from './localPush';

const mockPending = new Map();
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({})),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: async (request) => mockPending.set(request.identifier, request),
  getAllScheduledNotificationsAsync: async () => [...mockPending.values()],
  cancelScheduledNotificationAsync: async (identifier) => mockPending.delete(identifier),
}));
configure({ asyncUtilTimeout: 30_000 });

const baseURL = process.env.EXPO_PUBLIC_API_URL;
const PROFILE = { birthYear: 1994, gender: 'female', city: 'Zomba', side: 'both', level: 3 };

const get = async (url, params) => (await axios.get(url, { baseURL, params })).data.items;

async function signIn(phone) {
  const headers = {};
  const call = async (route, input) =>
    (await axios.request({ ...toHttp(route, input), baseURL, headers })).data;
  await call(authRoutes.sendCode, { phone });
  const { text } = (await get('/dev/sms', { phone })).find((sms) => /^\d{6}/.test(sms.text));
  const tokens = await call(authRoutes.verify, { phone, code: text.slice(0, 6) });
  headers.Authorization = `Bearer ${tokens.accessToken}`;
  return { tokens, call };
}

/** Each platform's run has an admin and players of its own, since both share one server. */
async function drawMatchAtSix() {
  const run = Platform.select({ android: 1, ios: 2 });
  const account = (await get('/dev/accounts')).filter((one) => one.adminOfClubIds.length)[run];
  const admin = await signIn(account.phone);
  const day = addDays(dayOf(Date.now()), 40);
  const { id } = await admin.call(tournamentRoutes.create, {
    clubId: account.adminOfClubIds[0],
    name: 'Night Cup',
    start: day,
    startTime: '18:00',
    entryFeeMwk: 0,
    maxTeams: 3,
  });
  const players = [];
  for (let number = 0; number < 6; number++) {
    const player = await signIn(`09977000${run}${number}`);
    const me = await player.call(meRoutes.saveProfile, { ...PROFILE, name: `Player ${number}` });
    if (number % 2) await players.at(-1).call(tournamentRoutes.enter, { id, partnerId: me.id });
    players.push(player);
  }
  const [match] = (await admin.call(tournamentRoutes.draw, { id, groupCount: 0 })).matches;
  const moveTo = (time) =>
    admin.call(tournamentRoutes.move, {
      ...match,
      start: atMalawiTime(day, time),
      pushOthers: true,
    });
  return { id, four: players.slice(2), moveTo };
}

async function launch(player, status = 'granted') {
  const { write, clear } = phoneDevice.tokenStorage;
  await (player ? write(JSON.stringify(player.tokens)) : clear());
  Notifications.requestPermissionsAsync.mockClear();
  Notifications.getPermissionsAsync.mockResolvedValue({ status });
  render(<App apiUrl={baseURL} device={phoneDevice} push={createLocalPush()} />);
  // Answers come from a real server, at moments that no `act` can wrap.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

/** By the server's clock, which needn't agree with the phone's. */
const pendingTimes = () =>
  [...mockPending.values()].map(({ trigger }) => timeOf(trigger.date - Date.now() + serverNow()));

const expectHeld = (player, times) =>
  waitFor(
    async () => {
      expect(pendingTimes()).toEqual(times);
      const { items } = await player.call(tournamentRoutes.ownFixtures, {});
      expect(items[0].isAcknowledged).toBe(times.length > 0);
    },
    { interval: 200 },
  );

let scene;
beforeAll(async () => void (scene = await drawMatchAtSix()));

test('check 9: all four hold 17:45, 17:50 and 17:55, and three new ones once it moves to 18:30', async () => {
  for (const player of scene.four) {
    mockPending.clear();
    await scene.moveTo('18:00');
    await launch(player);
    await expectHeld(player, ['17:45', '17:50', '17:55']);
    await scene.moveTo('18:30');
    await expectHeld(player, ['18:15', '18:20', '18:25']);
    screen.unmount();
  }
});

test('a reminder has its channel, opens the tournament, and is gone once signed out', async () => {
  const [player] = scene.four;
  await scene.moveTo('19:00');
  await launch(player);
  await expectHeld(player, ['18:45', '18:50', '18:55']);
  const [request] = mockPending.values();
  expect(request.trigger.type).toBe('date');
  expect(Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual(
    Platform.select({ android: expect.arrayContaining([request.trigger.channelId]), ios: [] }),
  );

  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const [[onTap]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  onTap({ notification: { request } });
  expect(openURL).toHaveBeenCalledWith(`bwalo://app/tournament/${scene.id}`);

  screen.unmount();
  await launch(null);
  await waitFor(() => expect(pendingTimes()).toEqual([]));
});

test('denied permission shows the banner, is asked for once, and leaves the reminder to SMS', async () => {
  const [player] = scene.four;
  await launch(player, 'denied');
  fireEvent.press(await screen.findByLabelText('Tournaments'));
  await screen.findByText('Notifications are off');
  await expectHeld(player, []);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});
