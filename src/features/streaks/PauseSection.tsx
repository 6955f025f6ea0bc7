import Moon from 'lucide-react-native/icons/moon';
import Pause from 'lucide-react-native/icons/pause';
import { useState } from 'react';

import type { Schemas } from '@/api/types';
import { useProfile } from '@/auth/profileHooks';
import { useToday } from '@/auth/session';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useWriteRestriction, WriteButton } from '@/features/shared/WriteButton';
import { formatDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { ConfirmSheet } from '@/ui/Sheet';

import { PauseSheet } from './PauseSheet';
import { useEndPause } from './queries';

type StreakPause = Schemas['StreakPauseResponse'];

interface PauseSectionProps {
  childId: string;
  pauses: StreakPause[];
  startDates: Schemas['PauseStartDates'];
}

/** The current and planned pauses. Only a parent can add or end one. */
export function PauseSection({ childId, pauses, startDates }: PauseSectionProps) {
  const isParent = useProfile().role === 'parent';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!isParent && pauses.length === 0) return null;
  return (
    <Card>
      <Row
        title={translateMessage('streaks.pause.title')}
        subtitle={translateMessage('streaks.pause.explanation')}
      />
      {pauses.map((pause) => (
        <PauseRow key={pause.id} childId={childId} pause={pause} isEditable={isParent} />
      ))}
      {isParent && (
        <WriteButton
          label={translateMessage('streaks.pause.open')}
          variant="outline"
          size="medium"
          icon={Pause}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <PauseSheet
          childId={childId}
          startDates={startDates}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

function PauseRow({
  childId,
  pause,
  isEditable,
}: {
  childId: string;
  pause: StreakPause;
  isEditable: boolean;
}) {
  const isCurrent = pause.startDate <= useToday();
  const isRestricted = useWriteRestriction() !== null;
  const [isConfirming, setIsConfirming] = useState(false);
  const endPause = useEndPause(childId, () => setIsConfirming(false));
  const start = formatDate(pause.startDate, 'dayMonthShort');
  const end = formatDate(pause.endDate, 'dayMonthShort');
  const dates = start === end ? start : translateMessage('streaks.pause.range', { start, end });
  return (
    <>
      <Row
        leading={<IconCircle icon={Moon} tint="purple" />}
        title={translateMessage(isCurrent ? 'streaks.pause.current' : 'streaks.pause.planned')}
        subtitle={dates}
        trailing={
          isEditable && (
            <Button
              label={translateMessage('streaks.pause.end')}
              accessibilityLabel={translateMessage('streaks.pause.endLabel', { dates })}
              variant="link"
              size="medium"
              disabled={isRestricted}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={translateMessage('streaks.pause.endTitle')}
          message={translateMessage('streaks.pause.endMessage')}
          confirmLabel={translateMessage('streaks.pause.endConfirm')}
          variant="primary"
          isLoading={endPause.isPending}
          onConfirm={() => endPause.mutate(pause.id)}
          onClose={() => setIsConfirming(false)}
        >
          <ErrorNotice error={endPause.error} />
        </ConfirmSheet>
      )}
    </>
  );
}
