import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

export function RecoveryCodeCard({ code, hasQrCode }: { code: string; hasQrCode?: boolean }) {
  const groups = code.split('-');
  return (
    <Card tint="purple" className="items-center">
      {hasQrCode && (
        <View
          accessible
          role="img"
          aria-label={translateMessage('privateMode.qrCode')}
          className="overflow-hidden rounded-field"
        >
          <QRCode value={code} size={220} quietZone={24} />
        </View>
      )}
      <Text
        selectable
        variant={hasQrCode ? 'amountSmall' : 'amount'}
        testID="recovery-code"
        className="py-2 text-center tracking-wider"
      >
        {`${groups.slice(0, 4).join('-')}\n${groups.slice(4).join('-')}`}
      </Text>
    </Card>
  );
}
