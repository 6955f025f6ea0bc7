import { PurchaseSync } from './PurchaseSync';
import { SubscriptionScreen } from './SubscriptionScreen';

import type { FeatureDefinition } from '@/features/shared/featureDefinition';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    Subscription: undefined;
  }
}

export const subscriptionsFeature: FeatureDefinition = {
  parent: { screens: { Subscription: SubscriptionScreen }, Overlay: PurchaseSync },
};
