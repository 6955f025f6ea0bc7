import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  icon?: LucideIcon;
  leading?: ReactNode;
  accessibilityLabel?: string;
  disabled?: boolean;
}

export function Chip({
  label,
  isSelected,
  role = 'radio',
  icon,
  leading,
  accessibilityLabel,
  ...props
}: ChipProps) {
  const ground = isSelected ? 'border-primary bg-primary' : 'border-input-border bg-surface';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-full border px-4 py-2 ${ground}`}
      {...props}
    >
      {icon ? <Icon icon={icon} size={18} color={isSelected ? 'onPrimary' : 'text'} /> : leading}
      <Text variant="label" tone={isSelected ? 'onPrimary' : 'default'} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

export interface Option<Value> extends Pick<
  ChipProps,
  'label' | 'icon' | 'leading' | 'accessibilityLabel'
> {
  value: Value;
}

interface ChipGroupProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  hint?: string;
  error?: string;
}

/** A labelled choice of one. For a choice of several, put checkbox Chips in a FieldFrame. */
export function ChipGroup<Value extends string | number>({
  options,
  value,
  onChange,
  ...frameProps
}: ChipGroupProps<Value>) {
  return (
    <FieldFrame {...frameProps}>
      <View role="radiogroup" aria-label={frameProps.label} className="flex-row flex-wrap gap-2">
        {options.map(({ value: optionValue, ...chipProps }) => (
          <Chip
            key={optionValue}
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
            {...chipProps}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
