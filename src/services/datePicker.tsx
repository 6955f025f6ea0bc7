import DateTimePicker from '@react-native-community/datetimepicker';
import { type ComponentType, useState } from 'react';
import { Platform } from 'react-native';

import type { IsoDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { useThemeColors, useThemeName } from '@/theme/ThemeScope';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';

export interface DateDialogProps {
  title: string;
  value: IsoDate;
  minimumDate: IsoDate;
  maximumDate: IsoDate;
  onSelect: (date: IsoDate) => void;
  onClose: () => void;
}

export interface DatePicker {
  /** Open while it is mounted. The caller unmounts it in `onSelect` and in `onClose`. */
  Dialog: ComponentType<DateDialogProps>;
}

// The native pickers work in the device's time zone. Noon exists on every date in every zone.
function convertToDeviceTime(date: IsoDate): Date {
  return new Date(`${date}T12:00:00`);
}

function convertToIsoDate(time: Date): IsoDate {
  const utcTime = Date.UTC(time.getFullYear(), time.getMonth(), time.getDate());
  return new Date(utcTime).toISOString().slice(0, 10);
}

function DeviceDateDialog({ title, value, onSelect, onClose, ...range }: DateDialogProps) {
  const colors = useThemeColors();
  const isDark = useThemeName() === 'dark';
  const [selectedDate, setSelectedDate] = useState(value);
  const pickerProps = {
    testID: 'date-picker',
    mode: 'date',
    value: convertToDeviceTime(selectedDate),
    minimumDate: convertToDeviceTime(range.minimumDate),
    maximumDate: convertToDeviceTime(range.maximumDate),
  } as const;
  // Android reopens its dialog whenever a callback changes identity, so its props are fixed at mount.
  const [androidProps] = useState(() => ({
    ...pickerProps,
    onValueChange: (_event: unknown, time: Date) => onSelect(convertToIsoDate(time)),
    onDismiss: onClose,
  }));

  if (Platform.OS === 'android') return <DateTimePicker {...androidProps} />;
  return (
    <Sheet title={title} onClose={onClose}>
      <DateTimePicker
        {...pickerProps}
        display="inline"
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, time) => setSelectedDate(convertToIsoDate(time))}
      />
      <Button label={translateMessage('common.done')} onPress={() => onSelect(selectedDate)} />
    </Sheet>
  );
}

export const deviceDatePicker: DatePicker = { Dialog: DeviceDateDialog };
