import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const NOTICE_STYLES = {
  info: { icon: Info, color: 'text', ground: 'bg-tint-blue' },
  warning: { icon: Info, color: 'text', ground: 'border border-border bg-tint-yellow' },
  success: { icon: CircleCheck, color: 'success', ground: 'bg-tint-green' },
  error: { icon: CircleAlert, color: 'danger', ground: 'bg-tint-orange' },
} as const;

interface NoticeProps {
  message: string;
  variant?: keyof typeof NOTICE_STYLES;
  icon?: LucideIcon;
  /** Limits text scaling, for a notice that does not scroll away. */
  isPinned?: boolean;
  trailing?: ReactNode;
}

export function Notice({ message, variant = 'info', icon, isPinned, trailing }: NoticeProps) {
  const style = NOTICE_STYLES[variant];
  useAnnouncement(variant === 'error' ? message : undefined);
  return (
    <View
      role={variant === 'error' ? 'alert' : undefined}
      aria-live="polite"
      className={`flex-row items-center gap-2.5 rounded-field px-4 py-3 ${style.ground}`}
    >
      <Icon icon={icon ?? style.icon} size={18} color={style.color} />
      <Text
        variant="secondaryStrong"
        tone={variant === 'error' ? 'danger' : 'default'}
        maxFontSizeMultiplier={isPinned ? 1.4 : 2}
        className="min-w-0 flex-1"
      >
        {message}
      </Text>
      {trailing}
    </View>
  );
}
