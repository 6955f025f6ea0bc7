import { useNavigation } from '@react-navigation/native';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { fieldLimits } from '@/api/fieldLimits';
import type { Schemas } from '@/api/types';
import { useFamily } from '@/auth/session';
import { TRANSACTION_APPEARANCES } from '@/features/bank/appearance';
import { DiscardGuard } from '@/features/shared/DiscardGuard';
import { AmountField } from '@/features/shared/FormField';
import { readAmount } from '@/features/shared/formRules';
import { SubmitButton } from '@/features/shared/SubmitButton';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { formatAmount, formatAmountInput, formatNumber } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { SwitchRow } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Stepper } from '@/ui/Stepper';
import { showToast } from '@/ui/Toast';
import { useIsLayoutCompact } from '@/ui/useIsLayoutCompact';

import { useUpdatePaydayExtras } from './queries';

const BASIS_POINTS_PER_PERCENT = 100;
const INTEREST_STEP = 50;
const DIRTY_OPTIONS = { shouldDirty: true };

interface PaydayExtrasFormProps {
  title: string;
  overline: string;
  childId: string;
  extras: Schemas['PaydayExtrasResponse'];
}

export function PaydayExtrasForm({ childId, extras, ...headerProps }: PaydayExtrasFormProps) {
  const navigation = useNavigation();
  const family = useFamily();
  const isCompact = useIsLayoutCompact();
  const updateExtras = useUpdatePaydayExtras(childId);
  const form = useForm({
    defaultValues: {
      hasAllowance: extras.allowance > 0,
      allowance: extras.allowance > 0 ? formatAmountInput(extras.allowance, family) : '',
      hasInterest: extras.interestBasisPoints > 0,
      interestBasisPoints: extras.interestBasisPoints || BASIS_POINTS_PER_PERCENT,
    },
  });
  const [hasAllowance, hasInterest] = useWatch({
    control: form.control,
    name: ['hasAllowance', 'hasInterest'],
  });
  const submission = useFormSubmission(form, async (values) => {
    await updateExtras.mutateAsync({
      allowance: values.hasAllowance ? readAmount(values.allowance, family) : 0,
      interestBasisPoints: values.hasInterest ? values.interestBasisPoints : 0,
    });
    showToast(translateMessage('paydayExtras.saved'));
    navigation.goBack();
  });

  return (
    <Screen
      {...headerProps}
      footer={<SubmitButton label={translateMessage('common.save')} submission={submission} />}
    >
      <Card>
        <SwitchRow
          leading={!isCompact && <IconCircle {...TRANSACTION_APPEARANCES.allowance} />}
          title={translateMessage('paydayExtras.allowance')}
          subtitle={translateMessage('paydayExtras.allowance.description')}
          value={hasAllowance}
          onChange={(value) => form.setValue('hasAllowance', value, DIRTY_OPTIONS)}
        />
        {hasAllowance && (
          <AmountField
            control={form.control}
            name="allowance"
            currency={family}
            label={translateMessage('paydayExtras.allowance.amount')}
            hint={translateMessage('paydayExtras.allowance.hint')}
          />
        )}
      </Card>
      <Card>
        <SwitchRow
          leading={!isCompact && <IconCircle {...TRANSACTION_APPEARANCES.interest} />}
          title={translateMessage('paydayExtras.interest')}
          subtitle={translateMessage('paydayExtras.interest.description')}
          value={hasInterest}
          onChange={(value) => form.setValue('hasInterest', value, DIRTY_OPTIONS)}
        />
        {hasInterest && (
          <Controller
            control={form.control}
            name="interestBasisPoints"
            render={({ field }) => (
              <Stepper
                label={translateMessage('paydayExtras.interest.rate')}
                hint={translateMessage('paydayExtras.interest.hint', {
                  amount: formatAmount(extras.savings, family),
                })}
                minimum={INTEREST_STEP}
                maximum={fieldLimits.PaydayExtrasRequest.interestBasisPoints.maximum}
                step={INTEREST_STEP}
                formatValue={formatInterestRate}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        )}
      </Card>
      <DiscardGuard hasUnsavedChanges={submission.hasUnsavedChanges} />
    </Screen>
  );
}

function formatInterestRate(basisPoints: number): string {
  const percent = formatNumber(basisPoints / BASIS_POINTS_PER_PERCENT);
  return translateMessage('paydayExtras.interest.value', { percent });
}
