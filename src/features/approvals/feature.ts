import type { FeatureDefinition } from '@/features/shared/featureDefinition';

import { RecentDecisionsScreen } from './RecentDecisionsScreen';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    RecentDecisions: undefined;
  }
}

export const approvalsFeature: FeatureDefinition = {
  parent: { screens: { RecentDecisions: RecentDecisionsScreen } },
};
