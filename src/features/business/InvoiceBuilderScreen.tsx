import Plus from 'lucide-react-native/icons/plus';
import { type Control, useFieldArray, useForm, useWatch } from 'react-hook-form';

import { useRecordId } from '@/api/hooks';
import { useFamily } from '@/auth/session';
import { DiscardGuard } from '@/features/shared/DiscardGuard';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { useFormSubmission } from '@/features/shared/useFormSubmission';
import { WriteButton } from '@/features/shared/WriteButton';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { DetailLine } from './DetailLine';
import {
  BLANK_LINE,
  calculateTotal,
  convertToItem,
  convertToLine,
  type InvoiceFormValues,
  MAX_LINE_COUNT,
  validateLines,
} from './invoiceForm';
import { InvoiceLineEditor } from './InvoiceLineEditor';
import { useCreateInvoice, useUpdateInvoice } from './queries';

function RunningTotal({ control }: { control: Control<InvoiceFormValues> }) {
  const family = useFamily();
  const total = calculateTotal(useWatch({ control, name: 'lines' }), family);
  return (
    <DetailLine label={translateMessage('business.invoice.total')}>
      <Text variant="amount" aria-live="polite" className="shrink" testID="running-total">
        {formatAmount(total, family)}
      </Text>
    </DetailLine>
  );
}

export function InvoiceBuilderScreen({ navigation, route }: ScreenProps<'InvoiceBuilder'>) {
  const { booking, draft } = route.params;
  const family = useFamily();
  const newInvoiceId = useRecordId();
  const invoiceId = draft?.id ?? newInvoiceId;
  const createInvoice = useCreateInvoice();
  const updateInvoice = useUpdateInvoice(invoiceId);
  const initialItems = draft?.items ?? [
    { description: booking.service, quantity: 1, unitPrice: booking.price },
  ];
  const form = useForm<InvoiceFormValues>({
    defaultValues: { lines: initialItems.map((item) => convertToLine(item, family)) },
  });
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'lines',
    rules: { validate: (lines) => validateLines(lines, family) },
  });
  const { submitForm, isSubmitting, hasUnsavedChanges, error } = useFormSubmission(
    form,
    async ({ lines }) => {
      const items = lines.map((line) => convertToItem(line, family));
      if (draft) await updateInvoice.mutateAsync({ items });
      else await createInvoice.mutateAsync({ id: invoiceId, bookingId: booking.id, items });
      navigation.popTo('Invoice', { invoiceId });
    },
  );
  const linesError = form.formState.errors.lines?.root?.message;

  return (
    <Screen
      title={translateMessage(draft ? 'business.invoice.edit' : 'business.invoice.newTitle')}
      subtitle={translateMessage('business.invoice.for', { customer: booking.customerLabel })}
      footer={
        <>
          {linesError && <Notice isPinned variant="error" message={linesError} />}
          <ErrorNotice isPinned error={error} />
          <RunningTotal control={form.control} />
          <WriteButton
            label={translateMessage('business.invoice.save')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      {fields.map(({ id }, index) => (
        <InvoiceLineEditor
          key={id}
          control={form.control}
          index={index}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_LINE_COUNT ? (
        <Button
          variant="dashed"
          icon={Plus}
          label={translateMessage('business.invoice.addLine')}
          onPress={() => append(BLANK_LINE)}
        />
      ) : (
        <Notice
          variant="warning"
          message={translateMessage('business.invoice.tooManyLines', { count: MAX_LINE_COUNT })}
        />
      )}
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}
