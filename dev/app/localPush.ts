import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { PushGateway } from '@/services/PushGateway';

const CHANNEL_ID = 'match-reminders';

async function cancel(matchId: string): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(matchId)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
}

/** Reminders as local notifications, which the phone shows with no connection and the app closed. */
export function createLocalPush(): PushGateway {
  // Without a handler, a notification that falls due while the app is open isn't shown.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  Notifications.addNotificationResponseReceivedListener(({ notification }) => {
    void Linking.openURL(`bwalo://${String(notification.request.content.data?.path)}`);
  });
  let asking: Promise<unknown> | undefined;

  return {
    async register() {
      // Android 13 shows its prompt only once a channel exists.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: 'Tournament match reminders',
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      // The phone itself shows no prompt once the player has decided.
      await (asking ??= Notifications.requestPermissionsAsync());
      // On Android, only `status` also says that notifications are switched off in settings.
      const { status } = await Notifications.getPermissionsAsync();
      return status === Notifications.PermissionStatus.GRANTED ? 'granted' : 'denied';
    },

    async schedule(matchId, times) {
      await cancel(matchId);
      for (const [index, { at, title, body, path }] of times.entries()) {
        await Notifications.scheduleNotificationAsync({
          identifier: `${matchId}:${index}`,
          content: { title, body, sound: true, data: { path } },
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: at,
            channelId: CHANNEL_ID,
          },
        });
      }
    },

    cancel,
  };
}
