import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { fieldLimits } from '@/api/fieldLimits';
import { useProfile } from '@/auth/profileHooks';
import { useFamily } from '@/auth/session';
import { DiscardGuard } from '@/features/shared/DiscardGuard';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { AmountField, FormField } from '@/features/shared/FormField';
import { createTextRule, readAmount } from '@/features/shared/formRules';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { useWriteRestriction, WriteButton } from '@/features/shared/WriteButton';
import { formatAmountInput } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { ConfirmSheet } from '@/ui/Sheet';

import { GoalIconPicker } from './GoalIconPicker';
import { useDeleteGoal, useSaveGoal } from './queries';

export function GoalEditorScreen({ navigation, route }: ScreenProps<'GoalEditor'>) {
  const { childId, goal, kind } = route.params;
  const family = useFamily();
  const { role } = useProfile();
  const isRestricted = useWriteRestriction() !== null;
  const saveGoal = useSaveGoal(childId, goal?.id);
  const deleteGoal = useDeleteGoal();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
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
      footer={
        <>
          <ErrorNotice error={submission.error} />
          <WriteButton
            label={translateMessage('goals.save')}
            isLoading={submission.isSubmitting}
            onPress={submission.submitForm}
          />
        </>
      }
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
        render={({ field }) => <GoalIconPicker value={field.value} onChange={field.onChange} />}
      />
      {goal && (
        <>
          <Button
            variant="outline"
            size="medium"
            label={translateMessage(`goals.purchase.${role}`)}
            disabled={isRestricted}
            onPress={() => navigation.replace('GoalPurchase', { childId, goal })}
          />
          <Button
            variant="dangerLink"
            size="medium"
            label={translateMessage('goals.delete')}
            disabled={isRestricted}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </>
      )}
      {goal && isConfirmingDeletion && (
        <ConfirmSheet
          title={translateMessage('goals.delete.title', { name: goal.name })}
          message={translateMessage('goals.delete.message')}
          confirmLabel={translateMessage('common.delete')}
          isLoading={deleteGoal.isPending}
          onConfirm={() => deleteGoal.mutate(goal.id, { onSuccess: () => navigation.goBack() })}
          onClose={() => setIsConfirmingDeletion(false)}
        >
          <ErrorNotice error={deleteGoal.error} />
        </ConfirmSheet>
      )}
      <DiscardGuard hasUnsavedChanges={submission.hasUnsavedChanges && !isConfirmingDeletion} />
    </Screen>
  );
}
