import { useForm, useWatch } from 'react-hook-form';

import { useFamily } from '@/auth/session';
import { DiscardGuard } from '@/features/shared/DiscardGuard';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { WriteButton } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { showToast } from '@/ui/Toast';

import { PaydayFields, RegionFields } from './FamilyFields';
import { convertToFormValues, convertToSettings } from './familyForm';
import { useUpdateFamily } from './queries';

export function FamilySettingsScreen({ navigation, route }: ScreenProps<'FamilySettings'>) {
  const { section } = route.params;
  const family = useFamily();
  const updateFamily = useUpdateFamily();
  const form = useForm({ defaultValues: convertToFormValues(family) });
  // The rate is typed in the currency, so it has to be confirmed when the currency changes.
  const hasNewCurrency = useWatch({ control: form.control, name: 'currency' }) !== family.currency;
  const { submitForm, isSubmitting, hasUnsavedChanges, error } = useFormSubmission(
    form,
    async (values) => {
      await updateFamily.mutateAsync(convertToSettings(values));
      showToast(translateMessage('family.saved'));
      navigation.goBack();
    },
  );
  return (
    <Screen
      title={translateMessage(`setup.${section}.title`)}
      footer={
        <>
          <ErrorNotice error={error} />
          <WriteButton
            label={translateMessage('common.save')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      {section === 'family' && (
        <RegionFields control={form.control} isCurrencyLocked={family.isCurrencyLocked} />
      )}
      {(section === 'payday' || hasNewCurrency) && (
        <>
          <PaydayFields control={form.control} />
          <Notice message={translateMessage('family.rateChangeNote')} />
        </>
      )}
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}
