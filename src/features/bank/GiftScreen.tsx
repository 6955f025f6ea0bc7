import { useForm } from 'react-hook-form';

import { fieldLimits } from '@/api/fieldLimits';
import { useFamily } from '@/auth/session';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { AmountField, FormField } from '@/features/shared/FormField';
import { createTextRule } from '@/features/shared/formRules';
import { translateMessage } from '@/i18n/translate';

import { AccountField } from './AccountField';
import { MoneyFormScreen } from './MoneyFormScreen';
import { type Account, useRecordGift } from './queries';

export function GiftScreen({ route }: ScreenProps<'Gift'>) {
  const { childId } = route.params;
  const family = useFamily();
  const recordGift = useRecordGift(childId);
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
          <AmountField
            control={form.control}
            name="amount"
            currency={family}
            label={translateMessage('bank.field.amount')}
            hint={translateMessage('bank.gift.hint')}
          />
          <FormField
            control={form.control}
            name="sender"
            label={translateMessage('bank.gift.sender')}
            placeholder={translateMessage('bank.gift.sender.placeholder')}
            autoCapitalize="words"
            rule={createTextRule(fieldLimits.GiftRequest.sender)}
          />
          <AccountField
            control={form.control}
            name="account"
            label={translateMessage('bank.field.toAccount')}
            balances={bank}
          />
        </>
      )}
    </MoneyFormScreen>
  );
}
