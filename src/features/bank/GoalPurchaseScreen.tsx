import { useForm } from 'react-hook-form';

import { useProfile } from '@/auth/profileHooks';
import { useFamily } from '@/auth/session';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { formatAmount, formatAmountInput } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { EmptyState } from '@/ui/EmptyState';
import { IconCircle } from '@/ui/Icon';

import { GOAL_APPEARANCES } from './appearance';
import { TransactionAmountField } from './MoneyFormFields';
import { MoneyFormScreen } from './MoneyFormScreen';
import { usePurchaseGoal } from './queries';

export function GoalPurchaseScreen({ route }: ScreenProps<'GoalPurchase'>) {
  const { childId, goal } = route.params;
  const family = useFamily();
  const { role } = useProfile();
  const purchaseGoal = usePurchaseGoal(goal.id);
  const form = useForm({ defaultValues: { amount: formatAmountInput(goal.target, family) } });
  const { icon, tint } = GOAL_APPEARANCES[goal.icon];

  return (
    <MoneyFormScreen
      childId={childId}
      title={translateMessage(`goals.purchase.${role}`)}
      submitLabel={translateMessage('goals.purchase.submit')}
      form={form}
      onSubmit={purchaseGoal.mutateAsync}
    >
      {(bank) => (
        <>
          <EmptyState
            tint={tint}
            illustration={<IconCircle icon={icon} tint="surface" size={80} />}
            title={goal.name}
            message={translateMessage('goals.purchase.message')}
          />
          <TransactionAmountField
            label={translateMessage('goals.purchase.amount')}
            hint={translateMessage('bank.source.savings', {
              amount: formatAmount(bank.savings, family),
            })}
          />
        </>
      )}
    </MoneyFormScreen>
  );
}
