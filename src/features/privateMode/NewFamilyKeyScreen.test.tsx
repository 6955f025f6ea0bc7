import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createKeyStorage,
  KEYED_FAMILY,
  readRecoveryCodes,
  RECOVERY_CODE,
} from '@/testing/recoveryCodes';
import { renderScreen } from '@/testing/renderScreen';

import { FamilyKeysProvider } from './FamilyKeysProvider';
import { NewFamilyKeyScreen } from './NewFamilyKeyScreen';
import { deriveFamilyKey } from './recoveryCode';

async function renderNewKey({ family = {}, routes = {} } = {}) {
  const secureStorage = await createKeyStorage([]);
  const { requests } = await renderScreen(NewFamilyKeyScreen, {
    Provider: FamilyKeysProvider,
    services: { secureStorage },
    family,
    routes,
  });
  const code = (await screen.findByTestId('recovery-code')).props.children.replaceAll('\n', '-');
  return { code, requests, secureStorage };
}

async function confirmCode(code) {
  await userEvent.press(screen.getByText('I’ve saved it'));
  await userEvent.paste(screen.getByLabelText('Recovery code'), code);
  await userEvent.press(screen.getByText('Turn on Private Mode'));
}

test('the server receives only the key id', async () => {
  const { code, requests } = await renderNewKey({
    routes: { 'POST /private-mode/enable': undefined },
  });

  await confirmCode(code);

  const expectedBodies = [{ keyId: deriveFamilyKey(code).id }];
  await waitFor(() => expect(requests.map(({ body }) => body)).toEqual(expectedBodies));
});

test('a different code does not turn Private Mode on', async () => {
  const { requests } = await renderNewKey();

  await confirmCode(RECOVERY_CODE);

  await screen.findByText(/a different code/);
  expect(requests).toEqual([]);
});

test('the key is kept when the response is lost', async () => {
  const { code, secureStorage } = await renderNewKey();

  await confirmCode(code);

  await screen.findByText(/can’t reach Pennyglow/);
  expect(await readRecoveryCodes(secureStorage)).toEqual([code]);
});

test('turning on again without the earlier key warns about earlier entries', async () => {
  await renderNewKey({ family: { ...KEYED_FAMILY, privateMode: false } });

  expect(screen.getByText(/can’t open earlier entries/)).toBeOnTheScreen();
});
