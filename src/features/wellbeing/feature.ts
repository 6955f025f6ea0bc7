import type { FeatureDefinition } from '@/features/shared/featureDefinition';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    Help: { country: string };
  }
}

export const wellbeingFeature: FeatureDefinition = {};
