import { scheduleNotificationAsync } from 'expo-notifications';

import { deviceReminders } from './reminders';

jest.mock('expo-notifications', () => ({
  scheduleNotificationAsync: jest.fn(),
  SchedulableTriggerInputTypes: { DAILY: 'daily', WEEKLY: 'weekly' },
}));

test.each([
  [undefined, { type: 'daily' }],
  [0, { type: 'weekly', weekday: 2 }],
  [5, { type: 'weekly', weekday: 7 }],
  [6, { type: 'weekly', weekday: 1 }],
])('weekday %s becomes the trigger %j', async (weekday, expectedTrigger) => {
  await deviceReminders.scheduleReminder({
    id: 'id',
    title: '',
    body: '',
    hour: 7,
    minute: 30,
    weekday,
  });

  expect(scheduleNotificationAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      trigger: { channelId: 'reminders', hour: 7, minute: 30, ...expectedTrigger },
    }),
  );
});
