import { useForm, useWatch } from 'react-hook-form';

import { useFamily } from '@/auth/session';
import { DiscardGuard } from '@/features/shared/DiscardGuard';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { SubmitButton } from '@/features/shared/SubmitButton';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { translateMessage } from '@/i18n/translate';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { showToast } from '@/ui/Toast';

import { convertToFormValues, convertToSettings } from './familyForm';
import { PaydayFields } from './PaydayFields';
import { useUpdateFamily } from './queries';
import { RegionFields } from './RegionFields';

export function FamilySettingsScreen({ navigation, route }: ScreenProps<'FamilySettings'>) {
  const { section } = route.params;
  const family = useFamily();
  const updateFamily = useUpdateFamily();
  const form = useForm({ defaultValues: convertToFormValues(family) });
  // The rate is typed in the currency, so it has to be confirmed when the currency changes.
  const hasNewCurrency = useWatch({ control: form.control, name: 'currency' }) !== family.currency;
  const submission = useFormSubmission(form, async (values) => {
    await updateFamily.mutateAsync(convertToSettings(values));
    showToast(translateMessage('family.saved'));
    navigation.goBack();
  });
  return (
    <Screen
      title={translateMessage(`setup.${section}.title`)}
      footer={<SubmitButton label={translateMessage('common.save')} submission={submission} />}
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
      <DiscardGuard hasUnsavedChanges={submission.hasUnsavedChanges} />
    </Screen>
  );
}
