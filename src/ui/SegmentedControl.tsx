import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsTextLarge } from './useIsTextLarge';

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
  const isStacked = useIsTextLarge() && options.length > 2;
  return (
    <View role="tablist" className={`rounded-card bg-border p-1 ${isStacked ? '' : 'flex-row'}`}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          className={`items-center justify-center rounded-full px-2 ${isStacked ? '' : 'flex-1'} ${option.value === value ? 'bg-surface' : ''}`}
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
