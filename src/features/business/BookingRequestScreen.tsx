import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useController, useForm, useWatch } from 'react-hook-form';

import { fieldLimits } from '@/api/fieldLimits';
import { useRecordId } from '@/api/hooks';
import type { Schemas } from '@/api/types';
import { useFamily, useToday } from '@/auth/session';
import { DateField } from '@/features/shared/DateField';
import { DiscardGuard } from '@/features/shared/DiscardGuard';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { AmountField, FormField } from '@/features/shared/FormField';
import { createTextRule, readAmount } from '@/features/shared/formRules';
import { SubmitButton } from '@/features/shared/SubmitButton';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { addDays } from '@/i18n/dates';
import { type Currency, formatAmountInput } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { ChipGroup } from '@/ui/Chip';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { showToast } from '@/ui/Toast';

import { useRequestBooking } from './queries';

const MAX_DAYS_AHEAD = 365;
const limits = fieldLimits.BookingRequest;

/** Copies everything but the date from `template`, or returns blank fields without one. */
function convertToFields(template: Schemas['BookingSummary'] | undefined, currency: Currency) {
  return {
    customerLabel: template?.customerLabel ?? '',
    service: template?.service ?? '',
    price: template ? formatAmountInput(template.price, currency) : '',
  };
}

export function BookingRequestScreen({ navigation, route }: ScreenProps<'BookingRequest'>) {
  const { template, repeatableBookings = [] } = route.params;
  const family = useFamily();
  const today = useToday();
  const id = useRecordId();
  const requestBooking = useRequestBooking();
  const form = useForm({
    defaultValues: { ...convertToFields(template, family), date: today },
  });
  const date = useController({ control: form.control, name: 'date' });
  const customerLabel = useWatch({ control: form.control, name: 'customerLabel' });
  const submission = useFormSubmission(form, async (values) => {
    await requestBooking.mutateAsync({ ...values, id, price: readAmount(values.price, family) });
    showToast(translateMessage('business.booking.submitted'));
    navigation.goBack();
  });

  function repeatBooking(label: string): void {
    const booking = repeatableBookings.find((item) => item.customerLabel === label);
    form.reset({ ...convertToFields(booking, family), date: date.field.value });
  }

  return (
    <Screen
      title={translateMessage('business.booking.formTitle')}
      footer={
        <SubmitButton label={translateMessage('business.booking.submit')} submission={submission} />
      }
    >
      {repeatableBookings.length > 0 && (
        <ChipGroup
          label={translateMessage('business.booking.repeat')}
          options={repeatableBookings.map((booking) => ({
            value: booking.customerLabel,
            label: booking.customerLabel,
          }))}
          value={customerLabel}
          onChange={repeatBooking}
        />
      )}
      <FormField
        control={form.control}
        name="customerLabel"
        label={translateMessage('business.booking.customer')}
        placeholder={translateMessage('business.booking.customerPlaceholder')}
        hint={translateMessage('business.booking.customerHint')}
        autoCapitalize="words"
        onNext={() => form.setFocus('service')}
        rule={createTextRule(limits.customerLabel)}
      />
      <FormField
        control={form.control}
        name="service"
        label={translateMessage('business.booking.service')}
        placeholder={translateMessage('business.booking.servicePlaceholder')}
        rule={createTextRule(limits.service)}
      />
      <DateField
        label={translateMessage('business.booking.date')}
        value={date.field.value}
        minimumDate={today}
        maximumDate={addDays(today, MAX_DAYS_AHEAD)}
        error={date.fieldState.error?.message}
        onChange={date.field.onChange}
      />
      <AmountField
        control={form.control}
        name="price"
        label={translateMessage('business.booking.price')}
        currency={family}
      />
      <Notice icon={ShieldCheck} message={translateMessage('business.safety.known')} />
      <DiscardGuard hasUnsavedChanges={submission.hasUnsavedChanges} />
    </Screen>
  );
}
