import { useForm } from 'react-hook-form';

import { ErrorNotice } from './ErrorNotice';
import { FormField } from './FormField';
import { WriteButton } from './WriteButton';
import { createTextRule } from './formRules';
import { useFormSubmission } from './useFormSubmission';

import { fieldLimits } from '@/api/fieldLimits';
import { translateMessage } from '@/i18n/translate';
import { Sheet } from '@/ui/Sheet';

interface DecisionNoteSheetProps {
  decision: 'approve' | 'reject';
  title: string;
  hint?: string;
  onSubmit: (note: string | undefined) => Promise<unknown>;
  onClose: () => void;
}

export function DecisionNoteSheet({
  decision,
  title,
  hint,
  onSubmit,
  onClose,
}: DecisionNoteSheetProps) {
  const form = useForm({ defaultValues: { note: '' } });
  const { submitForm, isSubmitting, error } = useFormSubmission(form, ({ note }) =>
    onSubmit(note.trim() || undefined),
  );
  return (
    <Sheet title={title} onClose={onClose}>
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
