import type { FeatureDefinition } from '@/features/shared/featureDefinition';

import { AlertHistoryScreen } from './AlertHistoryScreen';
import { AlertScreen } from './AlertScreen';
import { HelpScreen } from './HelpScreen';
import { ChildTapRouter, SignedOutTapRouter } from './notificationTaps';
import { ParentAlertOverlay } from './ParentAlertOverlay';
import { SnapshotsScreen } from './SnapshotsScreen';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    /** `profileId` names the locked child's profile when the PIN screen opens it. */
    Help: { country: string; profileId?: string };
    Alert: { alertId: string };
    AlertHistory: undefined;
    Snapshots: { childId: string };
  }
}

export const wellbeingFeature: FeatureDefinition = {
  signedOut: { screens: { Help: HelpScreen }, Overlay: SignedOutTapRouter },
  child: { screens: { Help: HelpScreen }, Overlay: ChildTapRouter },
  parent: {
    screens: { Alert: AlertScreen, AlertHistory: AlertHistoryScreen, Snapshots: SnapshotsScreen },
    Overlay: ParentAlertOverlay,
  },
};
