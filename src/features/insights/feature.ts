import type { FeatureDefinition } from '@/features/shared/featureDefinition';

import { InsightsScreen } from './InsightsScreen';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    Insights: { childId: string };
  }
}

export const insightsFeature: FeatureDefinition = {
  parent: { screens: { Insights: InsightsScreen } },
};
