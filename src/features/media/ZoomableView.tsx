import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

/** Fills its parent. Its content follows a pinch, a double tap and, while enlarged, a drag. */
export function ZoomableView({ children }: { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function limitOffset(x: number, y: number) {
    'worklet';
    const overflow = (scale.get() - 1) / 2;
    return {
      x: clamp(x, -width * overflow, width * overflow),
      y: clamp(y, -height * overflow, height * overflow),
    };
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) =>
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
    ),
    Gesture.Pan().onChange(({ changeX, changeY }) =>
      offset.set(limitOffset(offset.get().x + changeX, offset.get().y + changeY)),
    ),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))),
  );
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = limitOffset(offset.get().x, offset.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ flex: 1, overflow: 'hidden' }}>
        <Animated.View style={[{ flex: 1 }, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
