import type { FeatureDefinition } from '@/features/shared/featureDefinition';
import type { IsoDate } from '@/i18n/dates';

import { BonusScreen } from './BonusScreen';
import { ChoreDetailScreen } from './ChoreDetailScreen';
import { ChoreEditorScreen } from './editor/ChoreEditorScreen';
import { MarkDoneScreen } from './MarkDoneScreen';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    ChoreEditor: { choreId?: string; childId?: string } | undefined;
    ChoreDetail: { choreId: string; date: IsoDate };
    MarkDone: { childId: string };
    Bonus: { childId: string };
  }
}

export const choresFeature: FeatureDefinition = {
  parent: {
    screens: { ChoreEditor: ChoreEditorScreen, MarkDone: MarkDoneScreen, Bonus: BonusScreen },
  },
  child: { screens: { ChoreDetail: ChoreDetailScreen } },
};
