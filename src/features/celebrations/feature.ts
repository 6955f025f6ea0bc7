import type { FeatureDefinition } from '@/features/shared/featureDefinition';

import { CelebrationOverlay } from './CelebrationOverlay';

export const celebrationsFeature: FeatureDefinition = { child: { Overlay: CelebrationOverlay } };
