import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Switch } from 'react-native';

import { openEnvelope } from '@/auth/envelope';
import { SessionContext, useSession } from '@/auth/session';
import { createErrorResponse } from '@/testing/fakeServer';
import { createKeyStorage, KEYED_FAMILY, RECOVERY_CODE } from '@/testing/recoveryCodes';
import { renderScreen } from '@/testing/renderScreen';

import { FamilyKeysProvider } from './FamilyKeysProvider';
import { ParentPrivateModeOverlay } from './ParentPrivateModeOverlay';
import { PrivateModeScreen } from './PrivateModeScreen';
import { deriveFamilyKey } from './recoveryCode';

const RECORD = { id: 'entry-id', kind: 'memory', text: 'My warm bed' };

function setPrivateMode(value) {
  fireEvent(screen.getByTestId('session-switch'), 'valueChange', value);
}

/** The parent's providers and overlay, in a session whose switch a test can change. */
function ParentProvider({ children }) {
  const session = useSession();
  const [privateMode, setState] = useState(session.family.privateMode);
  return (
    <SessionContext value={{ ...session, family: { ...session.family, privateMode } }}>
      <Switch testID="session-switch" value={privateMode} onValueChange={setState} />
      <FamilyKeysProvider>
        {children}
        <ParentPrivateModeOverlay />
      </FamilyKeysProvider>
    </SessionContext>
  );
}

async function renderPrivateMode(routes, { codes = [RECOVERY_CODE], params } = {}) {
  return renderScreen(PrivateModeScreen, {
    Provider: ParentProvider,
    family: KEYED_FAMILY,
    services: { secureStorage: await createKeyStorage(codes) },
    routes,
    params,
  });
}

function createSealingRoutes(sealedResponse) {
  return {
    'GET /private-mode': { plaintextCount: 1 },
    'GET /private-mode/plaintext': { records: [RECORD] },
    'POST /private-mode/sealed': sealedResponse,
  };
}

test('the status is "On" when no plaintext is left', async () => {
  await renderPrivateMode({ 'GET /private-mode': { plaintextCount: 0 } });

  expect(await screen.findByText('On')).toBeOnTheScreen();
});

test('the status is not "On" while plaintext is left', async () => {
  await renderPrivateMode(createSealingRoutes());

  await screen.findByText(/1 earlier entry is left/);

  expect(screen.queryByText('On')).toBeNull();
});

test('turning on again does not show the earlier count', async () => {
  await renderPrivateMode({ 'GET /private-mode': { plaintextCount: 0 } });
  await screen.findByText('On');
  setPrivateMode(false);
  await screen.findByText('Off');

  setPrivateMode(true);

  expect(screen.queryByText('On')).toBeNull();
  await screen.findByText('On');
});

test('an earlier row is sealed with the current key and its own id', async () => {
  const receiveBatch = jest.fn();
  await renderPrivateMode(createSealingRoutes(receiveBatch));

  await waitFor(() => expect(receiveBatch).toHaveBeenCalled());

  const [{ sealedText }] = receiveBatch.mock.calls[0][0].records;
  expect(openEnvelope([deriveFamilyKey(RECOVERY_CODE)], RECORD.id, sealedText)).toBe(RECORD.text);
});

test('a refused batch shows the reason and a way to continue', async () => {
  await renderPrivateMode(createSealingRoutes(createErrorResponse('family_key_mismatch')));

  await screen.findByText(/family key has changed/);

  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

test('a device without the key fetches no plaintext', async () => {
  const { requests } = await renderPrivateMode(createSealingRoutes(), { codes: [] });
  await userEvent.press(await screen.findByText('Not now'));

  await screen.findByText('Turning on…');

  expect(requests.map(({ route }) => route)).not.toContain('GET /private-mode/plaintext');
});

test('the key is shown at once after pairing', async () => {
  const routes = { 'GET /private-mode': { plaintextCount: 0 } };
  await renderPrivateMode(routes, { params: { isSharingKey: true } });

  await screen.findByText('On');

  expect(screen.getByLabelText('QR code of the family key')).toBeOnTheScreen();
});
