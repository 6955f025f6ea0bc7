import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LAYOUT_CLASS_NAMES = {
  content: 'px-4',
  stretch: 'grow px-2',
  twoColumns: 'min-w-[45%] grow px-2',
  fourColumns: 'min-w-[22.5%] px-2',
};

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  icon?: LucideIcon;
  leading?: ReactNode;
  accessibilityLabel?: string;
  disabled?: boolean;
  layout?: keyof typeof LAYOUT_CLASS_NAMES;
}

export function Chip({
  label,
  isSelected,
  role = 'radio',
  icon,
  leading,
  accessibilityLabel,
  layout = 'content',
  ...props
}: ChipProps) {
  const ground = isSelected ? 'border-primary bg-primary' : 'border-input-border bg-surface';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-full border py-2 ${LAYOUT_CLASS_NAMES[layout]} ${ground}`}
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

interface ChipGroupProps<Value> extends Pick<ChipProps, 'layout'> {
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
  layout,
  ...frameProps
}: ChipGroupProps<Value>) {
  return (
    <FieldFrame {...frameProps}>
      <View role="radiogroup" aria-label={frameProps.label} className="flex-row flex-wrap gap-2">
        {options.map(({ value: optionValue, ...chipProps }) => (
          <Chip
            key={optionValue}
            layout={layout}
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
            {...chipProps}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
