import { MemoryCacheGuard } from './MemoryCacheGuard';
import { NewMemoryScreen } from './NewMemoryScreen';

import type { FeatureDefinition } from '@/features/shared/featureDefinition';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    NewMemory: undefined;
  }
}

export const memoriesFeature: FeatureDefinition = {
  child: { screens: { NewMemory: NewMemoryScreen }, Overlay: MemoryCacheGuard },
};
