import type { FeatureDefinition } from '@/features/shared/featureDefinition';

import { PaydayExtrasScreen } from './PaydayExtrasScreen';
import { PaydayHistoryScreen } from './PaydayHistoryScreen';
import { RunPaydayScreen } from './RunPaydayScreen';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    RunPayday: undefined;
    PaydayHistory: undefined;
    PaydayExtras: { childId: string };
  }
}

export const paydayFeature: FeatureDefinition = {
  parent: {
    screens: {
      RunPayday: RunPaydayScreen,
      PaydayHistory: PaydayHistoryScreen,
      PaydayExtras: PaydayExtrasScreen,
    },
  },
};
