import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { useFamily } from '@/auth/session';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { TileGroup } from '@/ui/TileGroup';

import { ACCOUNT_APPEARANCES, ACCOUNTS } from './appearance';
import type { Account } from './queries';

interface AccountFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  balances: Record<Account, number>;
}

export function AccountField<Values extends FieldValues>({
  control,
  name,
  label,
  balances,
}: AccountFieldProps<Values>) {
  const family = useFamily();
  const { field } = useController({ control, name });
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
