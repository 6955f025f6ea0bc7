import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';

import { useFamily } from '@/auth/session';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Skeleton } from '@/ui/Skeleton';

import { usePrivateModeProgress } from './queries';
import { SealingProgress } from './SealingProgress';

export function PrivateModeStatus() {
  const { privateMode } = useFamily();
  const progressQuery = usePrivateModeProgress();
  if (!privateMode) return <StatusCard status="off" />;
  return (
    <QueryBoundary query={progressQuery} fallback={<Skeleton heights={[96]} />}>
      {({ plaintextCount }) =>
        plaintextCount > 0 ? (
          <SealingProgress plaintextCount={plaintextCount} />
        ) : (
          <StatusCard status="on" />
        )
      }
    </QueryBoundary>
  );
}

function StatusCard({ status }: { status: 'on' | 'off' }) {
  return (
    <Card tint={status === 'on' ? 'green' : 'purple'} testID="private-mode-status">
      <Row
        leading={
          <IconCircle tint="surface" icon={status === 'on' ? LockKeyhole : LockKeyholeOpen} />
        }
        title={translateMessage(`privateMode.status.${status}`)}
        subtitle={translateMessage(`privateMode.status.${status}Detail`)}
      />
    </Card>
  );
}
