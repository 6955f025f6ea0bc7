import { type Control, Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { fieldLimits } from '@/api/fieldLimits';
import { AmountField, FormField } from '@/features/shared/FormField';
import { createIntegerRule, createTextRule } from '@/features/shared/formRules';
import { formatWeekday } from '@/i18n/dates';
import { formatAmount } from '@/i18n/numbers';
import { parseAmount } from '@/i18n/parseAmount';
import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { ChipGroup } from '@/ui/Chip';
import { TokenIllustration } from '@/ui/illustrations/TokenIllustration';
import { Row } from '@/ui/Row';
import { SelectField } from '@/ui/SelectField';
import { Stepper } from '@/ui/Stepper';

import {
  COMMON_CURRENCIES,
  COMMON_TIME_ZONES,
  COUNTRIES,
  createCurrency,
  createDefaultFamilyValues,
  type FamilyFormValues,
} from './familyForm';

const LIMITS = fieldLimits.FamilySettingsRequest;
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

function createOptions(values: string[]) {
  return [...new Set(values)].map((value) => ({ value, label: value.replaceAll('_', ' ') }));
}

export function RegionFields({
  control,
  isCurrencyLocked,
}: {
  control: Control<FamilyFormValues>;
  isCurrencyLocked?: boolean;
}) {
  const deviceValues = createDefaultFamilyValues();
  const countryOptions = COUNTRIES.map((value) => ({
    value: value as string,
    label: translateMessage(`family.country.${value}`),
  }));
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={translateMessage('family.name')}
        placeholder={translateMessage('family.namePlaceholder')}
        rule={createTextRule(LIMITS.name)}
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="country"
        render={({ field: { value, onChange } }) => (
          <SelectField
            label={translateMessage('family.country')}
            hint={translateMessage('family.countryHint')}
            options={countryOptions}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="currency"
        render={({ field: { value, onChange } }) => (
          <SelectField
            label={translateMessage('family.currency')}
            hint={isCurrencyLocked ? translateMessage('family.currencyLocked') : undefined}
            disabled={isCurrencyLocked}
            options={createOptions([deviceValues.currency, ...COMMON_CURRENCIES, value])}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="timeZone"
        render={({ field: { value, onChange } }) => (
          <SelectField
            label={translateMessage('family.timeZone')}
            options={createOptions([deviceValues.timeZone, ...COMMON_TIME_ZONES, value])}
            value={value}
            onChange={onChange}
          />
        )}
      />
    </>
  );
}

export function PaydayFields({ control }: { control: Control<FamilyFormValues> }) {
  const [currencyCode, tokenText, amountText] = useWatch({
    control,
    name: ['currency', 'rateTokenCount', 'rateAmount'],
  });
  const currency = createCurrency(currencyCode);
  const parsedAmount = parseAmount(amountText, currency);
  const weekdayOptions = WEEKDAYS.map((value) => ({
    value,
    label: formatWeekday(value, 'weekdayShort'),
    accessibilityLabel: formatWeekday(value),
  }));
  return (
    <>
      <Card tint="yellow">
        <Row
          leading={<TokenIllustration size={44} />}
          title={translateMessage('family.rateExample', {
            tokens: translateMessage('common.tokens', { count: Number(tokenText) || 0 }),
            amount: parsedAmount.error ? '…' : formatAmount(parsedAmount.amount, currency),
          })}
          subtitle={translateMessage('family.rateExampleDetail')}
        />
      </Card>
      <View className="flex-row gap-3">
        <View className="flex-1">
          <FormField
            control={control}
            name="rateTokenCount"
            label={translateMessage('family.rateTokenCount')}
            rule={createIntegerRule(LIMITS.rateTokenCount)}
            inputMode="numeric"
          />
        </View>
        <View className="flex-1">
          <AmountField
            control={control}
            name="rateAmount"
            label={translateMessage('family.rateAmount', { currency: currencyCode })}
            currency={currency}
          />
        </View>
      </View>
      <Controller
        control={control}
        name="paydayWeekday"
        render={({ field: { value, onChange } }) => (
          <ChipGroup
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
