import { ReminderSynchronizer } from './ReminderSynchronizer';
import { RemindersScreen } from './RemindersScreen';

import type { FeatureDefinition, RoleDefinition } from '@/features/shared/featureDefinition';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    Reminders: undefined;
  }
}

const definition: RoleDefinition = {
  screens: { Reminders: RemindersScreen },
  Overlay: ReminderSynchronizer,
};

export const remindersFeature: FeatureDefinition = { parent: definition, child: definition };
