import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatNumber } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';

import { Icon } from './Icon';
import { TokenIllustration } from './illustrations/TokenIllustration';
import { Text, type TextProps } from './Text';
import { type Tint, tintClassNames } from './tints';

interface BadgeProps {
  label: string;
  tint?: Tint;
  icon?: LucideIcon;
  leading?: ReactNode;
}

export function Badge({ label, tint = 'yellow', icon, leading }: BadgeProps) {
  return (
    <View
      className={`shrink flex-row items-center gap-1.5 rounded-full px-3 py-1.5 ${tintClassNames[tint]}`}
    >
      {icon ? <Icon icon={icon} size={15} /> : leading}
      <Text variant="secondaryStrong" className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function TokenCount({
  count,
  variant = 'secondaryStrong',
  tone,
}: { count: number } & Pick<TextProps, 'variant' | 'tone'>) {
  return (
    <View
      accessible
      role="img"
      aria-label={translateMessage('common.tokens', { count })}
      className="flex-row items-center gap-1.5"
    >
      <TokenIllustration size={17} />
      <Text variant={variant} tone={tone}>
        {formatNumber(count)}
      </Text>
    </View>
  );
}
