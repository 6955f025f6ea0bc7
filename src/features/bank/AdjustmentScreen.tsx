import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { Controller, useForm } from 'react-hook-form';

import { fieldLimits } from '@/api/fieldLimits';
import { useFamily } from '@/auth/session';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { AmountField, FormField } from '@/features/shared/FormField';
import { createTextRule } from '@/features/shared/formRules';
import { translateMessage } from '@/i18n/translate';
import { ChipGroup } from '@/ui/Chip';

import { AccountField } from './AccountField';
import { MoneyFormScreen } from './MoneyFormScreen';
import { type Account, useRecordAdjustment } from './queries';

const SIGN_OPTIONS = [
  { value: 1, icon: Plus, label: translateMessage('bank.adjustment.add') },
  { value: -1, icon: Minus, label: translateMessage('bank.adjustment.remove') },
];

export function AdjustmentScreen({ route }: ScreenProps<'Adjustment'>) {
  const { childId } = route.params;
  const family = useFamily();
  const recordAdjustment = useRecordAdjustment(childId);
  const form = useForm({
    defaultValues: { account: 'everyday' as Account, sign: 1, amount: '', note: '' },
  });

  return (
    <MoneyFormScreen
      childId={childId}
      title={translateMessage('bank.adjustment.title')}
      submitLabel={translateMessage('common.save')}
      form={form}
      onSubmit={({ sign, amount, ...fields }) =>
        recordAdjustment.mutateAsync({ ...fields, amount: sign * amount })
      }
    >
      {(bank) => (
        <>
          <AccountField
            control={form.control}
            name="account"
            label={translateMessage('bank.adjustment.account')}
            balances={bank}
          />
          <Controller
            control={form.control}
            name="sign"
            render={({ field }) => (
              <ChipGroup
                label={translateMessage('bank.adjustment.direction')}
                options={SIGN_OPTIONS}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <AmountField
            control={form.control}
            name="amount"
            currency={family}
            label={translateMessage('bank.field.amount')}
            hint={translateMessage('bank.adjustment.hint')}
          />
          <FormField
            control={form.control}
            name="note"
            label={translateMessage('bank.adjustment.note')}
            hint={translateMessage('bank.adjustment.note.hint')}
            rule={createTextRule(fieldLimits.AdjustmentRequest.note)}
          />
        </>
      )}
    </MoneyFormScreen>
  );
}
