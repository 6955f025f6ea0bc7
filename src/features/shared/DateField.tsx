import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { formatDate, type IsoDate } from '@/i18n/dates';
import { useServices } from '@/services/appServices';
import { FieldFrame, type FieldFrameProps } from '@/ui/FieldFrame';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface DateFieldProps extends Omit<FieldFrameProps, 'children'> {
  value: IsoDate;
  minimumDate: IsoDate;
  maximumDate: IsoDate;
  onChange: (date: IsoDate) => void;
}

export function DateField({ label, hint, error, onChange, ...dateProps }: DateFieldProps) {
  const { Dialog } = useServices().datePicker;
  const [isOpen, setIsOpen] = useState(false);
  const dateText = formatDate(dateProps.value, 'full');
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${dateText}`}
        className="flex-row items-center gap-2 rounded-field border border-input-border bg-surface p-4"
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      >
        <Text className="flex-1">{dateText}</Text>
        <Icon icon={CalendarDays} size={20} />
      </Touchable>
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
