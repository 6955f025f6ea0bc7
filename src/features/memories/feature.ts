import type { FeatureDefinition } from '@/features/shared/featureDefinition';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    NewMemory: undefined;
  }
}

export const memoriesFeature: FeatureDefinition = {};
