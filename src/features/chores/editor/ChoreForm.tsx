import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { fieldLimits } from '@/api/fieldLimits';
import { useRecordId } from '@/api/hooks';
import { DiscardGuard } from '@/features/shared/DiscardGuard';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { FormField } from '@/features/shared/FormField';
import { createTextRule } from '@/features/shared/formRules';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { WriteButton } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { SwitchRow } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { showToast } from '@/ui/Toast';

import { useCreateChore, useUpdateChore } from '../queries';
import { TokenField, validateTokens } from '../TokenField';

import { AssigneeField } from './AssigneeField';
import { type ChoreFormValues, convertToRequest, hasExtraOptions } from './choreForm';
import { DeleteChoreButton } from './DeleteChoreButton';
import { ExtraFields } from './ExtraFields';
import { IdeaPicker } from './IdeaPicker';
import { RecurrenceFields } from './RecurrenceFields';

interface ChoreFormProps {
  /** Absent for a new chore. */
  choreId?: string;
  defaultValues: ChoreFormValues;
}

export function ChoreForm({ choreId, defaultValues }: ChoreFormProps) {
  const navigation = useNavigation();
  const form = useForm({ defaultValues });
  const { control } = form;
  const newChoreId = useRecordId();
  const creation = useCreateChore();
  const update = useUpdateChore();
  const [isExpanded, setIsExpanded] = useState(hasExtraOptions(defaultValues));
  const [isDeleting, setIsDeleting] = useState(false);
  const submission = useFormSubmission(form, async (values) => {
    const body = { ...convertToRequest(values), id: choreId ?? newChoreId };
    await (choreId ? update : creation).mutateAsync(body);
    showToast(translateMessage(choreId ? 'chores.editor.saved' : 'chores.editor.added'));
    navigation.goBack();
  });

  const footer = (
    <>
      <ErrorNotice error={submission.error} />
      <WriteButton
        label={translateMessage('chores.editor.save')}
        isLoading={submission.isSubmitting}
        onPress={submission.submitForm}
      />
    </>
  );

  return (
    <Screen
      title={translateMessage(choreId ? 'chores.editor.editTitle' : 'chores.editor.newTitle')}
      headerAction={
        choreId && (
          <DeleteChoreButton
            choreId={choreId}
            title={defaultValues.title}
            onDeletingChange={setIsDeleting}
          />
        )
      }
      footer={footer}
    >
      {!choreId && <IdeaPicker form={form} />}
      <FormField
        control={control}
        name="title"
        label={translateMessage('chores.editor.title')}
        placeholder={translateMessage('chores.editor.titlePlaceholder')}
        rule={createTextRule(fieldLimits.ChoreRequest.title)}
        autoCapitalize="sentences"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="tokens"
        rules={{ validate: validateTokens }}
        render={({ field, fieldState }) => (
          <TokenField {...field} error={fieldState.error?.message} />
        )}
      />
      <AssigneeField control={control} />
      <RecurrenceFields control={control} isExpanded={isExpanded} />
      {isExpanded && <ExtraFields control={control} />}
      <Card className="py-3">
        <Controller
          control={control}
          name="isPhotoRequired"
          render={({ field: { value, onChange } }) => (
            <SwitchRow
              leading={<IconCircle icon={Camera} />}
              title={translateMessage('chores.needsPhoto')}
              subtitle={translateMessage('chores.editor.photoHint')}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </Card>
      {!isExpanded && (
        <Button
          variant="dashed"
          size="medium"
          icon={SlidersHorizontal}
          label={translateMessage('chores.editor.moreOptions')}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <DiscardGuard hasUnsavedChanges={submission.hasUnsavedChanges && !isDeleting} />
    </Screen>
  );
}
