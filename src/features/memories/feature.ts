import type { Schemas } from '@/api/types';
import type { FeatureDefinition } from '@/features/shared/featureDefinition';

import { MemoryCacheGuard } from './MemoryCacheGuard';
import { NewMemoryScreen } from './NewMemoryScreen';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    NewMemory: { kind: Schemas['MemoryKind'] } | undefined;
  }
}

export const memoriesFeature: FeatureDefinition = {
  child: { screens: { NewMemory: NewMemoryScreen }, Overlay: MemoryCacheGuard },
};
