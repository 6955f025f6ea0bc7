import type { FeatureDefinition } from '@/features/shared/featureDefinition';

import { StreakScreen } from './StreakScreen';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    Streak: { childId: string };
  }
}

const screens = { Streak: StreakScreen };

export const streaksFeature: FeatureDefinition = { parent: { screens }, child: { screens } };
