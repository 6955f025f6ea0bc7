import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type ProductSubscription,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';

export interface Plan {
  productId: string;
  period: 'year' | 'month';
  /** Formatted by the store, in the buyer's currency. */
  price: string;
}

export interface StorePurchase {
  /** What the server gives the store to verify the purchase. */
  reference: string;
  /** Call it once the server has accepted the purchase. Google refunds an unfinished one. */
  finishPurchase(): Promise<void>;
}

/** "pending" awaits a slow payment or someone's approval; `getStatus` lists it once it is paid. */
export type PurchaseOutcome = StorePurchase | 'cancelled' | 'pending';

export interface Billing {
  store: 'app_store' | 'google_play';
  listPlans(): Promise<Plan[]>;
  /** The paid subscriptions of this device's store account. It never prompts. */
  getStatus(): Promise<StorePurchase[]>;
  purchaseSubscription(productId: string, familyId: string): Promise<PurchaseOutcome>;
  /** Like `getStatus`, after a sync for which the store may ask the user to sign in. */
  restorePurchases(): Promise<StorePurchase[]>;
  /** Opens the store's own page, where a subscription is changed or cancelled. */
  openManagementPage(productId: string): Promise<void>;
}

const PRODUCTS = [
  { productId: 'pennyglow_yearly', period: 'year' },
  { productId: 'pennyglow_monthly', period: 'month' },
] as const;

async function fetchSubscriptions(skus: string[]): Promise<ProductSubscription[]> {
  await initConnection();
  const products = (await fetchProducts({ skus, type: 'subs' })) ?? [];
  return products.filter((product) => product.type === 'subs');
}

/** Google Play sells through offers. The base plan's has one pricing phase: the regular price. */
function findBasePlanOffer(product: ProductSubscription | undefined) {
  return product?.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

function convertPurchase(purchase: Purchase): StorePurchase {
  return {
    reference: Platform.OS === 'ios' ? purchase.id : (purchase.purchaseToken ?? ''),
    finishPurchase: () => finishTransaction({ purchase, isConsumable: false }),
  };
}

async function listPaidPurchases(): Promise<StorePurchase[]> {
  await initConnection();
  const purchases = await getAvailablePurchases({ onlyIncludeActiveItemsIOS: true });
  return purchases
    .filter(({ purchaseState }) => purchaseState === 'purchased')
    .map(convertPurchase);
}

async function purchaseSubscription(sku: string, familyId: string): Promise<PurchaseOutcome> {
  const [product] = await fetchSubscriptions([sku]);
  const offerToken = findBasePlanOffer(product)?.offerTokenAndroid;
  const request = {
    apple: { sku, appAccountToken: familyId },
    google: {
      skus: [sku],
      obfuscatedAccountId: familyId,
      subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
    },
  };
  const listeners: { remove(): void }[] = [];
  try {
    // expo-iap reports the outcome through its listeners, not through the request's result.
    const purchase = await new Promise<Purchase>((resolve, reject) => {
      listeners.push(
        purchaseUpdatedListener((update) => update.productId === sku && resolve(update)),
        purchaseErrorListener(reject),
      );
      requestPurchase({ type: 'subs', request }).catch(reject);
    });
    return purchase.purchaseState === 'purchased' ? convertPurchase(purchase) : 'pending';
  } catch (error) {
    const { code } = error as { code?: ErrorCode };
    if (code === ErrorCode.UserCancelled) return 'cancelled';
    if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) return 'pending';
    throw error;
  } finally {
    listeners.forEach((listener) => listener.remove());
  }
}

export const storeBilling: Billing = {
  store: Platform.OS === 'ios' ? 'app_store' : 'google_play',
  async listPlans() {
    const products = await fetchSubscriptions(PRODUCTS.map(({ productId }) => productId));
    return PRODUCTS.flatMap((plan) => {
      const product = products.find(({ id }) => id === plan.productId);
      const price = findBasePlanOffer(product)?.displayPrice ?? product?.displayPrice;
      return price ? [{ ...plan, price }] : [];
    });
  },
  getStatus: listPaidPurchases,
  purchaseSubscription,
  async restorePurchases() {
    await initConnection();
    await restorePurchases();
    return listPaidPurchases();
  },
  async openManagementPage(productId) {
    await initConnection();
    await deepLinkToSubscriptions({
      skuAndroid: productId,
      packageNameAndroid: Constants.expoConfig?.android?.package,
    });
  },
};
