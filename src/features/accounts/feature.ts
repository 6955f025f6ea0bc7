
import { ClaimCodeScreen } from './ClaimCodeScreen';
import { PairDeviceScreen } from './PairDeviceScreen';
import { ParentUnlockScreen } from './ParentUnlockScreen';
import { PinScreen } from './PinScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { StartScreen } from './StartScreen';

import type { FeatureDefinition } from '@/features/shared/featureDefinition';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    Start: undefined;
    SignUp: undefined;
    SignIn: undefined;
    ClaimCode: undefined;
    Pin: { profileId: string };
    ParentUnlock: { profileId: string };
    PairDevice: { childId: string };
  }
}

export const accountsFeature: FeatureDefinition = {
  signedOut: {
    screens: {
      Start: StartScreen,
      SignUp: SignUpScreen,
      SignIn: SignInScreen,
      ClaimCode: ClaimCodeScreen,
      Pin: PinScreen,
      ParentUnlock: ParentUnlockScreen,
    },
  },
  parent: { screens: { PairDevice: PairDeviceScreen } },
};
