import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { accentColors } from '@/theme/colors';
import { useThemeColors } from '@/theme/ThemeScope';

const HEIGHT = 96;
const PADDING = 7;
const BASELINE = HEIGHT - PADDING;

/** An area chart of at least two non-negative `values`. `label` describes it to screen readers. */
export function LineChart({ values, label }: { values: number[]; label: string }) {
  const colors = useThemeColors();
  const [width, setWidth] = useState(2 * PADDING);
  const maximum = Math.max(1, ...values);
  const endX = width - PADDING;
  const calculateX = (index: number) => PADDING + ((endX - PADDING) * index) / (values.length - 1);
  const calculateY = (value: number) => BASELINE - ((BASELINE - PADDING) * value) / maximum;
  const linePath = `M${values.map((value, index) => `${calculateX(index)} ${calculateY(value)}`).join('L')}`;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT} aria-hidden>
        <Line x1={PADDING} x2={endX} y1={BASELINE} y2={BASELINE} stroke={colors.border} />
        <Path d={`${linePath}V${BASELINE}H${PADDING}z`} fill={accentColors.green} opacity={0.25} />
        <Path
          d={linePath}
          fill="none"
          stroke={colors.success}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          cx={endX}
          cy={calculateY(values.at(-1) ?? 0)}
          r={5}
          fill={colors.surface}
          stroke={colors.success}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
}
