import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const DURATION_MILLISECONDS = 600;

/** Returns an integer that moves to `target` whenever it changes, starting from `initialValue`. */
export function useCountUp(target: number, initialValue = target): number {
  const isMotionReduced = useReducedMotion();
  const [value, setValue] = useState(initialValue);
  const lastValue = useRef(initialValue);

  useEffect(() => {
    const startValue = lastValue.current;
    if (isMotionReduced || startValue === target) return;
    let startTime: number | undefined;
    let frameId = requestAnimationFrame(function renderFrame(time) {
      startTime ??= time;
      const progress = Math.min(1, (time - startTime) / DURATION_MILLISECONDS);
      lastValue.current = Math.round(target - (target - startValue) * (1 - progress) ** 3);
      setValue(lastValue.current);
      if (progress < 1) frameId = requestAnimationFrame(renderFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [target, isMotionReduced]);

  return isMotionReduced ? target : value;
}
