import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '@/testing/fakeServer';
import { ADA, renderScreen } from '@/testing/renderScreen';

import { SignInScreen } from './SignInScreen';

async function submitSignIn(email, response?) {
  const result = await renderScreen(SignInScreen, {
    role: 'signedOut',
    routes: { 'POST /auth/sign-in': response },
  });
  await userEvent.paste(screen.getByLabelText('Email'), email);
  await userEvent.paste(screen.getByLabelText('Password'), 'correct horse');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  return result;
}

test('an invalid email address gets an inline message', async () => {
  await submitSignIn('ada');

  expect(await screen.findByText(/Type an email address/)).toBeOnTheScreen();
});

test('a refusal keeps the input', async () => {
  await submitSignIn('ada@example.com', createErrorResponse('invalid_credentials', 400));

  await screen.findByText(/don’t match/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ada@example.com');
});

test('success opens the parent profile', async () => {
  const { profileStore } = await submitSignIn('ada@example.com', {
    accessToken: 'access',
    refreshToken: 'refresh',
    parent: ADA,
  });

  await waitFor(() => expect(profileStore.state.getState().activeProfileId).toBe(ADA.id));
});
