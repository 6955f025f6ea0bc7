import type { FeatureDefinition } from '@/features/shared/featureDefinition';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    Subscription: undefined;
  }
}

export const subscriptionsFeature: FeatureDefinition = {};
