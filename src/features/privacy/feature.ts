import type { FeatureDefinition } from '@/features/shared/featureDefinition';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    PrivacyNotice: { audience: 'parent' | 'child' };
  }
}

export const privacyFeature: FeatureDefinition = {};
