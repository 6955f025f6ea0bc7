import type { FeatureDefinition } from '@/features/shared/featureDefinition';

import { ExportNotice } from './ExportNotice';
import { PrivacyNoticeScreen } from './PrivacyNoticeScreen';
import { PrivacyScreen } from './PrivacyScreen';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    PrivacyNotice: { audience: 'parent' | 'child' };
    Privacy: undefined;
  }
}

export const privacyFeature: FeatureDefinition = {
  signedOut: { screens: { PrivacyNotice: PrivacyNoticeScreen } },
  parent: { screens: { PrivacyNotice: PrivacyNoticeScreen, Privacy: PrivacyScreen } },
  child: { screens: { PrivacyNotice: PrivacyNoticeScreen }, Overlay: ExportNotice },
};
