import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" className="flex-row rounded-card bg-border p-1">
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          className={`flex-1 items-center justify-center rounded-full px-2 ${option.value === value ? 'bg-surface' : ''}`}
          onPress={() => onChange(option.value)}
        >
          <Text variant="label" className="text-center">
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
