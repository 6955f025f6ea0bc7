import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useProfile } from '@/auth/profileHooks';
import { useFamily } from '@/auth/session';
import { useServices } from '@/services/appServices';

import {
  applyReminderSettings,
  loadReminderSettings,
  type ReminderRecipient,
  type ReminderSettings,
  saveReminderSettings,
} from './reminderSettings';

const SETTINGS_KEY = ['reminders', 'settings'];
const PERMISSION_KEY = ['reminders', 'permission'];

export function useReminderRecipient(): ReminderRecipient {
  const { id, role, name: profileName } = useProfile();
  const { paydayWeekday, isLapsed, children } = useFamily();
  const name = children.find((child) => child.id === id)?.name ?? profileName;
  return useMemo(
    () => ({ id, role, name, paydayWeekday, isLapsed }),
    [id, role, name, paydayWeekday, isLapsed],
  );
}

export function useReminderSettings() {
  const { id } = useProfile();
  return useQuery({
    queryKey: SETTINGS_KEY,
    queryFn: () => loadReminderSettings(id),
    networkMode: 'always',
  });
}

/** Always stale, so that it is read again on return from the system settings. */
export function useReminderPermission() {
  const { reminders } = useServices();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => reminders.hasPermission(),
    networkMode: 'always',
    staleTime: 0,
  });
}

export function useSaveReminderSettings() {
  const { reminders } = useServices();
  const recipient = useReminderRecipient();
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: 'reminders' },
    mutationFn: async (settings: ReminderSettings) => {
      const isBlocked = settings.isEnabled && !(await reminders.requestPermission());
      // ReminderSynchronizer schedules a blocked reminder once permission is granted.
      if (!isBlocked) await applyReminderSettings(reminders, recipient, settings);
      await saveReminderSettings(recipient.id, settings);
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['reminders'] }),
  });
}
