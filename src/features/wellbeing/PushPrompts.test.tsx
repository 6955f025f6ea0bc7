import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useDevices } from '@/features/accounts/queries';
import { renderScreen } from '@/testing/renderScreen';

import { PushPermissionSheet, PushStatusCard } from './PushPrompts';

/** Shows when the permission and the devices have loaded. */
function PromptProbe() {
  return (
    <>
      <PushPermissionSheet />
      <PushStatusCard />
      {useDevices().isSuccess && <Text>Devices loaded</Text>}
    </>
  );
}

async function renderPrompt(devices) {
  await renderScreen(PromptProbe, {
    services: { pushNotifications: { getPermission: async () => 'undetermined' } },
    routes: { 'GET /devices': { devices } },
  });
  await screen.findByText('Notifications are off', { includeHiddenElements: true });
  await screen.findByText('Devices loaded', { includeHiddenElements: true });
}

test('permission is not requested before a child has a device', async () => {
  await renderPrompt([{ id: 'parent-phone', avatar: null }]);

  expect(screen.queryByText('Hear straight away')).toBeNull();
});

test('permission is requested once a child has a device', async () => {
  await renderPrompt([{ id: 'tablet', avatar: 'fox' }]);

  expect(await screen.findByText('Hear straight away')).toBeOnTheScreen();
});
