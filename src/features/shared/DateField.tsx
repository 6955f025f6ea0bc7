import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';

import { formatDate, type IsoDate } from '@/i18n/dates';
import { useServices } from '@/services/appServices';
import { FieldButton } from '@/ui/FieldButton';
import { FieldFrame, type FieldFrameProps } from '@/ui/FieldFrame';

interface DateFieldProps extends Omit<FieldFrameProps, 'children'> {
  value: IsoDate;
  minimumDate: IsoDate;
  maximumDate: IsoDate;
  onChange: (date: IsoDate) => void;
}

export function DateField({ label, hint, error, onChange, ...dateProps }: DateFieldProps) {
  const { Dialog } = useServices().datePicker;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <FieldButton
        label={label}
        text={formatDate(dateProps.value, 'full')}
        icon={CalendarDays}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          {...dateProps}
          title={label}
          onSelect={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
