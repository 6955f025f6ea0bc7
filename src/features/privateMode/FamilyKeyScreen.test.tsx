import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createKeyStorage,
  KEYED_FAMILY,
  readRecoveryCodes,
  RECOVERY_CODE,
} from '@/testing/recoveryCodes';
import { renderScreen } from '@/testing/renderScreen';

import { FamilyKeyScreen } from './FamilyKeyScreen';
import { FamilyKeysProvider } from './FamilyKeysProvider';
import { generateRecoveryCode } from './recoveryCode';

async function submitCode(code) {
  const secureStorage = await createKeyStorage([]);
  await renderScreen(FamilyKeyScreen, {
    role: 'child',
    Provider: FamilyKeysProvider,
    family: KEYED_FAMILY,
    services: { secureStorage },
  });
  await userEvent.paste(await screen.findByLabelText('Recovery code'), code);
  await userEvent.press(screen.getByText('Use this code'));
  return secureStorage;
}

test('a typed code is stored in its canonical form', async () => {
  const secureStorage = await submitCode(RECOVERY_CODE.toLowerCase());

  await waitFor(async () =>
    expect(await readRecoveryCodes(secureStorage)).toEqual([RECOVERY_CODE]),
  );
});

test('a mistyped code gets an inline message', async () => {
  await submitCode(RECOVERY_CODE.replace('G', 'H'));

  expect(await screen.findByText(/missing or mistyped/)).toBeOnTheScreen();
});

test('another family’s code is not stored', async () => {
  const secureStorage = await submitCode(generateRecoveryCode());

  await screen.findByText(/belongs to another family/);

  expect(await readRecoveryCodes(secureStorage)).toEqual([]);
});
