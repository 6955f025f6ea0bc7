import { View } from 'react-native';

import { accentColors } from '@/theme/colors';

import { Text } from './Text';

const HEIGHT = 56;
const MIN_BAR_HEIGHT = 3;

interface BarChartProps {
  values: number[];
  selectedIndex: number;
  color: keyof typeof accentColors;
  /** Describes the values to screen readers. */
  label: string;
  startLabel?: string;
  endLabel?: string;
}

export function BarChart({
  values,
  selectedIndex,
  color,
  label,
  startLabel,
  endLabel,
}: BarChartProps) {
  const maximum = Math.max(1, ...values);
  return (
    <View accessible role="img" aria-label={label}>
      <View className="flex-row gap-2">
        {values.map((value, index) => (
          <View key={index} className="flex-1 gap-1.5">
            <View className="justify-end" style={{ height: HEIGHT }}>
              <View
                className="rounded-lg"
                style={{
                  height: MIN_BAR_HEIGHT + ((HEIGHT - MIN_BAR_HEIGHT) * value) / maximum,
                  backgroundColor: accentColors[color],
                  opacity: index === selectedIndex ? 1 : 0.5,
                }}
              />
            </View>
            <View
              className={`h-1.5 w-1.5 self-center rounded-full ${index === selectedIndex ? 'bg-text' : 'bg-transparent'}`}
            />
          </View>
        ))}
      </View>
      <View className="flex-row justify-between gap-3">
        <Text variant="secondary" className="shrink">
          {startLabel}
        </Text>
        <Text variant="secondary" className="shrink">
          {endLabel}
        </Text>
      </View>
    </View>
  );
}
