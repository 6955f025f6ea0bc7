import { useEffect } from 'react';

import { useServices } from '@/services/appServices';

import { useReminderPermission, useReminderRecipient } from './queries';
import { applyReminderSettings, loadReminderSettings } from './reminderSettings';

/** Reschedules the reminder when Payday, the name, the subscription or the permission changes. */
export function ReminderSynchronizer() {
  const { reminders } = useServices();
  const recipient = useReminderRecipient();
  const hasPermission = useReminderPermission().data;
  useEffect(() => {
    if (!hasPermission) return;
    void loadReminderSettings(recipient.id).then((settings) => {
      if (settings.isEnabled) return applyReminderSettings(reminders, recipient, settings);
    });
  }, [reminders, recipient, hasPermission]);
  return null;
}
