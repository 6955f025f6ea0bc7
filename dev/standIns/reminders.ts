import type { Reminders } from '@/services/reminders';

const PERMISSION_KEY = 'standIn.reminderPermission';
const REMINDER_KEY_PREFIX = 'standIn.reminder.';

const hasPermission = async () => localStorage.getItem(PERMISSION_KEY) !== 'denied';

/** Stores each reminder in localStorage, where tests read it. It shows no notification. */
export const browserReminders: Reminders = {
  hasPermission,
  requestPermission: hasPermission,
  openSystemSettings: async () => localStorage.removeItem(PERMISSION_KEY),
  scheduleReminder: async (reminder) =>
    localStorage.setItem(REMINDER_KEY_PREFIX + reminder.id, JSON.stringify(reminder)),
  cancelReminder: async (id) => localStorage.removeItem(REMINDER_KEY_PREFIX + id),
};
