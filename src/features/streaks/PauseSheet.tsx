import { useState } from 'react';

import { fieldLimits } from '@/api/fieldLimits';
import { useRecordId } from '@/api/hooks';
import type { Schemas } from '@/api/types';
import { DateField } from '@/features/shared/DateField';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { WriteButton } from '@/features/shared/WriteButton';
import { addDays, formatDate, type IsoDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { Sheet } from '@/ui/Sheet';
import { Stepper } from '@/ui/Stepper';
import { showToast } from '@/ui/Toast';

import { useCreatePause } from './queries';

export interface PauseRange {
  startDate: IsoDate;
  dayCount: number;
}

interface PauseSheetProps {
  childId: string;
  startDates: Schemas['PauseStartDates'];
  defaultRange: PauseRange;
  onClose: () => void;
}

export function PauseSheet({ childId, startDates, defaultRange, onClose }: PauseSheetProps) {
  const id = useRecordId();
  const [startDate, setStartDate] = useState(defaultRange.startDate);
  const [dayCount, setDayCount] = useState(defaultRange.dayCount);
  const createPause = useCreatePause(childId, () => {
    showToast(translateMessage('streaks.pause.saved'));
    onClose();
  });
  return (
    <Sheet title={translateMessage('streaks.pause.open')} onClose={onClose}>
      <DateField
        label={translateMessage('streaks.pause.start')}
        hint={translateMessage('streaks.pause.startHint', {
          date: formatDate(startDates.earliest, 'dayMonth'),
        })}
        value={startDate}
        minimumDate={startDates.earliest}
        maximumDate={startDates.latest}
        onChange={setStartDate}
      />
      <Stepper
        label={translateMessage('streaks.pause.duration')}
        hint={translateMessage('streaks.pause.until', {
          date: formatDate(addDays(startDate, dayCount - 1), 'full'),
        })}
        value={dayCount}
        {...fieldLimits.StreakPauseRequest.dayCount}
        formatValue={(count) => translateMessage('streaks.days', { count })}
        onChange={setDayCount}
      />
      <ErrorNotice error={createPause.error} />
      <WriteButton
        label={translateMessage('streaks.pause.submit')}
        isLoading={createPause.isPending}
        onPress={() => createPause.mutate({ id, startDate, dayCount })}
      />
    </Sheet>
  );
}
