import * as iap from 'expo-iap';
import { Platform } from 'react-native';

import { storeBilling } from './billing';

jest.mock('expo-iap', () => ({
  ErrorCode: {
    UserCancelled: 'user-cancelled',
    DeferredPayment: 'deferred-payment',
    Pending: 'pending',
  },
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  getAvailablePurchases: jest.fn(),
  purchaseUpdatedListener: jest.fn(() => ({ remove: jest.fn() })),
  purchaseErrorListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const SKU = 'pennyglow_monthly';
const PURCHASE = { id: '2001', purchaseToken: 'token', productId: SKU, purchaseState: 'purchased' };

function createOffer(offerTokenAndroid, displayPrice, phaseCount) {
  return {
    offerTokenAndroid,
    displayPrice,
    pricingPhasesAndroid: { pricingPhaseList: Array(phaseCount) },
  };
}

function purchaseWithEvent(addListener, event) {
  iap.requestPurchase.mockImplementation(async () => addListener.mock.lastCall[0](event));
  return storeBilling.purchaseSubscription(SKU, 'family-id');
}

beforeEach(() => {
  const subscriptionOffers = [createOffer('intro', 'Free', 2), createOffer('base', '£4.99', 1)];
  iap.fetchProducts.mockResolvedValue([
    { id: SKU, type: 'subs', displayPrice: 'Free', subscriptionOffers },
  ]);
});

test('plans are the products on sale, at their regular price', async () => {
  expect(await storeBilling.listPlans()).toEqual([
    { productId: SKU, period: 'month', price: '£4.99' },
  ]);
});

test('a purchase names the family and the base plan', async () => {
  await purchaseWithEvent(iap.purchaseUpdatedListener, PURCHASE);

  expect(iap.requestPurchase.mock.lastCall[0].request).toMatchObject({
    apple: { appAccountToken: 'family-id' },
    google: { obfuscatedAccountId: 'family-id', subscriptionOffers: [{ offerToken: 'base' }] },
  });
});

test('the reference is the transaction id on iOS and the token on Android', async () => {
  const { reference } = await purchaseWithEvent(iap.purchaseUpdatedListener, PURCHASE);

  expect(reference).toBe(Platform.OS === 'ios' ? '2001' : 'token');
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
])('the error %s is the outcome %s', async (code, outcome) => {
  expect(await purchaseWithEvent(iap.purchaseErrorListener, { code })).toBe(outcome);
});

test('any other error rejects', async () => {
  const error = { code: 'network-error' };

  await expect(purchaseWithEvent(iap.purchaseErrorListener, error)).rejects.toBe(error);
});

test('the status leaves out unpaid purchases', async () => {
  iap.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, purchaseState: 'pending' }]);

  expect(await storeBilling.getStatus()).toEqual([]);
});
