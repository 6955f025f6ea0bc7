import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { accentColors } from '@/theme/colors';
import { type KeyframeAnimation, KeyframeView } from '@/ui/KeyframeView';

/** Successive multiples of this angle spread evenly around a circle for any count. */
const GOLDEN_ANGLE_RADIANS = 2.399963;
const CONFETTI_COLORS = Object.values(accentColors);

interface ParticleBurstProps {
  count: number;
  /** The particles come to rest between 70% and 100% of this distance from the centre. */
  radius?: number;
  delayMilliseconds?: number;
  renderParticle?: (index: number) => ReactNode;
}

function renderConfetti(index: number) {
  const isRound = index % 3 === 0;
  const style = {
    width: isRound ? 10 : 8,
    height: isRound ? 10 : 15,
    borderRadius: isRound ? 5 : 3,
    backgroundColor: CONFETTI_COLORS[index % CONFETTI_COLORS.length],
  };
  return <View style={style} />;
}

function createParticle(index: number, count: number, radius: number) {
  const angle = index * GOLDEN_ANGLE_RADIANS;
  const distance = radius * (0.7 + (0.3 * index) / count);
  const x = distance * Math.cos(angle);
  const y = 0.75 * distance * Math.sin(angle);
  const degrees = ((index * 67) % 120) - 60;
  const createTransform = (progress: number, rise: number) => [
    { translateX: x * progress },
    { translateY: y * progress - rise },
    { rotate: `${degrees - 360 * (1 - progress)}deg` },
  ];
  const animation: KeyframeAnimation = {
    keyframes: {
      '0%': { opacity: 0, transform: createTransform(0, 0) },
      '30%': { opacity: 1, transform: createTransform(0.92, 26) },
      '100%': { opacity: 1, transform: createTransform(1, 0) },
    },
    durationMilliseconds: 1300 + (index % 5) * 160,
  };
  return { animation, style: { position: 'absolute', transform: createTransform(1, 0) } as const };
}

/** Particles that fly out from the centre of the parent and settle around it. */
export function ParticleBurst({
  count,
  radius = 180,
  delayMilliseconds,
  renderParticle = renderConfetti,
}: ParticleBurstProps) {
  const particles = useMemo(
    () => Array.from({ length: count }, (_, index) => createParticle(index, count, radius)),
    [count, radius],
  );
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center">
      {particles.map((particle, index) => (
        <KeyframeView key={index} delayMilliseconds={delayMilliseconds} {...particle}>
          {renderParticle(index)}
        </KeyframeView>
      ))}
    </View>
  );
}
