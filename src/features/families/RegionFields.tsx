import { type Control, Controller } from 'react-hook-form';

import { fieldLimits } from '@/api/fieldLimits';
import { FormField } from '@/features/shared/FormField';
import { createTextRule } from '@/features/shared/formRules';
import { getCurrencySymbol } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { SelectField } from '@/ui/SelectField';

import { createCurrency, createDefaultFamilyValues, type FamilyFormValues } from './familyForm';
import { COMMON_CURRENCIES, COMMON_TIME_ZONES, COUNTRIES, formatTimeZone } from './regions';

function createOptions(values: string[], formatLabel: (value: string) => string) {
  return [...new Set(values)].map((value) => ({ value, label: formatLabel(value) }));
}

/** Returns "GBP (£)", or the code alone for a currency without a symbol. */
function formatCurrency(code: string): string {
  const symbol = getCurrencySymbol(createCurrency(code));
  return symbol === code ? code : `${code} (${symbol})`;
}

export function RegionFields({
  control,
  isCurrencyLocked,
  autoFocus,
}: {
  control: Control<FamilyFormValues>;
  isCurrencyLocked?: boolean;
  autoFocus?: boolean;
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
        rule={createTextRule(fieldLimits.FamilySettingsRequest.name)}
        autoCapitalize="words"
        autoFocus={autoFocus}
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
            options={createOptions(
              [deviceValues.currency, ...COMMON_CURRENCIES, value],
              formatCurrency,
            )}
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
            options={createOptions(
              [deviceValues.timeZone, ...COMMON_TIME_ZONES, value],
              formatTimeZone,
            )}
            value={value}
            onChange={onChange}
          />
        )}
      />
    </>
  );
}
