import { useForm, useWatch } from 'react-hook-form';

import { useFamily } from '@/auth/session';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { formatAmount, formatAmountInput, MAX_AMOUNT } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';

import { AccountField, TransactionAmountField } from './MoneyFormFields';
import { MoneyFormScreen } from './MoneyFormScreen';
import { type Account, useBank, useRecordTransaction } from './queries';

export function TransferScreen({ route }: ScreenProps<'Transfer'>) {
  const { childId } = route.params;
  const family = useFamily();
  const recordTransfer = useRecordTransaction(childId, 'transfers');
  // Kid Bank has already loaded the balances.
  const isEverydayEmpty = useBank(childId).data?.everyday === 0;
  const form = useForm<{ toAccount: Account; amount: string }>({
    defaultValues: { toAccount: isEverydayEmpty ? 'everyday' : 'savings', amount: '' },
  });
  const toAccount = useWatch({ control: form.control, name: 'toAccount' });
  const fromAccount = toAccount === 'savings' ? 'everyday' : 'savings';

  return (
    <MoneyFormScreen
      childId={childId}
      title={translateMessage('bank.transfer.title')}
      submitLabel={translateMessage(`bank.transfer.submit.${toAccount}`)}
      form={form}
      onSubmit={recordTransfer.mutateAsync}
    >
      {(bank) => (
        <>
          <AccountField
            name="toAccount"
            label={translateMessage('bank.field.toAccount')}
            balances={bank}
          />
          <TransactionAmountField
            hint={translateMessage(`bank.source.${fromAccount}`, {
              amount: formatAmount(bank[fromAccount], family),
            })}
          />
          {bank[fromAccount] > 0 && bank[fromAccount] <= MAX_AMOUNT && (
            <Button
              variant="outline"
              size="medium"
              className="self-start"
              label={translateMessage('bank.transfer.all')}
              onPress={() =>
                form.setValue('amount', formatAmountInput(bank[fromAccount], family), {
                  shouldValidate: true,
                })
              }
            />
          )}
        </>
      )}
    </MoneyFormScreen>
  );
}
