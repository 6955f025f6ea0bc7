import type { FeatureDefinition } from '@/features/shared/featureDefinition';

import { ChildSettingsScreen } from './ChildSettingsScreen';
import { EditChildScreen } from './EditChildScreen';
import { ProfileSync } from './ProfileSync';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    EditChild: { childId: string };
    ChildSettings: undefined;
  }
}

export const settingsFeature: FeatureDefinition = {
  parent: { screens: { EditChild: EditChildScreen }, Overlay: ProfileSync },
  child: { screens: { ChildSettings: ChildSettingsScreen }, Overlay: ProfileSync },
};
