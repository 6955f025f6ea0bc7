import type { Reminders } from '@/services/reminders';

export const browserReminders: Reminders = {};
