import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FieldPath, UseFormReturn } from 'react-hook-form';

import { hasErrorCode } from '@/api/errors';
import { useProfile } from '@/auth/profileHooks';
import { useFamily } from '@/auth/session';
import { DiscardGuard } from '@/features/shared/DiscardGuard';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { readAmount } from '@/features/shared/formRules';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { WriteButton } from '@/features/shared/WriteButton';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Screen } from '@/ui/Screen';
import { Skeleton } from '@/ui/Skeleton';
import { showToast } from '@/ui/Toast';

import { type Account, type BankSummary, type Transaction, useBank } from './queries';
import { useChildName } from './useChildName';

const BALANCE_MESSAGE_KEYS = {
  child: 'bank.insufficientBalance',
  parent: 'errors.insufficient_balance',
} as const;

interface MoneyFormScreenProps<Values extends { amount: string }> {
  childId: string;
  title: string;
  submitLabel: string;
  form: UseFormReturn<Values>;
  /** Receives the form's values with `amount` in minor units. */
  onSubmit: (values: Omit<Values, 'amount'> & { amount: number }) => Promise<Transaction>;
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

  const submission = useFormSubmission(form, async (values) => {
    try {
      const transaction = await onSubmit({ ...values, amount: readAmount(values.amount, family) });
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
      footer={
        bankQuery.data && (
          <>
            <ErrorNotice error={submission.error} />
            <WriteButton
              label={submitLabel}
              isLoading={submission.isSubmitting}
              onPress={submission.submitForm}
            />
          </>
        )
      }
    >
      <QueryBoundary query={bankQuery} fallback={<Skeleton heights={[110, 80, 80]} />}>
        {children}
      </QueryBoundary>
      <DiscardGuard hasUnsavedChanges={submission.hasUnsavedChanges} />
    </Screen>
  );
}
