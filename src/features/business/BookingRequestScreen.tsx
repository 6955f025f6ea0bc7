import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useController, useForm } from 'react-hook-form';

import { fieldLimits } from '@/api/fieldLimits';
import { useRecordId } from '@/api/hooks';
import { useFamily, useToday } from '@/auth/session';
import { DateField } from '@/features/shared/DateField';
import { DiscardGuard } from '@/features/shared/DiscardGuard';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { AmountField, FormField } from '@/features/shared/FormField';
import { createTextRule, readAmount } from '@/features/shared/formRules';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { WriteButton } from '@/features/shared/WriteButton';
import { addDays } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { showToast } from '@/ui/Toast';

import { useRequestBooking } from './queries';

const MAX_DAYS_AHEAD = 365;
const limits = fieldLimits.BookingRequest;

export function BookingRequestScreen({ navigation }: ScreenProps<'BookingRequest'>) {
  const family = useFamily();
  const today = useToday();
  const id = useRecordId();
  const requestBooking = useRequestBooking();
  const form = useForm({
    defaultValues: { customerLabel: '', service: '', date: today, price: '' },
  });
  const date = useController({ control: form.control, name: 'date' });
  const { submitForm, isSubmitting, hasUnsavedChanges, error } = useFormSubmission(
    form,
    async (values) => {
      await requestBooking.mutateAsync({ ...values, id, price: readAmount(values.price, family) });
      showToast(translateMessage('business.booking.submitted'));
      navigation.goBack();
    },
  );

  return (
    <Screen
      title={translateMessage('business.booking.formTitle')}
      footer={
        <>
          <ErrorNotice error={error} />
          <WriteButton
            label={translateMessage('business.booking.submit')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormField
        control={form.control}
        name="customerLabel"
        label={translateMessage('business.booking.customer')}
        placeholder={translateMessage('business.booking.customerPlaceholder')}
        hint={translateMessage('business.booking.customerHint')}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('service')}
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
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}
