import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { useThemeColors } from '@/theme/ThemeScope';

import { type Tint, tintClassNames } from './tints';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorRole;
}

export function Icon({ icon: Glyph, size = 22, color = 'text' }: IconProps) {
  return (
    <Glyph
      size={size}
      color={useThemeColors()[color]}
      strokeWidth={2.25}
      style={{ flexShrink: 0 }}
      aria-hidden
    />
  );
}

export function IconCircle({ tint = 'blue', size = 44, ...props }: IconProps & { tint?: Tint }) {
  return (
    <View
      className={`items-center justify-center rounded-full ${tintClassNames[tint]}`}
      style={{ width: size, height: size }}
    >
      <Icon size={size / 2} {...props} />
    </View>
  );
}
