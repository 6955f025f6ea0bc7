import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { captureRef } from 'react-native-view-shot';

import { CARD } from '@/testing/businessData';
import { renderScreen } from '@/testing/renderScreen';

import { BLANK_DESIGN } from './cardDesign';
import { CardDesignerScreen } from './CardDesignerScreen';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

async function renderDesigner(params = { design: BLANK_DESIGN }) {
  const readTemporaryFile = jest.fn(async () => new Blob(['image']));
  const { requests } = await renderScreen(CardDesignerScreen, {
    role: 'child',
    params,
    routes: { 'POST /media': { id: 'photo-id', state: 'pending' }, 'POST /business-cards': CARD },
    services: { photoFiles: { readTemporaryFile } },
  });
  return { requests, readTemporaryFile };
}

async function submitName(name) {
  await userEvent.paste(screen.getByLabelText('Business name'), name);
  await userEvent.press(screen.getByRole('button', { name: 'Send to my grown-up' }));
}

beforeEach(() => captureRef.mockResolvedValue('/cache/card.png'));

test('the preview follows the typed name', async () => {
  await renderDesigner();

  await userEvent.paste(screen.getByLabelText('Business name'), 'Bubbles');

  expect(screen.getByRole('img', { name: /Business card: Bubbles/ })).toBeOnTheScreen();
});

test('the design is submitted after its image', async () => {
  const { requests } = await renderDesigner();

  await userEvent.press(screen.getByRole('radio', { name: 'Plum' }));
  await submitName('Bubbles');

  await waitFor(() =>
    expect(requests).toMatchObject([
      { route: 'POST /media' },
      { route: 'POST /business-cards', body: { name: 'Bubbles', color: 'plum' } },
    ]),
  );
});

test('a captured path is read as a file URI', async () => {
  const { readTemporaryFile } = await renderDesigner();

  await submitName('Bubbles');

  await waitFor(() => expect(readTemporaryFile).toHaveBeenCalledWith('file:///cache/card.png'));
});

test('a failed capture keeps the input', async () => {
  captureRef.mockRejectedValue(new Error('capture failed'));
  await renderDesigner();

  await submitName('Bubbles');

  await screen.findByText(/Something went wrong/);
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Bubbles');
});

test('an unchanged approved card cannot be resubmitted', async () => {
  await renderDesigner({ design: { ...BLANK_DESIGN, name: 'Bubbles' }, isApproved: true });

  expect(await screen.findByRole('button', { name: 'Send to my grown-up' })).toBeDisabled();
});
