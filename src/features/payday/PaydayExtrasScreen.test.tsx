import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { MAYA, renderScreen } from '@/testing/renderScreen';

import { PaydayExtrasScreen } from './PaydayExtrasScreen';

const PATH = `/children/${MAYA.id}/payday-extras`;

async function toggleAllowanceAndSave(allowance) {
  const result = await renderScreen(PaydayExtrasScreen, {
    params: { childId: MAYA.id },
    routes: {
      [`GET ${PATH}`]: { allowance, interestBasisPoints: 150, savings: 0 },
      [`PUT ${PATH}`]: undefined,
    },
  });
  fireEvent(await screen.findByLabelText('Weekly allowance'), 'valueChange', allowance === 0);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  return result;
}

test('switching the allowance off sends zero and keeps the interest', async () => {
  const { requests } = await toggleAllowanceAndSave(500);

  await waitFor(() =>
    expect(requests.at(-1).body).toEqual({ allowance: 0, interestBasisPoints: 150 }),
  );
});

test('switching the allowance on requires an amount', async () => {
  await toggleAllowanceAndSave(0);

  expect(await screen.findByText(/Type an amount/)).toBeOnTheScreen();
});
