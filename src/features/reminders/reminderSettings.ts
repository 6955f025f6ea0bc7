import AsyncStorage from '@react-native-async-storage/async-storage';

import { getProfileStorageKey, type Profile } from '@/auth/profiles';
import type { ProfileStore } from '@/auth/profileStore';
import { translateMessage } from '@/i18n/translate';
import type { Reminders } from '@/services/reminders';

export interface ReminderSettings {
  isEnabled: boolean;
  minuteOfDay: number;
}

/** Whom a reminder is for. A profile has at most one, and the two share an id. */
export interface ReminderRecipient extends Pick<Profile, 'id' | 'role' | 'name'> {
  paydayWeekday: number;
  isLapsed: boolean;
}

export const PRESET_MINUTES = { morning: 7 * 60 + 30, afternoon: 16 * 60, evening: 18 * 60 + 30 };

const DEFAULT_SETTINGS: ReminderSettings = {
  isEnabled: false,
  minuteOfDay: PRESET_MINUTES.afternoon,
};
const STORAGE_NAME = 'reminder.v1';

export async function loadReminderSettings(profileId: string): Promise<ReminderSettings> {
  const json = await AsyncStorage.getItem(getProfileStorageKey(profileId, STORAGE_NAME));
  return json ? (JSON.parse(json) as ReminderSettings) : DEFAULT_SETTINGS;
}

export function saveReminderSettings(profileId: string, settings: ReminderSettings): Promise<void> {
  return AsyncStorage.setItem(
    getProfileStorageKey(profileId, STORAGE_NAME),
    JSON.stringify(settings),
  );
}

/** Makes the device's schedule match `settings`. A lapsed family cannot act on a reminder. */
export function applyReminderSettings(
  reminders: Reminders,
  { id, role, name, paydayWeekday, isLapsed }: ReminderRecipient,
  { isEnabled, minuteOfDay }: ReminderSettings,
): Promise<void> {
  if (!isEnabled || isLapsed) return reminders.cancelReminder(id);
  return reminders.scheduleReminder({
    id,
    title:
      role === 'child'
        ? translateMessage('reminders.child.notificationTitle', { name })
        : translateMessage('reminders.parent.notificationTitle'),
    body: translateMessage(`reminders.${role}.notificationBody`),
    hour: Math.floor(minuteOfDay / 60),
    minute: minuteOfDay % 60,
    weekday: role === 'parent' ? paydayWeekday : undefined,
  });
}

/** Makes the removal of a profile cancel its reminder. */
export function registerReminderCleanup(profileStore: ProfileStore, reminders: Reminders): void {
  profileStore.addRemovalListener(({ id }) => reminders.cancelReminder(id));
}
