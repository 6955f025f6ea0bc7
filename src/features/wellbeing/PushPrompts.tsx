import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';

import { useDevices } from '@/features/accounts/queries';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { ConfirmSheet } from '@/ui/Sheet';

import { usePushRegistration } from './usePushRegistration';

/** Explains the system's permission prompt, which iOS shows only once, when alerts become possible. */
export function PushPermissionSheet() {
  const { permission, enablePushes } = usePushRegistration();
  return permission === 'undetermined' && <PermissionRequest onConfirm={enablePushes} />;
}

function PermissionRequest({ onConfirm }: { onConfirm: () => void }) {
  const [isDismissed, setIsDismissed] = useState(false);
  // Only a child's device has an avatar.
  const hasChildDevice = useDevices().data?.devices.some(({ avatar }) => avatar);
  if (!hasChildDevice || isDismissed) return null;
  return (
    <ConfirmSheet
      variant="primary"
      title={translateMessage('push.title')}
      message={translateMessage('push.message')}
      confirmLabel={translateMessage('push.allow')}
      cancelLabel={translateMessage('push.later')}
      onConfirm={() => {
        setIsDismissed(true);
        onConfirm();
      }}
      onClose={() => setIsDismissed(true)}
    />
  );
}

export function PushStatusCard() {
  const { permission, hasFailed, enablePushes } = usePushRegistration();
  if (!hasFailed && (permission === undefined || permission === 'granted')) return null;
  return (
    <Card tint="yellow">
      <Row
        leading={<IconCircle icon={BellOff} tint="surface" />}
        title={translateMessage(hasFailed ? 'push.failedTitle' : 'push.offTitle')}
        subtitle={translateMessage('push.offMessage')}
      />
      <Button
        size="medium"
        label={translateMessage(hasFailed ? 'common.retry' : 'push.allow')}
        onPress={enablePushes}
      />
    </Card>
  );
}
