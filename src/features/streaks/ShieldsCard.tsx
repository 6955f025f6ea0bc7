import Shield from 'lucide-react-native/icons/shield';
import { View } from 'react-native';

import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { ShieldIllustration } from '@/ui/illustrations/ShieldIllustration';
import { Text } from '@/ui/Text';

export function ShieldsCard({ count, maximum }: { count: number; maximum: number }) {
  return (
    <Card tint="blue">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="rowTitle">
          {translateMessage('streaks.shields.count', { count, maximum })}
        </Text>
        <View className="flex-row gap-1">
          {Array.from({ length: maximum }, (_, index) =>
            index < count ? (
              <ShieldIllustration key={index} size={36} />
            ) : (
              <Icon key={index} icon={Shield} size={36} color="inputBorder" />
            ),
          )}
        </View>
      </View>
      <Text variant="secondary">{translateMessage('streaks.shields.explanation')}</Text>
    </Card>
  );
}
