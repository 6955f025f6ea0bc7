import type { FeatureDefinition } from '@/features/shared/featureDefinition';

import { PurchaseSync } from './PurchaseSync';
import { SubscriptionScreen } from './SubscriptionScreen';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    Subscription: undefined;
  }
}

export const subscriptionsFeature: FeatureDefinition = {
  parent: { screens: { Subscription: SubscriptionScreen }, Overlay: PurchaseSync },
};
