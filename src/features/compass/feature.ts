import type { FeatureDefinition } from '@/features/shared/featureDefinition';

export const compassFeature: FeatureDefinition = {};
