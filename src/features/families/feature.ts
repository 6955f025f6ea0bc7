import type { FeatureDefinition } from '@/features/shared/featureDefinition';

import { AddChildScreen } from './AddChildScreen';
import { FamilySettingsScreen } from './FamilySettingsScreen';
import { FamilySetupScreen } from './FamilySetupScreen';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    FamilySetup: undefined;
    FamilySettings: { section: 'family' | 'payday' };
    AddChild: undefined;
  }
}

export const familiesFeature: FeatureDefinition = {
  setup: { screens: { FamilySetup: FamilySetupScreen } },
  parent: { screens: { FamilySettings: FamilySettingsScreen, AddChild: AddChildScreen } },
};
