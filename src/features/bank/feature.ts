import type { FeatureDefinition } from '@/features/shared/featureDefinition';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    ChildBank: { childId: string };
  }
}

export const bankFeature: FeatureDefinition = {};
