import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { Controller, useForm } from 'react-hook-form';

import { fieldLimits } from '@/api/fieldLimits';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { FormField } from '@/features/shared/FormField';
import { createTextRule } from '@/features/shared/formRules';
import { translateMessage } from '@/i18n/translate';
import { ChipGroup } from '@/ui/Chip';

import { AccountField, TransactionAmountField } from './MoneyFormFields';
import { MoneyFormScreen } from './MoneyFormScreen';
import { type Account, useRecordTransaction } from './queries';

const SIGN_OPTIONS = [
  { value: 1, icon: Plus, label: translateMessage('bank.adjustment.add') },
  { value: -1, icon: Minus, label: translateMessage('bank.adjustment.remove') },
];

export function AdjustmentScreen({ route }: ScreenProps<'Adjustment'>) {
  const { childId } = route.params;
  const recordAdjustment = useRecordTransaction(childId, 'adjustments');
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
          <AccountField label={translateMessage('bank.adjustment.account')} balances={bank} />
          <Controller
            control={form.control}
            name="sign"
            render={({ field }) => (
              <ChipGroup
                layout="twoColumns"
                label={translateMessage('bank.adjustment.direction')}
                options={SIGN_OPTIONS}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <TransactionAmountField hint={translateMessage('bank.adjustment.hint')} />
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
