import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Switch } from 'react-native';

import { usePreferences } from '@/services/preferences';
import { createErrorResponse } from '@/testing/fakeServer';
import { ADA, MAYA, renderScreen } from '@/testing/renderScreen';

import { ChildSettingsScreen } from './ChildSettingsScreen';
import { EditChildScreen } from './EditChildScreen';
import { ProfileSync } from './ProfileSync';
import { SettingsScreen } from './SettingsScreen';

test('the appearance choice is stored for the device', async () => {
  await renderScreen(ChildSettingsScreen, { role: 'child' });

  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(usePreferences.getState().appearance).toBe('dark');
});

test('switching profile locks the parent’s side', async () => {
  const { profileStore } = await renderScreen(SettingsScreen);

  await userEvent.press(screen.getByText('Switch profile'));

  await waitFor(() => expect(profileStore.findProfile(ADA.id).isLocked).toBe(true));
});

test('signing out removes the profile without the server', async () => {
  const { profileStore } = await renderScreen(SettingsScreen);

  await userEvent.press(screen.getByText('Sign out'));
  await userEvent.press(screen.getByText('Sign out of this device'));

  await waitFor(() => expect(profileStore.findProfile(ADA.id)).toBeUndefined());
});

test('a failed Compass change leaves the switch as it was', async () => {
  await renderScreen(EditChildScreen, {
    params: { childId: MAYA.id },
    routes: {
      [`PUT /children/${MAYA.id}/compass-access`]: createErrorResponse('internal_error', 500),
    },
  });

  fireEvent(screen.getByLabelText('Compass'), 'valueChange', false);

  await screen.findByText(/Something went wrong/);
  expect(screen.UNSAFE_getByType(Switch).props.value).toBe(true);
});

test('an edited name reaches the stored profile', async () => {
  const { profileStore } = await renderScreen(ProfileSync, {
    role: 'child',
    family: { children: [{ ...MAYA, name: 'Mae' }] },
  });

  await waitFor(() => expect(profileStore.findProfile(MAYA.id).name).toBe('Mae'));
});
