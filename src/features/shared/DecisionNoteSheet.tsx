import { useForm } from 'react-hook-form';

import { fieldLimits } from '@/api/fieldLimits';
import { translateMessage } from '@/i18n/translate';
import { Sheet } from '@/ui/Sheet';

import { ErrorNotice } from './ErrorNotice';
import { FormField } from './FormField';
import { createTextRule } from './formRules';
import { useFormSubmission } from './useFormSubmission';
import { WriteButton } from './WriteButton';

interface DecisionNoteSheetProps {
  decision: 'approve' | 'reject';
  title: string;
  hint?: string;
  defaultNote: string;
  onSubmit: (note: string | undefined) => Promise<unknown>;
  /** Receives the typed text, to pass as `defaultNote` when the sheet reopens. */
  onClose: (draftNote: string) => void;
}

export function DecisionNoteSheet({
  decision,
  title,
  hint,
  defaultNote,
  onSubmit,
  onClose,
}: DecisionNoteSheetProps) {
  const form = useForm({ defaultValues: { note: defaultNote } });
  const { submitForm, isSubmitting, error } = useFormSubmission(form, ({ note }) =>
    onSubmit(note.trim() || undefined),
  );
  return (
    <Sheet title={title} onClose={() => onClose(form.getValues('note'))}>
      <FormField
        control={form.control}
        name="note"
        label={translateMessage('approvals.note')}
        placeholder={translateMessage(`approvals.notePlaceholder.${decision}`)}
        hint={hint}
        rule={createTextRule(fieldLimits.DecisionRequest.note)}
        multiline
      />
      <ErrorNotice error={error} />
      <WriteButton
        label={translateMessage(`approvals.${decision}`)}
        variant={decision === 'reject' ? 'danger' : 'primary'}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}
