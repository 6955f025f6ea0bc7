import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';

import { type Family, useFamily } from '@/auth/session';
import { getChildName } from '@/features/shared/children';
import { formatLocalDate, formatTime } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { useIsLayoutCompact } from '@/ui/useIsLayoutCompact';

import type { ChoreItem } from './choreItems';
import { ParentNote } from './ParentNote';
import { RefusalNotice } from './RefusalNotice';

const STATE_STYLES = {
  open: { icon: Sparkles, tint: 'blue' },
  queued: { icon: CloudUpload, tint: 'blue' },
  pending: { icon: Clock, tint: 'yellow' },
  approved: { icon: Check, tint: 'green' },
  rejected: { icon: RotateCcw, tint: 'orange' },
  taken: { icon: Users, tint: 'purple' },
} as const;

/** Tells the child where a chore stands and what happens next. */
export function ChoreStatusCard({ item }: { item: ChoreItem }) {
  const family = useFamily();
  const isCompact = useIsLayoutCompact();
  const { state, note, queuedCompletion } = item;
  if (state === 'refused')
    return queuedCompletion && <RefusalNotice completion={queuedCompletion} />;
  const { icon, tint } = STATE_STYLES[state];
  return (
    <Card tint={tint}>
      <Row
        leading={!isCompact && <IconCircle icon={icon} tint="surface" />}
        title={translateMessage(`chores.status.${state}`, {
          name: getChildName(family, item.takenByChildId),
        })}
        subtitle={formatNextStep({ ...item, state }, family)}
      />
      {note && <ParentNote note={note} tint="surface" />}
    </Card>
  );
}

function formatNextStep(
  { state, chore, retryUntil }: ChoreItem & { state: keyof typeof STATE_STYLES },
  { timeZone }: Family,
): string {
  if (state === 'open' && chore.isPhotoRequired) return translateMessage('chores.next.photo');
  if (state !== 'rejected') return translateMessage(`chores.next.${state}`);
  if (retryUntil === null) return translateMessage('chores.next.archived');
  return translateMessage('chores.next.rejected', {
    day: formatLocalDate(retryUntil, timeZone, 'weekday'),
    time: formatTime(retryUntil, timeZone),
  });
}
