import type { FeatureDefinition } from '@/features/shared/featureDefinition';

import { BreathingScreen } from './activities/BreathingScreen';
import { FriendScriptScreen } from './activities/FriendScriptScreen';
import { WorryPlanScreen } from './activities/WorryPlanScreen';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    Breathing: undefined;
    WorryPlan: undefined;
    FriendScript: undefined;
  }
}

export const compassFeature: FeatureDefinition = {
  child: {
    screens: {
      Breathing: BreathingScreen,
      WorryPlan: WorryPlanScreen,
      FriendScript: FriendScriptScreen,
    },
  },
};
