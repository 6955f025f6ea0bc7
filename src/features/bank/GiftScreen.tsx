import { useForm } from 'react-hook-form';

import { fieldLimits } from '@/api/fieldLimits';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { FormField } from '@/features/shared/FormField';
import { createTextRule } from '@/features/shared/formRules';
import { translateMessage } from '@/i18n/translate';

import { AccountField, TransactionAmountField } from './MoneyFormFields';
import { MoneyFormScreen } from './MoneyFormScreen';
import { type Account, useRecordTransaction } from './queries';

export function GiftScreen({ route }: ScreenProps<'Gift'>) {
  const { childId } = route.params;
  const recordGift = useRecordTransaction(childId, 'gifts');
  const form = useForm({
    defaultValues: { account: 'everyday' as Account, amount: '', sender: '' },
  });

  return (
    <MoneyFormScreen
      childId={childId}
      title={translateMessage('bank.gift.title')}
      submitLabel={translateMessage('bank.gift.submit')}
      form={form}
      onSubmit={recordGift.mutateAsync}
    >
      {(bank) => (
        <>
          <TransactionAmountField autoFocus hint={translateMessage('bank.gift.hint')} />
          <FormField
            control={form.control}
            name="sender"
            label={translateMessage('bank.gift.sender')}
            placeholder={translateMessage('bank.gift.sender.placeholder')}
            autoCapitalize="words"
            rule={createTextRule(fieldLimits.GiftRequest.sender)}
          />
          <AccountField label={translateMessage('bank.field.toAccount')} balances={bank} />
        </>
      )}
    </MoneyFormScreen>
  );
}
