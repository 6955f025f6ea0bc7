import { translateMessage } from '@/i18n/translate';
import { EmptyState } from '@/ui/EmptyState';
import { CompassIllustration } from '@/ui/illustrations/CompassIllustration';

export function SnapshotsEmptyState() {
  return (
    <EmptyState
      tint="blue"
      illustration={<CompassIllustration size={88} />}
      title={translateMessage('snapshots.emptyTitle')}
      message={translateMessage('snapshots.emptyMessage')}
    />
  );
}
