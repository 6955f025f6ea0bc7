import { StreakScreen } from './StreakScreen';

import type { FeatureDefinition } from '@/features/shared/featureDefinition';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    Streak: { childId: string };
  }
}

const screens = { Streak: StreakScreen };

export const streaksFeature: FeatureDefinition = { parent: { screens }, child: { screens } };
