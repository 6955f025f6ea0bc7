import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '@/testing/fakeServer';
import { renderScreen } from '@/testing/renderScreen';

import { PurchaseSync } from './PurchaseSync';
import { SubscriptionScreen } from './SubscriptionScreen';

const SUBMISSION_ROUTE = 'POST /subscription/purchases';
const TRIAL = {
  status: 'trial',
  trialDaysLeft: 3,
  purchase: null,
  deletionScheduledAt: null,
  configuredStores: ['app_store'],
};

const createPurchase = () => ({ reference: '2001', finishPurchase: jest.fn(async () => {}) });

function renderSubscription({ subscription = {}, billing = {}, submission = undefined }) {
  const listPlans = async () => [{ productId: 'monthly', period: 'month', price: '£4.99' }];
  return renderScreen(SubscriptionScreen, {
    routes: { 'GET /subscription': { ...TRIAL, ...subscription }, [SUBMISSION_ROUTE]: submission },
    services: { billing: { store: 'app_store', listPlans, ...billing } },
  });
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('a purchase is finished once the server accepts it', async () => {
  const purchase = createPurchase();
  await renderSubscription({ billing: { purchaseSubscription: async () => purchase } });

  await pressButton('Subscribe');

  await waitFor(() => expect(purchase.finishPurchase).toHaveBeenCalled());
});

test('a refused purchase is explained and stays unfinished', async () => {
  const purchase = createPurchase();
  await renderSubscription({
    billing: { purchaseSubscription: async () => purchase },
    submission: createErrorResponse('purchase_in_use'),
  });

  await pressButton('Subscribe');

  await screen.findByText(/belongs to another Pennyglow family/);
  expect(purchase.finishPurchase).not.toHaveBeenCalled();
});

test('a pending payment is explained', async () => {
  await renderSubscription({ billing: { purchaseSubscription: async () => 'pending' } });

  await pressButton('Subscribe');

  expect(await screen.findByText(/waiting for the store/)).toBeOnTheScreen();
});

test('restoring without a purchase says so', async () => {
  await renderSubscription({ billing: { restorePurchases: async () => [] } });

  await pressButton('Restore purchase');

  expect(await screen.findByText(/has no Pennyglow subscription/)).toBeOnTheScreen();
});

test('nothing is sold through a store that the server cannot verify', async () => {
  await renderSubscription({ subscription: { configuredStores: ['google_play'] } });

  await screen.findByText(/aren’t on sale/);
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('a lapsed family sees its deletion date', async () => {
  await renderSubscription({
    subscription: { status: 'lapsed', deletionScheduledAt: '2027-04-11T12:00:00Z' },
  });

  await screen.findByText('£4.99');
  expect(screen.getByText(/Subscribe by 11 April 2027/)).toBeOnTheScreen();
});

test('a subscription from the other store is managed there', async () => {
  const purchase = {
    store: 'google_play',
    productId: 'monthly',
    willRenew: true,
    expiresAt: '2027-02-11T12:00:00Z',
  };
  await renderSubscription({ subscription: { status: 'active', purchase } });

  expect(await screen.findByText(/bought through Google Play/)).toBeOnTheScreen();
});

test('opening the app submits an interrupted purchase', async () => {
  const { requests } = await renderScreen(PurchaseSync, {
    routes: { [SUBMISSION_ROUTE]: undefined },
    services: { billing: { store: 'app_store', getStatus: async () => [createPurchase()] } },
  });

  await waitFor(() => expect(requests[0]?.body).toEqual({ store: 'app_store', reference: '2001' }));
});
