import { type Control, Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { fieldLimits } from '@/api/fieldLimits';
import { AmountField, FormField } from '@/features/shared/FormField';
import { createIntegerRule } from '@/features/shared/formRules';
import { formatWeekday } from '@/i18n/dates';
import { formatAmount } from '@/i18n/numbers';
import { parseAmount } from '@/i18n/parseAmount';
import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { ChipGroup } from '@/ui/Chip';
import { TokenIllustration } from '@/ui/illustrations/TokenIllustration';
import { Row } from '@/ui/Row';
import { Stepper } from '@/ui/Stepper';
import { useIsTextLarge } from '@/ui/useIsTextLarge';

import { createCurrency, type FamilyFormValues } from './familyForm';

const LIMITS = fieldLimits.FamilySettingsRequest;
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export function PaydayFields({ control }: { control: Control<FamilyFormValues> }) {
  const [currencyCode, tokenText, amountText] = useWatch({
    control,
    name: ['currency', 'rateTokenCount', 'rateAmount'],
  });
  const currency = createCurrency(currencyCode);
  const parsedAmount = parseAmount(amountText, currency);
  const isStacked = useIsTextLarge();
  const columnClassName = isStacked ? '' : 'flex-1';
  const weekdayOptions = WEEKDAYS.map((value) => ({
    value,
    label: formatWeekday(value, 'weekdayShort'),
    accessibilityLabel: formatWeekday(value),
  }));
  return (
    <>
      <Card tint="yellow">
        <Row
          leading={!isStacked && <TokenIllustration size={44} />}
          title={translateMessage('family.rateExample', {
            tokens: translateMessage('common.tokens', { count: Number(tokenText) || 0 }),
            amount: parsedAmount.error ? '…' : formatAmount(parsedAmount.amount, currency),
          })}
          subtitle={translateMessage('family.rateExampleDetail')}
        />
      </Card>
      <View className={`gap-3 ${isStacked ? '' : 'flex-row'}`}>
        <View className={columnClassName}>
          <FormField
            control={control}
            name="rateTokenCount"
            label={translateMessage('family.rateTokenCount')}
            rule={createIntegerRule(LIMITS.rateTokenCount)}
            inputMode="numeric"
          />
        </View>
        <View className={columnClassName}>
          <AmountField
            control={control}
            name="rateAmount"
            label={translateMessage('family.rateAmount')}
            currency={currency}
          />
        </View>
      </View>
      <Controller
        control={control}
        name="paydayWeekday"
        render={({ field: { value, onChange } }) => (
          <ChipGroup
            layout="fourColumns"
            label={translateMessage('family.paydayWeekday')}
            options={weekdayOptions}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="autoSavePercent"
        render={({ field: { value, onChange } }) => (
          <Stepper
            label={translateMessage('family.autoSave')}
            hint={translateMessage('family.autoSaveHint')}
            {...LIMITS.autoSavePercent}
            step={5}
            formatValue={(percent) => `${percent}%`}
            value={value}
            onChange={onChange}
          />
        )}
      />
    </>
  );
}
