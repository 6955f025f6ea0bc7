import type { FeatureDefinition } from '@/features/shared/featureDefinition';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    Streak: { childId: string };
  }
}

export const streaksFeature: FeatureDefinition = {};
