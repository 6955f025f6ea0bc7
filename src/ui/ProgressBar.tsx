import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useThemeColors } from '@/theme/ThemeScope';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const colors = useThemeColors();
  const percent = Math.min(100, Math.max(0, fraction * 100));
  const animatedPercent = useSharedValue(0);
  useEffect(
    () => animatedPercent.set(withTiming(percent, { duration: 600 })),
    [animatedPercent, percent],
  );
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      className="h-2.5 overflow-hidden rounded-full bg-border"
    >
      <Animated.View
        style={[{ height: '100%', borderRadius: 5, backgroundColor: colors.success }, fillStyle]}
      />
    </View>
  );
}
