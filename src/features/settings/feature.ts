import type { FeatureDefinition } from '@/features/shared/featureDefinition';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    ForgotPassword: undefined;
    EditChild: { childId: string };
    ChildSettings: undefined;
  }
}

export const settingsFeature: FeatureDefinition = {};
