import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { sealEnvelope } from '@/auth/envelope';
import { FamilyKeysContext } from '@/auth/familyCipher';
import { FAMILY_KEY } from '@/testing/privateMode';
import { ADA, MAYA, renderScreen } from '@/testing/renderScreen';
import { SocketProvider, startSocketServer } from '@/testing/socketServer';

import { AlertScreen } from './AlertScreen';
import { ParentAlertOverlay } from './ParentAlertOverlay';
import { WellbeingScreen } from './WellbeingScreen';

const ALERT = {
  id: 'alert-id',
  childId: MAYA.id,
  kind: 'urgent_message',
  createdAt: '2027-01-11T16:05:00Z',
  messageId: 'message-id',
  excerpt: 'they will hurt me',
  sealedExcerpt: null,
  category: 'bullying',
  handledAt: null,
  handledById: null,
};

function createPushNotifications(initialPermission = 'granted') {
  let permission = initialPermission;
  return {
    getPermission: async () => permission,
    requestPermission: async () => (permission = 'granted'),
    getToken: async () => 'ios:token',
    addTapListener: () => () => {},
  };
}

/** Resolves once both of the screen's queries have rendered: the alerts, then the permission. */
async function openWellbeing({ alert, snapshots = [], keys = [], routes } = {}) {
  const openAlerts = alert ? [{ ...ALERT, ...alert }] : [];
  await renderScreen(WellbeingScreen, {
    services: { pushNotifications: createPushNotifications('undetermined') },
    routes: {
      'GET /wellbeing': { openAlerts, openAlertCount: openAlerts.length, snapshots },
      ...routes,
    },
    Provider: ({ children }) => <FamilyKeysContext value={keys}>{children}</FamilyKeysContext>,
  });
  await screen.findByText('Notifications are off');
}

test('parents are told that detection can miss things', async () => {
  await openWellbeing();

  await screen.findByText('No open alerts');
  expect(screen.getByText(/It can miss things/)).toBeOnTheScreen();
});

test.each([
  ['its excerpt', {}, '“they will hurt me”'],
  ['a named danger', { excerpt: null, category: 'self_harm' }, /about hurting themselves/],
  ['neutral text', { excerpt: null, category: null }, /Maya could use some support/],
])('an alert shows %s', async (_content, alert, expectedText) => {
  await openWellbeing({ alert });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['with', [FAMILY_KEY], '“they will hurt me”'],
  ['without', [], 'Add the family key'],
])('a sealed excerpt on a device %s the key', async (_state, keys, expectedText) => {
  const sealedExcerpt = sealEnvelope(FAMILY_KEY, ALERT.messageId, ALERT.excerpt);
  await openWellbeing({ alert: { excerpt: null, sealedExcerpt }, keys });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a failure to mark an alert handled is shown', async () => {
  await openWellbeing({ alert: {} });

  await userEvent.press(await screen.findByText('Mark handled'));

  expect(await screen.findByText(/We can’t reach Pennyglow/)).toBeOnTheScreen();
});

test('the mood trend is read out in words', async () => {
  const snapshot = {
    id: 'snapshot-id',
    childId: MAYA.id,
    weekOf: '2027-01-04',
    summary: 'The chats sounded calm.',
    conversationStarter: 'What made you laugh?',
    mood: 'good',
  };
  await openWellbeing({ snapshots: [{ snapshot, moodTrend: ['low', null, 'good'] }] });

  expect(await screen.findByLabelText(/Hard week, No mood, Good week/)).toBeOnTheScreen();
});

test('granting permission registers the push token', async () => {
  const registerToken = jest.fn();
  await openWellbeing({ routes: { 'PUT /push-token': registerToken } });

  await userEvent.press(await screen.findByText('Turn on notifications'));

  await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
  expect(registerToken).toHaveBeenCalledWith({ token: 'ios:token' });
});

test('a handled alert names the parent who handled it', async () => {
  await renderScreen(AlertScreen, {
    params: { alertId: ALERT.id },
    routes: {
      'GET /alerts/alert-id': { ...ALERT, handledAt: ALERT.createdAt, handledById: ADA.id },
    },
  });

  expect(await screen.findByText(/Marked handled by Ada/)).toBeOnTheScreen();
});

test.each([
  ['self_harm', ['If anyone is in danger now', 'What to do']],
  ['bullying', ['What to do', 'If anyone is in danger now']],
])('a %s alert has the sections %j', async (category, expectedHeadings) => {
  await renderScreen(AlertScreen, {
    params: { alertId: ALERT.id },
    routes: { 'GET /alerts/alert-id': { ...ALERT, category } },
  });

  await screen.findByText('What to do');
  const headings = screen.getAllByText(/^(What to do|If anyone is in danger now)$/);
  expect(headings.map(({ props }) => props.children)).toEqual(expectedHeadings);
});

test('alert.created shows a banner', async () => {
  const server = await startSocketServer();
  await renderScreen(ParentAlertOverlay, {
    services: { apiUrl: server.apiUrl, pushNotifications: createPushNotifications() },
    routes: { 'PUT /push-token': undefined },
    Provider: SocketProvider,
  });
  await waitFor(() => expect(server.hasConnection()).toBe(true), { timeout: 10_000 });

  server.sendEvent({ type: 'alert.created', data: { alertId: ALERT.id, childId: MAYA.id } });

  expect(await screen.findByText('Maya may need you')).toBeOnTheScreen();
  screen.unmount();
  await server.stopServer();
});
