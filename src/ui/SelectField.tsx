import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { translateMessage } from '@/i18n/translate';
import { useThemeColors } from '@/theme/ThemeScope';

import { Button } from './Button';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps<Value> extends Omit<FieldFrameProps, 'children'> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** A choice from a long list, made with the platform's picker in a sheet. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  disabled,
  ...frameProps
}: SelectFieldProps<Value>) {
  const colors = useThemeColors();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${selectedLabel}`}
        disabled={disabled}
        className="flex-row items-center gap-2 rounded-field border border-input-border bg-surface p-4"
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      >
        <Text className="flex-1">{selectedLabel}</Text>
        <Icon icon={ChevronDown} size={20} />
      </Touchable>
      {isOpen && (
        <Sheet title={frameProps.label} onClose={() => setIsOpen(false)}>
          <Picker
            aria-label={frameProps.label}
            selectedValue={value}
            onValueChange={(selectedValue) => onChange(selectedValue)}
            dropdownIconColor={colors.text}
            itemStyle={{ color: colors.text }}
            style={{ minHeight: 56, color: colors.text, backgroundColor: colors.surface }}
          >
            {options.map((option) => (
              <Picker.Item key={option.value} {...option} />
            ))}
          </Picker>
          <Button label={translateMessage('common.done')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </FieldFrame>
  );
}
