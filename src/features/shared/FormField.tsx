import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { type Currency, formatAmountInput, getCurrencySymbol } from '@/i18n/numbers';
import { TextField, type TextFieldProps } from '@/ui/TextField';

import { createAmountRule, type TextRule } from './formRules';

interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
  rule: TextRule;
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  rule,
  onChangeText,
  ...fieldProps
}: FormFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: (text) => rule(text) } });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

/** The form's value is the typed text; convert it on submission with `readAmount`. */
export function AmountField<Values extends FieldValues>({
  currency,
  ...fieldProps
}: Omit<FormFieldProps<Values>, 'rule'> & { currency: Currency }) {
  return (
    <FormField
      inputMode={currency.currencyDecimals > 0 ? 'decimal' : 'numeric'}
      prefix={getCurrencySymbol(currency)}
      placeholder={formatAmountInput(0, currency)}
      rule={createAmountRule(currency)}
      {...fieldProps}
    />
  );
}
