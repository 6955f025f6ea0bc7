import type { FeatureDefinition } from '@/features/shared/featureDefinition';

import { ChangePasswordScreen } from './ChangePasswordScreen';
import { ClaimCodeScreen } from './ClaimCodeScreen';
import { DevicesScreen } from './DevicesScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { JoinFamilyScreen } from './JoinFamilyScreen';
import { PairDeviceScreen } from './PairDeviceScreen';
import { ParentsScreen } from './ParentsScreen';
import { ParentUnlockScreen } from './ParentUnlockScreen';
import { PinScreen } from './PinScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { StartScreen } from './StartScreen';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    Start: undefined;
    SignUp: undefined;
    SignIn: undefined;
    ForgotPassword: undefined;
    JoinFamily: undefined;
    ChangePassword: undefined;
    Devices: undefined;
    Parents: undefined;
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
      ForgotPassword: ForgotPasswordScreen,
      JoinFamily: JoinFamilyScreen,
      ClaimCode: ClaimCodeScreen,
      Pin: PinScreen,
      ParentUnlock: ParentUnlockScreen,
    },
  },
  parent: {
    screens: {
      PairDevice: PairDeviceScreen,
      ChangePassword: ChangePasswordScreen,
      Devices: DevicesScreen,
      Parents: ParentsScreen,
    },
  },
};
