import type { FeatureDefinition } from '@/features/shared/featureDefinition';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    PrivateMode: undefined;
    FamilyKey: undefined;
  }
}

export const privateModeFeature: FeatureDefinition = {};
