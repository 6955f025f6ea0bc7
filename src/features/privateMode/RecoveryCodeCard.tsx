import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

export function RecoveryCodeCard({ code, hasQrCode }: { code: string; hasQrCode?: boolean }) {
  // In the large size, only two groups fit on a line of a small phone.
  const linePattern = hasQrCode ? /(.{19})-/g : /(.{9})-/g;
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
        maxFontSizeMultiplier={hasQrCode ? 1.2 : 1.7}
        testID="recovery-code"
        className="py-2 text-center tracking-wider"
      >
        {code.replace(linePattern, '$1\n')}
      </Text>
    </Card>
  );
}
