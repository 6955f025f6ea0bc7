import Trash2 from 'lucide-react-native/icons/trash-2';
import { type Control, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { fieldLimits } from '@/api/fieldLimits';
import { useFamily } from '@/auth/session';
import { AmountField, FormField } from '@/features/shared/FormField';
import { createTextRule } from '@/features/shared/formRules';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FieldError } from '@/ui/FieldFrame';
import { Text } from '@/ui/Text';

import {
  calculateTotal,
  type InvoiceFormValues,
  type InvoiceLine,
  validateQuantity,
} from './invoiceForm';

const validateDescription = createTextRule(fieldLimits.InvoiceItemRequest.description);
/** These share a row, so their errors are shown below it at full width. */
const NUMERIC_FIELD_NAMES = ['quantity', 'unitPrice'] as const;

interface InvoiceLineEditorProps {
  control: Control<InvoiceFormValues>;
  index: number;
  onRemove: () => void;
}

export function InvoiceLineEditor({ control, index, onRemove }: InvoiceLineEditorProps) {
  const family = useFamily();
  const line: InvoiceLine | undefined = useWatch({ control, name: `lines.${index}` });
  const errors = useFormState({ control, name: `lines.${index}` }).errors.lines?.[index];
  const position = index + 1;

  function createFieldProps(fieldName: keyof InvoiceLine) {
    const label = translateMessage(`business.invoice.${fieldName}`);
    return {
      control,
      name: `lines.${index}.${fieldName}` as const,
      label,
      'aria-label': translateMessage('business.invoice.lineField', { label, position }),
    };
  }

  return (
    <Card>
      <View className="-my-2 -mr-2 flex-row items-center gap-2">
        <Text variant="secondary" className="flex-1">
          {translateMessage('business.invoice.line', { position })}
        </Text>
        <Text variant="amountSmall" className="shrink">
          {formatAmount(calculateTotal(line ? [line] : [], family), family)}
        </Text>
        <IconButton
          variant="plain"
          icon={Trash2}
          label={translateMessage('business.invoice.removeLine', { position })}
          onPress={onRemove}
        />
      </View>
      <FormField {...createFieldProps('description')} rule={validateDescription} />
      <View className="gap-1">
        <View className="flex-row items-end gap-3">
          <View className="flex-1">
            <FormField
              {...createFieldProps('quantity')}
              isErrorHidden
              inputMode="numeric"
              selectTextOnFocus
              rule={validateQuantity}
            />
          </View>
          <View className="flex-1">
            <AmountField {...createFieldProps('unitPrice')} isErrorHidden currency={family} />
          </View>
        </View>
        {NUMERIC_FIELD_NAMES.map((fieldName) => {
          const message = errors?.[fieldName]?.message;
          const label = translateMessage(`business.invoice.${fieldName}`);
          return message && <FieldError key={fieldName} label={label} message={message} />;
        })}
      </View>
    </Card>
  );
}
