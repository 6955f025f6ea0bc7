import { useForm } from 'react-hook-form';

import { fieldLimits } from '@/api/fieldLimits';
import { translateMessage } from '@/i18n/translate';
import { Sheet } from '@/ui/Sheet';

import { FormField } from './FormField';
import { createTextRule } from './formRules';
import { SubmitButton } from './SubmitButton';
import { useFormSubmission } from './useFormSubmission';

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
  const submission = useFormSubmission(form, ({ note }) => onSubmit(note.trim() || undefined));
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
      <SubmitButton
        label={translateMessage(`approvals.${decision}`)}
        variant={decision === 'reject' ? 'danger' : 'primary'}
        submission={submission}
      />
    </Sheet>
  );
}
