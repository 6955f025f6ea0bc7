import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState } from 'react';

import { useFamily } from '@/auth/session';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { WriteButton } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';

import { useSealingError, useSealPlaintextBatch } from './queries';

export function SealingProgress({ plaintextCount }: { plaintextCount: number }) {
  const [initialCount] = useState(plaintextCount);
  const { isLapsed } = useFamily();
  const sealBatch = useSealPlaintextBatch();
  const error = useSealingError();
  const title = translateMessage('privateMode.status.sealing');
  return (
    <Card tint="yellow" testID="private-mode-status">
      <Row
        leading={<IconCircle tint="surface" icon={LockKeyhole} />}
        title={title}
        subtitle={translateMessage('privateMode.status.sealingDetail', { count: plaintextCount })}
      />
      <ProgressBar label={title} fraction={1 - plaintextCount / initialCount} />
      <ErrorNotice error={error} />
      {(error || isLapsed) && (
        <WriteButton
          variant="outline"
          size="medium"
          label={translateMessage('common.continue')}
          onPress={sealBatch}
        />
      )}
    </Card>
  );
}
