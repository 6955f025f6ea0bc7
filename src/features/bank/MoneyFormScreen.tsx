import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type FieldPath, FormProvider, type UseFormReturn } from 'react-hook-form';

import { hasErrorCode } from '@/api/errors';
import { useRecordId } from '@/api/hooks';
import { useProfile } from '@/auth/profileHooks';
import { useFamily } from '@/auth/session';
import { useChildName } from '@/features/shared/children';
import { DiscardGuard } from '@/features/shared/DiscardGuard';
import { readAmount } from '@/features/shared/formRules';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { SubmitButton } from '@/features/shared/SubmitButton';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Screen } from '@/ui/Screen';
import { Skeleton } from '@/ui/Skeleton';
import { showToast } from '@/ui/Toast';

import { type Account, type BankSummary, type Transaction, useBank } from './queries';

const BALANCE_MESSAGE_KEYS = {
  child: 'bank.insufficientBalance',
  parent: 'errors.insufficient_balance',
} as const;

interface MoneyFormScreenProps<Values extends { amount: string }> {
  childId: string;
  title: string;
  submitLabel: string;
  form: UseFormReturn<Values>;
  /** Receives the form's values with `amount` in minor units and an `id` that retries share. */
  onSubmit: (
    values: Omit<Values, 'amount'> & { id: string; amount: number },
  ) => Promise<Transaction>;
  children: (bank: BankSummary) => ReactNode;
}

/** A form that records one transaction. A refusal for lack of money appears at its amount field. */
export function MoneyFormScreen<Values extends { amount: string }>({
  childId,
  title,
  submitLabel,
  form,
  onSubmit,
  children,
}: MoneyFormScreenProps<Values>) {
  const navigation = useNavigation();
  const family = useFamily();
  const { role } = useProfile();
  const childName = useChildName(childId);
  const bankQuery = useBank(childId);
  const id = useRecordId();

  const submission = useFormSubmission(form, async (values) => {
    try {
      const amount = readAmount(values.amount, family);
      const transaction = await onSubmit({ ...values, id, amount });
      showToast(
        translateMessage(transaction.amount > 0 ? 'bank.credited' : 'bank.debited', {
          amount: formatAmount(Math.abs(transaction.amount), family),
          account: translateMessage(`common.${transaction.account}`),
        }),
      );
      navigation.goBack();
    } catch (error) {
      if (!hasErrorCode(error, 'insufficient_balance')) throw error;
      const message = translateMessage(BALANCE_MESSAGE_KEYS[role], {
        balanceAmount: formatAmount(Number(error.details.balanceAmount), family),
        account: translateMessage(`common.${error.details.account as Account}`),
      });
      form.setError('amount' as FieldPath<Values>, { message }, { shouldFocus: true });
    }
  });

  return (
    <Screen
      title={title}
      overline={role === 'parent' ? childName : undefined}
      footer={bankQuery.data && <SubmitButton label={submitLabel} submission={submission} />}
    >
      <FormProvider {...form}>
        <QueryBoundary query={bankQuery} fallback={<Skeleton heights={[110, 80, 80]} />}>
          {children}
        </QueryBoundary>
      </FormProvider>
      <DiscardGuard hasUnsavedChanges={submission.hasUnsavedChanges} />
    </Screen>
  );
}
