import type { FeatureDefinition } from '@/features/shared/featureDefinition';
import { OfflineQueueProvider } from '@/offline/OfflineQueueProvider';

export const mediaFeature: FeatureDefinition = { child: { Provider: OfflineQueueProvider } };
