export type Reminders = object;

export const deviceReminders: Reminders = {};
