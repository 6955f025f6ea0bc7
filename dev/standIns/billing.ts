import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Billing, Plan, StorePurchase } from '@/services/billing';

const STORAGE_KEY = 'fakeStore.reference';
const CANCELLATION_SUFFIX = ':cancelled';
const SECONDS_PER_DAY = 86_400;
const PLANS: Plan[] = [
  { productId: 'pennyglow_yearly', period: 'year', price: '£39.99' },
  { productId: 'pennyglow_monthly', period: 'month', price: '£4.99' },
];

function createPurchase(reference: string): StorePurchase {
  return { reference, finishPurchase: async () => {} };
}

async function listPurchases(): Promise<StorePurchase[]> {
  const reference = await AsyncStorage.getItem(STORAGE_KEY);
  return reference ? [createPurchase(reference)] : [];
}

/**
 * A store in which every purchase succeeds and opening the management page cancels it.
 * server/dev/purchases.py verifies its references.
 */
export function createFakeBilling(): Billing {
  return {
    store: 'app_store',
    listPlans: async () => PLANS,
    getStatus: listPurchases,
    restorePurchases: listPurchases,
    async purchaseSubscription(productId, familyId) {
      const dayCount = productId === 'pennyglow_yearly' ? 365 : 30;
      const expirySeconds = Math.floor(Date.now() / 1000) + dayCount * SECONDS_PER_DAY;
      const reference = `fake:${productId}:${familyId}:${expirySeconds}`;
      await AsyncStorage.setItem(STORAGE_KEY, reference);
      return createPurchase(reference);
    },
    async openManagementPage() {
      const reference = await AsyncStorage.getItem(STORAGE_KEY);
      if (reference && !reference.endsWith(CANCELLATION_SUFFIX))
        await AsyncStorage.setItem(STORAGE_KEY, reference + CANCELLATION_SUFFIX);
    },
  };
}
