import type { FeatureDefinition } from '@/features/shared/featureDefinition';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    ChildDetail: { childId: string };
  }
}

export const homeFeature: FeatureDefinition = {};
