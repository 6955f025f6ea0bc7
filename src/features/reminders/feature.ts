import type { FeatureDefinition } from '@/features/shared/featureDefinition';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    Reminders: undefined;
  }
}

export const remindersFeature: FeatureDefinition = {};
