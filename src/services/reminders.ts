import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { translateMessage } from '@/i18n/translate';

/** A repeating local notification, at a time in the device's time zone. */
export interface Reminder {
  id: string;
  title: string;
  body: string;
  hour: number;
  minute: number;
  /** 0 is Monday. Without it the reminder repeats daily. */
  weekday?: number;
}

export interface Reminders {
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows a prompt, and returns whether permission is granted. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Replaces any reminder with the same id. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(id: string): Promise<void>;
}

const CHANNEL_ID = 'reminders';

function createTrigger({
  hour,
  minute,
  weekday,
}: Reminder): Notifications.NotificationTriggerInput {
  const { DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  const time = { channelId: CHANNEL_ID, hour, minute };
  if (weekday === undefined) return { type: DAILY, ...time };
  // expo-notifications numbers weekdays from 1 for Sunday.
  return { type: WEEKLY, weekday: ((weekday + 1) % 7) + 1, ...time };
}

export const deviceReminders: Reminders = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

  async requestPermission() {
    // Android shows the prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: translateMessage('reminders.title'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  openSystemSettings: () => Linking.openSettings(),

  async scheduleReminder(reminder) {
    await Notifications.scheduleNotificationAsync({
      identifier: reminder.id,
      content: { title: reminder.title, body: reminder.body, sound: true },
      trigger: createTrigger(reminder),
    });
  },

  cancelReminder: (id) => Notifications.cancelScheduledNotificationAsync(id),
};
