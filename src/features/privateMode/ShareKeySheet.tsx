import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { RecoveryCodeCard } from './RecoveryCodeCard';

export function ShareKeySheet({ code, onClose }: { code: string; onClose: () => void }) {
  return (
    <Sheet title={translateMessage('privateMode.share')} onClose={onClose}>
      <Text tone="secondary">{translateMessage('privateMode.shareSteps')}</Text>
      <RecoveryCodeCard hasQrCode code={code} />
      <Button label={translateMessage('common.done')} onPress={onClose} />
    </Sheet>
  );
}
