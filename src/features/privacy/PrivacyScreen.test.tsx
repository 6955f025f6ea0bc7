import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '@/testing/fakeServer';
import { ADA, MAYA, renderScreen } from '@/testing/renderScreen';

import { ExportNotice } from './ExportNotice';
import { PrivacyScreen } from './PrivacyScreen';

async function confirmAction(actionName, confirmationName) {
  await userEvent.press(screen.getByRole('button', { name: actionName }));
  await userEvent.paste(screen.getByLabelText('Your password'), 'correct horse');
  await userEvent.press(screen.getByRole('button', { name: confirmationName }));
}

test('a lapsed family can still delete itself, which clears the profile', async () => {
  const { profileStore } = await renderScreen(PrivacyScreen, {
    family: { isLapsed: true },
    routes: { 'POST /family/deletion': undefined },
  });

  await confirmAction('Delete family', 'Delete for good');

  await waitFor(() => expect(profileStore.findProfile(ADA.id)).toBeUndefined());
});

test('a wrong password shares nothing', async () => {
  const shareFile = jest.fn();
  await renderScreen(PrivacyScreen, {
    routes: { [`POST /children/${MAYA.id}/export`]: createErrorResponse('invalid_password', 400) },
    services: { sharing: { shareFile } },
  });

  await confirmAction('Export Maya’s data', 'Export and share');

  await screen.findByText(/isn’t your password/);
  expect(shareFile).not.toHaveBeenCalled();
});

test('the export notice closes even without a connection', async () => {
  await renderScreen(ExportNotice, {
    role: 'child',
    routes: {
      'GET /exports/unseen': { export: { parentName: 'Ada', createdAt: '2027-01-11T12:00:00Z' } },
    },
  });

  await userEvent.press(await screen.findByRole('button', { name: 'OK' }));

  await waitFor(() => expect(screen.queryByText(/saved a copy/)).toBeNull());
});
