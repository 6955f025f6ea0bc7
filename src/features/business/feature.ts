import type { FeatureDefinition } from '@/features/shared/featureDefinition';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    ChildBusiness: { childId: string };
  }
}

export const businessFeature: FeatureDefinition = {};
