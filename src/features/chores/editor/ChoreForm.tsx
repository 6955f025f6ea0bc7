import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useRef, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { fieldLimits } from '@/api/fieldLimits';
import { useRecordId } from '@/api/hooks';
import { DeleteButton } from '@/features/shared/DeleteButton';
import { DiscardGuard } from '@/features/shared/DiscardGuard';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { FormField } from '@/features/shared/FormField';
import { createTextRule } from '@/features/shared/formRules';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { useWriteRestriction, WriteButton } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { SwitchRow } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { showToast } from '@/ui/Toast';
import { useIsKeyboardVisible } from '@/ui/useIsKeyboardVisible';

import { useArchiveChore, useCreateChore, useUpdateChore } from '../queries';
import { TokenField, validateTokens } from '../TokenField';

import { AssigneeField } from './AssigneeField';
import { type ChoreFormValues, convertToRequest, hasExtraOptions } from './choreForm';
import { ExtraFields } from './ExtraFields';
import { IdeaPicker } from './IdeaPicker';
import { RecurrenceFields } from './RecurrenceFields';

interface ChoreFormProps {
  /** Absent for a new chore. */
  choreId?: string;
  defaultValues: ChoreFormValues;
  /** Offers a second way to save, which calls this instead of leaving the screen. */
  onAddAnother?: (childIds: string[]) => void;
}

export function ChoreForm({ choreId, defaultValues, onAddAnother }: ChoreFormProps) {
  const navigation = useNavigation();
  const form = useForm({ defaultValues });
  const { control } = form;
  const newChoreId = useRecordId();
  const creation = useCreateChore();
  const update = useUpdateChore();
  const deletion = useArchiveChore();
  const [isExpanded, setIsExpanded] = useState(hasExtraOptions(defaultValues));
  const isDeleting = deletion.isPending || deletion.isSuccess;
  const isRestricted = useWriteRestriction() !== null;
  const isKeyboardVisible = useIsKeyboardVisible();
  const isAddingAnother = useRef(false);
  const submission = useFormSubmission(form, async (values) => {
    const body = { ...convertToRequest(values), id: choreId ?? newChoreId };
    const { title } = await (choreId ? update : creation).mutateAsync(body);
    showToast(
      choreId
        ? translateMessage('chores.editor.saved')
        : translateMessage('chores.editor.added', { title }),
    );
    if (isAddingAnother.current) onAddAnother?.(values.childIds);
    else navigation.goBack();
  });

  function saveChore({ addsAnother }: { addsAnother: boolean }): void {
    isAddingAnother.current = addsAnother;
    submission.submitForm();
  }

  const footer = (
    <>
      <ErrorNotice error={submission.error} />
      <WriteButton
        label={translateMessage('chores.editor.save')}
        isLoading={submission.isSubmitting}
        onPress={() => saveChore({ addsAnother: false })}
      />
      {onAddAnother && !isRestricted && !isKeyboardVisible && (
        <Button
          variant="link"
          size="medium"
          className="-my-1"
          label={translateMessage('chores.editor.saveAndContinue')}
          disabled={submission.isSubmitting}
          onPress={() => saveChore({ addsAnother: true })}
        />
      )}
    </>
  );

  return (
    <Screen
      title={translateMessage(choreId ? 'chores.editor.editTitle' : 'chores.editor.newTitle')}
      headerAction={
        choreId && (
          <DeleteButton
            label={translateMessage('chores.editor.delete')}
            confirmationTitle={translateMessage('chores.editor.deleteTitle', {
              title: defaultValues.title,
            })}
            confirmationMessage={translateMessage('chores.editor.deleteMessage')}
            recordId={choreId}
            deletion={deletion}
          />
        )
      }
      footer={footer}
    >
      <AssigneeField control={control} />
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
