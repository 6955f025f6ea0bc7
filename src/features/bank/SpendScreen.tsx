import { useForm } from 'react-hook-form';

import { fieldLimits } from '@/api/fieldLimits';
import { useProfile } from '@/auth/profileHooks';
import { useFamily } from '@/auth/session';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { FormField } from '@/features/shared/FormField';
import { createTextRule } from '@/features/shared/formRules';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';

import { AccountField, TransactionAmountField } from './MoneyFormFields';
import { MoneyFormScreen } from './MoneyFormScreen';
import { type Account, useRecordTransaction } from './queries';

export function SpendScreen({ route }: ScreenProps<'Spend'>) {
  const { childId } = route.params;
  const family = useFamily();
  const { role } = useProfile();
  const recordSpend = useRecordTransaction(childId, 'spends');
  const form = useForm({ defaultValues: { account: 'everyday' as Account, amount: '', note: '' } });

  return (
    <MoneyFormScreen
      childId={childId}
      title={translateMessage(`bank.spend.title.${role}`)}
      submitLabel={translateMessage('common.save')}
      form={form}
      onSubmit={recordSpend.mutateAsync}
    >
      {(bank) => (
        <>
          <TransactionAmountField
            autoFocus
            hint={
              role === 'child'
                ? translateMessage('bank.source.everyday', {
                    amount: formatAmount(bank.everyday, family),
                  })
                : undefined
            }
          />
          <FormField
            control={form.control}
            name="note"
            label={translateMessage('bank.spend.note')}
            placeholder={translateMessage('bank.spend.note.placeholder')}
            rule={createTextRule(fieldLimits.SpendRequest.note)}
          />
          {role === 'parent' && (
            <AccountField label={translateMessage('bank.field.fromAccount')} balances={bank} />
          )}
        </>
      )}
    </MoneyFormScreen>
  );
}
