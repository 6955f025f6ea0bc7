import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { OfflineQueueProvider } from '@/offline/OfflineQueueProvider';
import { dumpDeviceStorage, KeyedQueueProvider, PRIVATE_FAMILY } from '@/testing/privateMode';
import { renderScreen, TODAY } from '@/testing/renderScreen';

import { NewMemoryScreen } from './NewMemoryScreen';

// Fake timers run the form's updates after a submission inside act().
jest.useFakeTimers();
jest.mock('expo-camera', () => {
  const permissionState = [null, jest.fn(), jest.fn()];
  return { useCameraPermissions: () => permissionState };
});

function renderForm(options = {}) {
  return renderScreen(NewMemoryScreen, {
    role: 'child',
    Provider: OfflineQueueProvider,
    ...options,
  });
}

async function submitText(text, label = 'What are you thankful for?') {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  fireEvent.press(screen.getByRole('button', { name: 'Put it in the jar' }));
}

test('a moment is sent with its kind, date and trimmed text', async () => {
  const { requests } = await renderForm({ routes: { 'POST /memories': {} } });

  fireEvent.press(await screen.findByRole('radio', { name: 'Moment' }));
  await submitText(' I scored a goal ', 'What happened?');

  await waitFor(() =>
    expect(requests[0]?.body).toMatchObject({
      kind: 'moment',
      date: TODAY,
      text: 'I scored a goal',
    }),
  );
});

test.each([
  ['blank text', ' ', 'Please fill this in.'],
  ['501 characters', 'x'.repeat(501), 'That’s too long. The most is 500 characters.'],
])('%s is refused beside the field', async (_name, text, expectedMessage) => {
  await renderForm();

  await submitText(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('another idea replaces the prompt', async () => {
  await renderForm();
  const promptPattern = /^(?!What are you thankful|What kind).*\?$/;
  fireEvent.press(await screen.findByRole('button', { name: 'Stuck? Get an idea' }));
  const firstPrompt = screen.getByText(promptPattern).props.children;

  fireEvent.press(screen.getByRole('button', { name: 'Another idea' }));

  expect(screen.getByText(promptPattern)).not.toHaveTextContent(firstPrompt);
});

test('a full device shows an error and keeps the text', async () => {
  await renderForm();
  const writeItem = jest.mocked(AsyncStorage.setItem).getMockImplementation();
  jest
    .mocked(AsyncStorage.setItem)
    .mockImplementation(() => Promise.reject(new Error('disk full')));

  await submitText('Snow day');

  expect(await screen.findByText(/This device may be full/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Snow day')).toBeOnTheScreen();
  jest.mocked(AsyncStorage.setItem).mockImplementation(writeItem);
});

test('in Private Mode the queue holds sealed text only', async () => {
  await renderForm({ family: PRIVATE_FAMILY, Provider: KeyedQueueProvider });

  await submitText('Secret den');

  await waitFor(async () => expect(await dumpDeviceStorage()).toContain('pg1.'));
  expect(JSON.stringify(jest.mocked(AsyncStorage.setItem).mock.calls)).not.toContain('Secret den');
});

test('a device without the key shows no form', async () => {
  await renderForm({ family: PRIVATE_FAMILY });

  expect(await screen.findByText('Your jar is locked here')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Put it in the jar' })).toBeNull();
});
