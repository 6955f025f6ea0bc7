import type { FeatureDefinition } from '@/features/shared/featureDefinition';

export const celebrationsFeature: FeatureDefinition = {};
