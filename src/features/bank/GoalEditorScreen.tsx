import { Controller, useForm } from 'react-hook-form';

import { fieldLimits } from '@/api/fieldLimits';
import { useProfile } from '@/auth/profileHooks';
import { useFamily } from '@/auth/session';
import { DeleteButton } from '@/features/shared/DeleteButton';
import { DiscardGuard } from '@/features/shared/DiscardGuard';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { AmountField, FormField } from '@/features/shared/FormField';
import { createTextRule, readAmount } from '@/features/shared/formRules';
import { SubmitButton } from '@/features/shared/SubmitButton';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { useWriteRestriction } from '@/features/shared/WriteButton';
import { formatAmountInput } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { IconPicker } from '@/ui/IconPicker';
import { Screen } from '@/ui/Screen';

import { GOAL_APPEARANCES, TRANSACTION_APPEARANCES } from './appearance';
import { useDeleteGoal, useSaveGoal } from './queries';

export function GoalEditorScreen({ navigation, route }: ScreenProps<'GoalEditor'>) {
  const { childId, goal, kind } = route.params;
  const family = useFamily();
  const { role } = useProfile();
  const isRestricted = useWriteRestriction() !== null;
  const saveGoal = useSaveGoal(childId, goal?.id);
  const deleteGoal = useDeleteGoal();
  const isDeleting = deleteGoal.isPending || deleteGoal.isSuccess;
  const form = useForm({
    defaultValues: {
      name: goal?.name ?? '',
      target: goal ? formatAmountInput(goal.target, family) : '',
      icon: goal?.icon ?? (kind === 'business' ? 'tools' : 'star'),
    },
  });
  const submission = useFormSubmission(form, async (values) => {
    await saveGoal.mutateAsync({ ...values, kind, target: readAmount(values.target, family) });
    navigation.goBack();
  });

  return (
    <Screen
      title={translateMessage(goal ? 'goals.edit' : 'goals.new')}
      headerAction={
        goal && (
          <DeleteButton
            label={translateMessage('goals.delete')}
            confirmationTitle={translateMessage('goals.delete.title', { name: goal.name })}
            confirmationMessage={translateMessage('goals.delete.message')}
            recordId={goal.id}
            deletion={deleteGoal}
          />
        )
      }
      footer={<SubmitButton label={translateMessage('goals.save')} submission={submission} />}
    >
      <FormField
        control={form.control}
        name="name"
        label={translateMessage('goals.name')}
        placeholder={translateMessage('goals.name.placeholder')}
        rule={createTextRule(fieldLimits.GoalRequest.name)}
      />
      <AmountField
        control={form.control}
        name="target"
        currency={family}
        label={translateMessage('goals.target')}
      />
      <Controller
        control={form.control}
        name="icon"
        render={({ field }) => (
          <IconPicker
            label={translateMessage('goals.icon')}
            appearances={GOAL_APPEARANCES}
            getOptionLabel={(name) => translateMessage(`goals.icon.${name}`)}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {goal && (
        <Button
          variant="outline"
          size="medium"
          icon={TRANSACTION_APPEARANCES.spend.icon}
          label={translateMessage(`goals.purchase.${role}`)}
          disabled={isRestricted}
          onPress={() => navigation.replace('GoalPurchase', { childId, goal })}
        />
      )}
      <DiscardGuard hasUnsavedChanges={submission.hasUnsavedChanges && !isDeleting} />
    </Screen>
  );
}
