import type { FeatureDefinition, RoleDefinition } from '@/features/shared/featureDefinition';

import { RemindersScreen } from './RemindersScreen';
import { ReminderSynchronizer } from './ReminderSynchronizer';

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
