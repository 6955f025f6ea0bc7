import { View } from 'react-native';

import { formatNumber } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Badge } from '@/ui/Badge';
import { FlameIllustration } from '@/ui/illustrations/FlameIllustration';

export function StreakBadge({ length }: { length: number }) {
  return (
    <View accessible role="img" aria-label={translateMessage('streaks.length', { count: length })}>
      <Badge tint="orange" leading={<FlameIllustration size={20} />} label={formatNumber(length)} />
    </View>
  );
}
