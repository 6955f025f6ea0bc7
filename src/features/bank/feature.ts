import type { FeatureDefinition } from '@/features/shared/featureDefinition';

import { AdjustmentScreen } from './AdjustmentScreen';
import { ChildBankScreen } from './ChildBankScreen';
import { GiftScreen } from './GiftScreen';
import { GoalEditorScreen } from './GoalEditorScreen';
import { GoalOrderScreen } from './GoalOrderScreen';
import { GoalPurchaseScreen } from './GoalPurchaseScreen';
import type { Goal } from './queries';
import { SpendScreen } from './SpendScreen';
import { TransferScreen } from './TransferScreen';

declare module '@/features/shared/featureDefinition' {
  interface RouteParams {
    ChildBank: { childId: string };
    Transfer: { childId: string };
    Spend: { childId: string };
    Gift: { childId: string };
    Adjustment: { childId: string };
    GoalEditor: { childId: string; kind?: Goal['kind']; goal?: Goal };
    GoalOrder: { childId: string };
    GoalPurchase: { childId: string; goal: Goal };
  }
}

const sharedScreens = {
  Transfer: TransferScreen,
  Spend: SpendScreen,
  GoalEditor: GoalEditorScreen,
  GoalOrder: GoalOrderScreen,
  GoalPurchase: GoalPurchaseScreen,
};

export const bankFeature: FeatureDefinition = {
  child: { screens: sharedScreens },
  parent: {
    screens: {
      ...sharedScreens,
      ChildBank: ChildBankScreen,
      Gift: GiftScreen,
      Adjustment: AdjustmentScreen,
    },
  },
};
