import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ADA, MAYA, renderScreen } from '@/testing/renderScreen';

import { registerReminderCleanup, saveReminderSettings } from './reminderSettings';
import { RemindersScreen } from './RemindersScreen';
import { ReminderSynchronizer } from './ReminderSynchronizer';

const ENABLED_SETTINGS = { isEnabled: true, minuteOfDay: 450 };

function createReminders(hasPermission = true) {
  return {
    hasPermission: async () => hasPermission,
    requestPermission: async () => hasPermission,
    scheduleReminder: jest.fn(async () => {}),
    cancelReminder: jest.fn(async () => {}),
  };
}

async function switchDailyReminder(reminders, isEnabled) {
  await renderScreen(RemindersScreen, { role: 'child', services: { reminders } });
  fireEvent(await screen.findByLabelText('Daily reminder'), 'valueChange', isEnabled);
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('switching on schedules a daily reminder for a child', async () => {
  const reminders = createReminders();

  await switchDailyReminder(reminders, true);

  await waitFor(() =>
    expect(reminders.scheduleReminder).toHaveBeenCalledWith(
      expect.objectContaining({ id: MAYA.id, hour: 16, minute: 0, weekday: undefined }),
    ),
  );
});

test('switching off cancels the reminder', async () => {
  const reminders = createReminders();
  await saveReminderSettings(MAYA.id, ENABLED_SETTINGS);

  await switchDailyReminder(reminders, false);

  await waitFor(() => expect(reminders.cancelReminder).toHaveBeenCalledWith(MAYA.id));
});

test('denied permission offers the device settings', async () => {
  await switchDailyReminder(createReminders(false), true);

  expect(await screen.findByRole('button', { name: 'Open device settings' })).toBeOnTheScreen();
});

test('a scheduling failure is shown and leaves the reminder off', async () => {
  const reminders = createReminders();
  reminders.scheduleReminder.mockRejectedValue(new Error('scheduling failed'));

  await switchDailyReminder(reminders, true);

  await screen.findByText(/couldn’t be changed/);
  expect(screen.getByText('Off')).toBeOnTheScreen();
});

test('the Payday reminder follows the family’s weekday', async () => {
  const reminders = createReminders();
  await saveReminderSettings(ADA.id, ENABLED_SETTINGS);

  await renderScreen(ReminderSynchronizer, {
    family: { paydayWeekday: 6 },
    services: { reminders },
  });

  await waitFor(() =>
    expect(reminders.scheduleReminder).toHaveBeenCalledWith(
      expect.objectContaining({ weekday: 6, hour: 7, minute: 30 }),
    ),
  );
});

test('a lapse cancels the reminder', async () => {
  const reminders = createReminders();
  await saveReminderSettings(ADA.id, ENABLED_SETTINGS);

  await renderScreen(ReminderSynchronizer, { family: { isLapsed: true }, services: { reminders } });

  await waitFor(() => expect(reminders.cancelReminder).toHaveBeenCalledWith(ADA.id));
});

test('removing a profile cancels its reminder', async () => {
  const reminders = createReminders();
  const { profileStore } = await renderScreen(() => null, { role: 'child' });
  registerReminderCleanup(profileStore, reminders);

  await waitFor(() => profileStore.removeProfile(MAYA.id));

  expect(reminders.cancelReminder).toHaveBeenCalledWith(MAYA.id);
});
