import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { translateMessage } from '@/i18n/translate';

export type PushPermission = 'granted' | 'denied' | 'undetermined';
export type PushData = Record<string, unknown>;

export interface PushNotifications {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Returns "<platform>:<APNs or FCM token>". */
  getToken(): Promise<string>;
  /** Reports each tap once, including one that launched the app. Returns the listener's remover. */
  addTapListener(listener: (data: PushData) => void): () => void;
}

const ALERT_CHANNEL_ID = 'alerts';

function convertPermission({
  granted,
  status,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return status === Notifications.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
}

/** Android 13 shows its permission prompt, and issues a token, only once a channel exists. */
async function createAlertChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    name: translateMessage('push.channelName'),
    importance: Notifications.AndroidImportance.MAX,
  });
}

export const devicePushNotifications: PushNotifications = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createAlertChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  async getToken() {
    await createAlertChannel();
    const { data } = await Notifications.getDevicePushTokenAsync();
    return `${Platform.OS}:${data}`;
  },

  addTapListener(listener) {
    // Without a handler, a notification that arrives while the app is open is not shown.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    function reportTap({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data ?? {});
    }
    const lastResponse = Notifications.getLastNotificationResponse();
    if (lastResponse) reportTap(lastResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
