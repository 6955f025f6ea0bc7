import { RecentDecisionsScreen } from './RecentDecisionsScreen';

import type { FeatureDefinition } from '@/features/shared/featureDefinition';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    RecentDecisions: undefined;
  }
}

export const approvalsFeature: FeatureDefinition = {
  parent: { screens: { RecentDecisions: RecentDecisionsScreen } },
};
