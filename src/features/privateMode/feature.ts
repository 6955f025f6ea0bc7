import type { FeatureDefinition } from '@/features/shared/featureDefinition';

import { FamilyKeyScreen } from './FamilyKeyScreen';
import { FamilyKeysProvider } from './FamilyKeysProvider';
import { MissingKeyPrompt } from './MissingKeyPrompt';
import { NewFamilyKeyScreen } from './NewFamilyKeyScreen';
import { ParentPrivateModeOverlay } from './ParentPrivateModeOverlay';
import { PrivateModeScreen } from './PrivateModeScreen';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    PrivateMode: { isSharingKey: boolean } | undefined;
    NewFamilyKey: undefined;
    FamilyKey: undefined;
  }
}

export const privateModeFeature: FeatureDefinition = {
  parent: {
    Provider: FamilyKeysProvider,
    Overlay: ParentPrivateModeOverlay,
    screens: {
      PrivateMode: PrivateModeScreen,
      NewFamilyKey: NewFamilyKeyScreen,
      FamilyKey: FamilyKeyScreen,
    },
  },
  child: {
    Provider: FamilyKeysProvider,
    Overlay: MissingKeyPrompt,
    screens: { FamilyKey: FamilyKeyScreen },
  },
};
