// Each part comes by its own path. The package's root also starts its push registration, and warns
// about that in Expo Go.
import { cancelScheduledNotificationAsync } from 'expo-notifications/build/cancelScheduledNotificationAsync';
import { dismissAllNotificationsAsync } from 'expo-notifications/build/dismissAllNotificationsAsync';
import { getAllScheduledNotificationsAsync } from 'expo-notifications/build/getAllScheduledNotificationsAsync';
import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
import {
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications/build/NotificationPermissions';
import type { NotificationPermissionsStatus } from 'expo-notifications/build/NotificationPermissions.types';
import {
  type NotificationResponse,
  SchedulableTriggerInputTypes,
} from 'expo-notifications/build/Notifications.types';
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
} from 'expo-notifications/build/NotificationsEmitter';
import { scheduleNotificationAsync } from 'expo-notifications/build/scheduleNotificationAsync';
import { setNotificationChannelAsync } from 'expo-notifications/build/setNotificationChannelAsync';
import { Linking, Platform } from 'react-native';
import type { NotificationChannel, Notifier, NotifyPermission } from '../types/notifier';

const IMPORTANCE = { daily: AndroidImportance.DEFAULT, sprint: AndroidImportance.HIGH };

/** Android says `granted: true` even with notifications switched off, so only the status tells. */
function permissionOf({ status, canAskAgain }: NotificationPermissionsStatus): NotifyPermission {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'askable' : 'refused';
}

/** No handler is set, so the library shows nothing while the app is in front. */
export function createNotifier(channelNames: Record<NotificationChannel, string>): Notifier | null {
  /** Where one cannot be made, the library uses a channel of its own. */
  async function makeChannels() {
    if (Platform.OS !== 'android') return;
    await Promise.allSettled(
      (Object.keys(channelNames) as NotificationChannel[]).map((id) =>
        setNotificationChannelAsync(id, { name: channelNames[id], importance: IMPORTANCE[id] }),
      ),
    );
  }

  return {
    permission: async () => permissionOf(await getPermissionsAsync()),
    async ask() {
      await makeChannels();
      const wanted = { ios: { allowAlert: true, allowSound: true }, android: {} };
      return permissionOf(await requestPermissionsAsync(wanted));
    },
    openSettings: () => void Linking.openSettings().catch(() => {}),
    async schedule(notifications) {
      if (notifications.length) await makeChannels();
      const unwanted = (await getAllScheduledNotificationsAsync()).filter(
        ({ identifier }) => !notifications.some(({ id }) => id === identifier),
      );
      // A known id is replaced in place, so an app that is suspended here is never left with none.
      await Promise.all([
        ...unwanted.map(({ identifier }) => cancelScheduledNotificationAsync(identifier)),
        ...notifications.map(({ id, at, title, body, channel, data }) =>
          scheduleNotificationAsync({
            identifier: id,
            content: { title, body, data, sound: true },
            trigger: {
              type: SchedulableTriggerInputTypes.DATE,
              // iOS rounds down to a second, which would end a sprint early.
              date: Math.ceil(at / 1000) * 1000,
              channelId: channel,
            },
          }),
        ),
      ]);
    },
    clearShown: dismissAllNotificationsAsync,
    onTap(listener) {
      function report(response: NotificationResponse | null) {
        if (!response) return;
        // Otherwise a reload of the app would report it again.
        clearLastNotificationResponse();
        listener(response.notification.request.content.data ?? {});
      }
      addNotificationResponseReceivedListener(report);
      report(getLastNotificationResponse());
    },
  };
}
