import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { translateMessage } from '@/i18n/translate';
import { useCurrentTime } from '@/services/useCurrentTime';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Text } from '@/ui/Text';

interface PairingCodeCardProps {
  child: Schemas['ChildSummary'];
  pairing: Schemas['PairingCodeResponse'];
  onRenew: () => void;
}

function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function PairingCodeCard({
  child,
  pairing: { code, expiresAt },
  onRenew,
}: PairingCodeCardProps) {
  const remainingSeconds = Math.floor((Date.parse(expiresAt) - useCurrentTime(1000)) / 1000);
  const avatar = <Avatar name={child.avatar} size={72} />;

  if (remainingSeconds <= 0) {
    return (
      <EmptyState
        illustration={avatar}
        title={translateMessage('pairing.expired')}
        message={translateMessage('pairing.expiredDetail')}
        action={<Button label={translateMessage('pairing.newCode')} onPress={onRenew} />}
      />
    );
  }
  return (
    <Card tint="yellow">
      <View className="items-center gap-1">
        {avatar}
        <Text variant="heading" className="text-center">
          {translateMessage('pairing.heading', { name: child.name })}
        </Text>
        <Text variant="amountHero" maxFontSizeMultiplier={1} testID="pairing-code">
          {`${code.slice(0, 3)} ${code.slice(3)}`}
        </Text>
        <Text variant="secondary" className="text-center">
          {translateMessage('pairing.expiry', { time: formatDuration(remainingSeconds) })}
        </Text>
      </View>
    </Card>
  );
}
