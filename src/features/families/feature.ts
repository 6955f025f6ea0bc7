import { FamilySetupScreen } from './FamilySetupScreen';

import type { FeatureDefinition } from '@/features/shared/featureDefinition';


declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    FamilySetup: undefined;
  }
}

export const familiesFeature: FeatureDefinition = {
  setup: { screens: { FamilySetup: FamilySetupScreen } },
};
