import { View } from 'react-native';

import { accentColors } from '@/theme/colors';

import { FlameIllustration } from './illustrations/FlameIllustration';
import { type KeyframeAnimation, KeyframeView } from './KeyframeView';

const MIN_SCALE = 0.76;
const SCALE_PER_LEVEL = 0.05;
/** The left and top of each spark as fractions of the size. Each level adds one. */
const SPARK_POSITIONS = [
  [0.16, 0.2],
  [0.8, 0.22],
  [0.3, 0.04],
  [0.92, 0.46],
  [0.02, 0.44],
  [0.7, 0.02],
] as const;
export const MAX_FLAME_LEVEL = SPARK_POSITIONS.length;

const FLICKER: KeyframeAnimation = {
  keyframes: {
    '0%': { transform: [{ scaleY: 1 }, { rotate: '0deg' }] },
    '25%': { transform: [{ scaleY: 1.05 }, { rotate: '-2deg' }] },
    '55%': { transform: [{ scaleY: 0.97 }, { rotate: '1deg' }] },
    '80%': { transform: [{ scaleY: 1.03 }, { rotate: '2deg' }] },
    '100%': { transform: [{ scaleY: 1 }, { rotate: '0deg' }] },
  },
  durationMilliseconds: 1700,
  easing: 'ease-in-out',
  isRepeating: true,
};

const SPARK_RISE: KeyframeAnimation = {
  keyframes: {
    '0%': { opacity: 0, transform: [{ translateY: 8 }] },
    '40%': { opacity: 1 },
    '100%': { opacity: 0, transform: [{ translateY: -8 }] },
  },
  durationMilliseconds: 1900,
  isRepeating: true,
};

/** The flickering flame. It grows and gains a spark with each `level` up to MAX_FLAME_LEVEL. */
export function Flame({ size, level }: { size: number; level: number }) {
  const sparkSize = size * 0.065;
  return (
    <View aria-hidden className="items-center justify-end" style={{ width: size, height: size }}>
      <KeyframeView animation={FLICKER} style={{ transformOrigin: 'bottom' }}>
        <FlameIllustration size={size * (MIN_SCALE + level * SCALE_PER_LEVEL)} />
      </KeyframeView>
      {SPARK_POSITIONS.slice(0, level).map(([left, top], index) => (
        <KeyframeView
          key={index}
          animation={SPARK_RISE}
          delayMilliseconds={index * 310}
          style={{
            position: 'absolute',
            left: left * size,
            top: top * size,
            width: sparkSize,
            height: sparkSize,
            borderRadius: sparkSize,
            backgroundColor: index % 2 ? accentColors.yellow : accentColors.orange,
          }}
        />
      ))}
    </View>
  );
}
