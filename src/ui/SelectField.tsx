import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Platform, View } from 'react-native';

import { translateMessage } from '@/i18n/translate';
import { useThemeColors } from '@/theme/ThemeScope';

import { Button } from './Button';
import { FieldButton } from './FieldButton';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Sheet } from './Sheet';

interface SelectFieldProps<Value> extends Omit<FieldFrameProps, 'children'> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** A choice from a long list, made with the platform's picker. */
export function SelectField<Value extends string>(props: SelectFieldProps<Value>) {
  return (
    <FieldFrame label={props.label} hint={props.hint} error={props.error}>
      {/* Android's picker is a field that opens its own dialog. iOS's is a wheel, which needs a sheet. */}
      {Platform.OS === 'android' ? (
        <View
          className={`overflow-hidden rounded-field border border-input-border bg-surface px-2 ${props.disabled ? 'opacity-50' : ''}`}
        >
          <OptionPicker {...props} />
        </View>
      ) : (
        <SheetPicker {...props} />
      )}
    </FieldFrame>
  );
}

function SheetPicker<Value extends string>(props: SelectFieldProps<Value>) {
  const { label, options, value, disabled } = props;
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';
  return (
    <>
      <FieldButton
        label={label}
        text={selectedLabel}
        icon={ChevronDown}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <OptionPicker {...props} />
          <Button label={translateMessage('common.done')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

function OptionPicker<Value extends string>({
  label,
  options,
  value,
  disabled,
  onChange,
}: SelectFieldProps<Value>) {
  const colors = useThemeColors();
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      enabled={!disabled}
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
  );
}
