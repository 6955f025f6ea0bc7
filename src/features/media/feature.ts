import type { FeatureDefinition } from '@/features/shared/featureDefinition';

export const mediaFeature: FeatureDefinition = {};
