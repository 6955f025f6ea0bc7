import type { FeatureDefinition } from '@/features/shared/featureDefinition';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    RunPayday: undefined;
  }
}

export const paydayFeature: FeatureDefinition = {};
