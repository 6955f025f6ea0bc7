/** The fields that the forms inside a MoneyFormScreen share. */

import { useController, useFormContext } from 'react-hook-form';

import { useFamily } from '@/auth/session';
import { AmountField } from '@/features/shared/FormField';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { TileGroup } from '@/ui/TileGroup';

import { ACCOUNT_APPEARANCES, ACCOUNTS } from './appearance';
import type { Account } from './queries';

interface TransactionAmountFieldProps {
  label?: string;
  hint?: string;
  autoFocus?: boolean;
}

export function TransactionAmountField({
  label = translateMessage('bank.field.amount'),
  ...fieldProps
}: TransactionAmountFieldProps) {
  const { control } = useFormContext();
  const family = useFamily();
  return (
    <AmountField control={control} name="amount" currency={family} label={label} {...fieldProps} />
  );
}

interface AccountFieldProps {
  name?: 'account' | 'toAccount';
  label: string;
  balances: Record<Account, number>;
}

export function AccountField({ name = 'account', label, balances }: AccountFieldProps) {
  const family = useFamily();
  const { field } = useController({ name });
  const options = ACCOUNTS.map((account) => ({
    value: account,
    label: translateMessage(`common.${account}`),
    icon: ACCOUNT_APPEARANCES[account].icon,
    detail: formatAmount(balances[account], family),
  }));
  return (
    <TileGroup label={label} options={options} value={field.value} onChange={field.onChange} />
  );
}
