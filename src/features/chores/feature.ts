import type { FeatureDefinition } from '@/features/shared/featureDefinition';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    ChoreEditor: { choreId?: string; childId?: string } | undefined;
  }
}

export const choresFeature: FeatureDefinition = {};
