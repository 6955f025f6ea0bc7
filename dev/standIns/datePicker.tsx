import { useState } from 'react';

import { translateMessage } from '@/i18n/translate';
import type { DateDialogProps, DatePicker } from '@/services/datePicker';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';

function BrowserDateDialog({ title, value, onSelect, onClose, ...range }: DateDialogProps) {
  const [date, setDate] = useState(value);
  return (
    <Sheet title={title} onClose={onClose}>
      <input
        type="date"
        aria-label="Date"
        value={date}
        min={range.minimumDate}
        max={range.maximumDate}
        style={{ padding: 16, borderRadius: 20, font: '17px Inter_400Regular' }}
        onChange={(event) => setDate(event.target.value)}
      />
      <Button
        label={translateMessage('common.done')}
        disabled={date < range.minimumDate || date > range.maximumDate}
        onPress={() => onSelect(date)}
      />
    </Sheet>
  );
}

/** Shows the browser's date input instead of the platform's calendar. */
export const browserDatePicker: DatePicker = { Dialog: BrowserDateDialog };
