import { CelebrationOverlay } from './CelebrationOverlay';

import type { FeatureDefinition } from '@/features/shared/featureDefinition';

export const celebrationsFeature: FeatureDefinition = { child: { Overlay: CelebrationOverlay } };
