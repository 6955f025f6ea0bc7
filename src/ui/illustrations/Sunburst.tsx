import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { accentColors } from '@/theme/colors';
import { useThemeName } from '@/theme/ThemeScope';

const RAY_COUNT = 18;
const CENTER = { x: 195, y: 230 };
const RAY_LENGTH = 480;
const RAY_OPACITY = { light: 0.7, dark: 0.08, gold: 0.45 };

function calculateRayPoint(halfRayIndex: number): string {
  const angle = (halfRayIndex * Math.PI) / RAY_COUNT;
  return `${CENTER.x + RAY_LENGTH * Math.cos(angle)} ${CENTER.y + RAY_LENGTH * Math.sin(angle)}`;
}

const RAYS_PATH = Array.from(
  { length: RAY_COUNT },
  (_, index) =>
    `M${CENTER.x} ${CENTER.y}L${calculateRayPoint(2 * index)}L${calculateRayPoint(2 * index + 1)}z`,
).join('');

/** Rays that fill the parent, behind its content. */
export function Sunburst() {
  const gradientId = useId();
  const opacity = RAY_OPACITY[useThemeName()];
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 390 844" preserveAspectRatio="xMidYMin slice">
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={CENTER.x}
            cy={CENTER.y}
            r={RAY_LENGTH}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={accentColors.white} stopOpacity={opacity} />
            <Stop offset={0.9} stopColor={accentColors.white} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path d={RAYS_PATH} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
