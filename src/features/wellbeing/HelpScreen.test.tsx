import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ADA, renderScreen } from '@/testing/renderScreen';

import { HelpScreen } from './HelpScreen';

async function tellParent(routes) {
  const result = await renderScreen(HelpScreen, {
    role: 'child',
    params: { country: 'GB' },
    routes,
  });
  await userEvent.press(screen.getByText('Tell my grown-up I want to talk'));
  await userEvent.press(screen.getByText('Tell Ada'));
  return result;
}

test.each([
  ['US', 'Call 911', /^988/],
  ['GB', 'Call 999', /^0800 1111/],
  ['AU', 'Call 000', /^1800 55 1800/],
  ['CA', 'Call 911', /^1-800-668-6868/],
  ['IE', 'Call 112', /^1800 66 66 66/],
  ['NZ', 'Call 111', /^1737/],
  ['FR', /your local emergency number/, 'Talk to a grown-up you trust'],
])('%s has its numbers without a profile or a server', async (country, emergency, helpline) => {
  await renderScreen(HelpScreen, { role: 'signedOut', params: { country } });

  expect(await screen.findByText(emergency)).toBeOnTheScreen();
  expect(screen.getByText(helpline)).toBeOnTheScreen();
});

test('a helpline opens the phone app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderScreen(HelpScreen, { role: 'signedOut', params: { country: 'GB' } });

  await userEvent.press(screen.getByText('Call Childline'));

  expect(openUrl).toHaveBeenCalledWith('tel:08001111');
});

test('the chosen parent is told', async () => {
  const { requests } = await tellParent({ 'POST /talk-requests': undefined });

  await screen.findByText(/We’ve told Ada/);
  expect(requests[0].body.recipientId).toBe(ADA.id);
});

test('a request after a failed one is not a replay of it', async () => {
  const { requests } = await tellParent({});
  await screen.findByText('I’d like to talk. Can you listen?');

  await userEvent.press(screen.getByText('Tell Ada'));

  await waitFor(() => expect(new Set(requests.map(({ body }) => body.id)).size).toBe(2));
});

test('a request that fails gives the child a card to show', async () => {
  await tellParent({});

  expect(await screen.findByText('I’d like to talk. Can you listen?')).toBeOnTheScreen();
});
