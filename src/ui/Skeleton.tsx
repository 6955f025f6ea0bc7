import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { translateMessage } from '@/i18n/translate';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 0.7 }, to: { opacity: 0.3 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Placeholder cards. `heights` outlines the screen that is loading. */
export function Skeleton({ heights = [120, 72, 72, 72] }: { heights?: number[] }) {
  return (
    <SkeletonFrame>
      {heights.map((height, index) => (
        <View key={index} className="rounded-card bg-border" style={{ height }} />
      ))}
    </SkeletonFrame>
  );
}

/** Animates placeholder shapes, and labels them for screen readers. */
export function SkeletonFrame({ children }: { children: ReactNode }) {
  return (
    <Animated.View style={useReducedMotion() ? { opacity: 0.6 } : PULSE_ANIMATION}>
      <View
        accessible
        role="progressbar"
        aria-label={translateMessage('common.loading')}
        className="gap-3"
      >
        {children}
      </View>
    </Animated.View>
  );
}
