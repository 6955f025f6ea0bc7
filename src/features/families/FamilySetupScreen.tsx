import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState } from 'react';
import { useFieldArray, useForm, type UseFormReturn } from 'react-hook-form';

import { fieldLimits } from '@/api/fieldLimits';
import { useSignOut } from '@/features/accounts/queries';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { SubmitButton } from '@/features/shared/SubmitButton';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';

import { ChildFields, type ChildrenFormValues, createDefaultChild } from './ChildFields';
import { convertToSettings, createDefaultFamilyValues } from './familyForm';
import { PaydayFields } from './PaydayFields';
import { useSetUpFamily } from './queries';
import { RegionFields } from './RegionFields';

const STEPS = ['family', 'payday', 'children'] as const;

export function FamilySetupScreen() {
  const setUpFamily = useSetUpFamily();
  const signOut = useSignOut();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? 'children';
  const progressText = translateMessage('setup.step', { step: stepIndex + 1, total: STEPS.length });
  const familyForm = useForm({ defaultValues: createDefaultFamilyValues() });
  const childrenForm = useForm<ChildrenFormValues>({
    defaultValues: { children: [createDefaultChild([])] },
  });
  const stepSubmission = useFormSubmission(familyForm, async () => setStepIndex(stepIndex + 1));
  const setupSubmission = useFormSubmission(childrenForm, ({ children }) =>
    setUpFamily.mutateAsync({ settings: convertToSettings(familyForm.getValues()), children }),
  );

  return (
    <Screen
      key={step}
      overline={progressText}
      title={translateMessage(`setup.${step}.title`)}
      onBack={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined}
      headerAction={
        stepIndex === 0 && (
          <Button
            variant="link"
            size="medium"
            label={translateMessage('account.signOut')}
            onPress={() => signOut.mutate()}
          />
        )
      }
      footer={
        <>
          <ErrorNotice isPinned error={signOut.error} />
          {step === 'children' ? (
            <SubmitButton label={translateMessage('setup.finish')} submission={setupSubmission} />
          ) : (
            <Button
              label={translateMessage('common.continue')}
              onPress={stepSubmission.submitForm}
            />
          )}
        </>
      }
    >
      <ProgressBar fraction={(stepIndex + 1) / STEPS.length} label={progressText} />
      {step === 'family' && <RegionFields autoFocus control={familyForm.control} />}
      {step === 'payday' && <PaydayFields control={familyForm.control} />}
      {step === 'children' && <ChildrenStep form={childrenForm} />}
    </Screen>
  );
}

function ChildrenStep({
  form: { control, getValues },
}: {
  form: UseFormReturn<ChildrenFormValues>;
}) {
  const { fields, append, remove } = useFieldArray({ control, name: 'children' });
  return (
    <>
      {fields.map((field, index) => (
        <Fragment key={field.id}>
          {fields.length > 1 && (
            <SectionHeader
              title={translateMessage(index === 0 ? 'setup.firstChild' : 'setup.nextChild')}
              trailing={
                <Button
                  variant="dangerLink"
                  size="medium"
                  label={translateMessage('setup.removeChild')}
                  onPress={() => remove(index)}
                />
              }
            />
          )}
          <ChildFields control={control} index={index} />
        </Fragment>
      ))}
      {fields.length < fieldLimits.FamilySetupRequest.children.maxItems && (
        <Button
          variant="dashed"
          icon={Plus}
          label={translateMessage('setup.addChild')}
          onPress={() => append(createDefaultChild(getValues('children')))}
        />
      )}
    </>
  );
}
