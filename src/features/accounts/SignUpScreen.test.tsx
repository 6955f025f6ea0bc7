import { screen, userEvent } from '@testing-library/react-native';

import { createErrorResponse } from '@/testing/fakeServer';
import { renderScreen } from '@/testing/renderScreen';

import { SignUpScreen } from './SignUpScreen';

async function openCodeForm() {
  const { requests } = await renderScreen(SignUpScreen, {
    role: 'signedOut',
    routes: {
      'POST /auth/sign-up-code': undefined,
      'POST /auth/sign-up': createErrorResponse('invalid_email_code', 400),
    },
  });
  await userEvent.paste(screen.getByLabelText('Your first name'), 'Ada');
  await userEvent.paste(screen.getByLabelText('Email'), 'ada@example.com');
  await userEvent.paste(screen.getByLabelText('Password'), 'correct horse');
  await userEvent.press(screen.getByRole('button', { name: 'Create account' }));
  await screen.findByLabelText('Code');
  return requests;
}

test('the sixth digit submits the code once', async () => {
  const requests = await openCodeForm();

  await userEvent.type(screen.getByLabelText('Code'), '482193');

  await screen.findByText(/That code is wrong/);
  expect(requests.slice(1)).toMatchObject([{ body: { code: '482193' } }]);
});
