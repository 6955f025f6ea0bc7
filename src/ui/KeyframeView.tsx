import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { type CSSAnimationKeyframes, useReducedMotion } from 'react-native-reanimated';

export interface KeyframeAnimation {
  keyframes: CSSAnimationKeyframes<ViewStyle>;
  durationMilliseconds: number;
  easing?: 'ease-in' | 'ease-out' | 'ease-in-out' | 'linear';
  isRepeating?: boolean;
}

interface KeyframeViewProps {
  animation: KeyframeAnimation;
  delayMilliseconds?: number;
  /** The resting state, which is all that is shown under reduced motion. */
  style?: ViewStyle;
  children?: ReactNode;
}

/** Plays `animation` on the UI thread when mounted. */
export function KeyframeView({ animation, delayMilliseconds, style, children }: KeyframeViewProps) {
  const animationStyle = {
    animationName: animation.keyframes,
    animationDuration: animation.durationMilliseconds,
    animationDelay: delayMilliseconds ?? 0,
    animationTimingFunction: animation.easing ?? 'ease-out',
    animationIterationCount: animation.isRepeating ? 'infinite' : 1,
    animationFillMode: 'backwards',
  } as const;
  return (
    <Animated.View style={[style, !useReducedMotion() && animationStyle]}>{children}</Animated.View>
  );
}
