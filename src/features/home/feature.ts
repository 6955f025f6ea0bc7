import type { FeatureDefinition } from '@/features/shared/featureDefinition';

import { ChildDetailScreen } from './ChildDetailScreen';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    ChildDetail: { childId: string };
  }
}

export const homeFeature: FeatureDefinition = {
  parent: { screens: { ChildDetail: ChildDetailScreen } },
};
