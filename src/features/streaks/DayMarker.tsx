import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import Shield from 'lucide-react-native/icons/shield';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { formatDate, type IsoDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

export type DayStatus = Schemas['DayStatus'];

const MARKER_STYLES = {
  open: { icon: null, background: 'bg-surface' },
  active: { icon: Check, background: 'bg-primary' },
  pending: { icon: Clock, background: 'bg-tint-yellow' },
  exempt: { icon: Moon, background: 'bg-tint-purple' },
  shielded: { icon: Shield, background: 'bg-tint-blue' },
  missed: { icon: Minus, background: 'bg-border' },
};

export function getDayLabel(date: IsoDate, status: DayStatus): string {
  return translateMessage('streaks.dayLabel', {
    day: formatDate(date, 'full'),
    status: translateMessage(`streaks.status.${status}`),
  });
}

interface DayMarkerProps {
  status: DayStatus;
  size: number;
  /** Shown on an open day, which has no icon. */
  text?: string;
  isToday?: boolean;
}

export function DayMarker({ status, size, text, isToday }: DayMarkerProps) {
  const { icon, background } = MARKER_STYLES[status];
  return (
    <View
      className={`items-center justify-center rounded-full border-2 ${background} ${isToday ? 'border-primary' : 'border-transparent'}`}
      style={{ width: size, height: size }}
    >
      {icon ? (
        <Icon icon={icon} size={size * 0.52} color={status === 'active' ? 'onPrimary' : 'text'} />
      ) : (
        <Text variant="secondaryStrong" tone="secondary" maxFontSizeMultiplier={1.3}>
          {text}
        </Text>
      )}
    </View>
  );
}
