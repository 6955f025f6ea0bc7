import type { FeatureDefinition } from '@/features/shared/featureDefinition';

import { BreathingScreen } from './activities/BreathingScreen';
import { FriendScriptScreen } from './activities/FriendScriptScreen';
import { WorryPlanScreen } from './activities/WorryPlanScreen';
import { OutboxProvider } from './OutboxProvider';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    Breathing: undefined;
    WorryPlan: undefined;
    FriendScript: undefined;
  }
}

export const compassFeature: FeatureDefinition = {
  child: {
    Provider: OutboxProvider,
    screens: {
      Breathing: BreathingScreen,
      WorryPlan: WorryPlanScreen,
      FriendScript: FriendScriptScreen,
    },
  },
};
