import Moon from 'lucide-react-native/icons/moon';
import Pause from 'lucide-react-native/icons/pause';
import { useState } from 'react';

import type { Schemas } from '@/api/types';
import { useProfile } from '@/auth/profileHooks';
import { useToday } from '@/auth/session';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useWriteRestriction, WriteButton } from '@/features/shared/WriteButton';
import { addDays, countDaysBetween, formatDate, type IsoDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { ConfirmSheet } from '@/ui/Sheet';

import { type PauseRange, PauseSheet } from './PauseSheet';
import { useEndPause } from './queries';

type StreakPause = Schemas['StreakPauseResponse'];

const DEFAULT_DAY_COUNT = 7;

interface PauseSectionProps extends Pick<Schemas['StreakSummary'], 'notice'> {
  childId: string;
  pauses: StreakPause[];
  startDates: Schemas['PauseStartDates'];
}

/** The current and planned pauses. Only a parent can add or end one. */
export function PauseSection({ childId, pauses, startDates, notice }: PauseSectionProps) {
  const isParent = useProfile().role === 'parent';
  const today = useToday();
  const isRestricted = useWriteRestriction() !== null;
  const [sheetRange, setSheetRange] = useState<PauseRange | null>(null);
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
      {isParent && notice?.kind === 'reset' && (
        <Button
          label={translateMessage('streaks.pause.missed')}
          size="medium"
          disabled={isRestricted}
          onPress={() =>
            setSheetRange({
              startDate: notice.date,
              dayCount: countDaysBetween(notice.date, today),
            })
          }
        />
      )}
      {isParent && (
        <WriteButton
          label={translateMessage(
            pauses.length > 0 ? 'streaks.pause.another' : 'streaks.pause.open',
          )}
          variant="outline"
          size="medium"
          icon={Pause}
          onPress={() =>
            setSheetRange({
              startDate: findFirstUnpausedDate(pauses, today),
              dayCount: DEFAULT_DAY_COUNT,
            })
          }
        />
      )}
      {sheetRange && (
        <PauseSheet
          childId={childId}
          startDates={startDates}
          defaultRange={sheetRange}
          onClose={() => setSheetRange(null)}
        />
      )}
    </Card>
  );
}

/** `pauses` is in date order. */
function findFirstUnpausedDate(pauses: StreakPause[], today: IsoDate): IsoDate {
  return pauses.reduce(
    (date, pause) => (pause.startDate <= date ? addDays(pause.endDate, 1) : date),
    today,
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
