import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { fieldLimits } from '@/api/fieldLimits';
import { useToday } from '@/auth/session';
import { formatDate, formatWeekday } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { ChipGroup } from '@/ui/Chip';
import { FieldFrame } from '@/ui/FieldFrame';
import { SelectField } from '@/ui/SelectField';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { type ChoreFormValues, listCycleStartDates, toggleValue } from './choreForm';

interface FieldProps {
  control: Control<ChoreFormValues>;
}

const COMMON_RECURRENCES = ['once', 'daily', 'weekly'] as const;
const ALL_RECURRENCES = [...COMMON_RECURRENCES, 'fortnightly', 'monthly'] as const;
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const SHORTEST_MONTH_LENGTH = 28;

export function RecurrenceFields({ control, isExpanded }: FieldProps & { isExpanded: boolean }) {
  const { value: recurrence, onChange } = useController({ control, name: 'recurrence' }).field;
  const options = (isExpanded ? ALL_RECURRENCES : COMMON_RECURRENCES).map((value) => ({
    value,
    label: translateMessage(`chores.recurrence.${value}`),
  }));
  return (
    <>
      <ChipGroup
        layout="stretch"
        label={translateMessage('chores.editor.recurrence')}
        hint={recurrence === 'once' ? translateMessage('chores.editor.onceHint') : undefined}
        options={options}
        value={recurrence}
        onChange={onChange}
      />
      {(recurrence === 'weekly' || recurrence === 'fortnightly') && (
        <WeekdayField control={control} />
      )}
      {recurrence === 'fortnightly' && <CycleStartField control={control} />}
      {recurrence === 'monthly' && <DayOfMonthField control={control} />}
    </>
  );
}

function WeekdayField({ control }: FieldProps) {
  const {
    field: { value: weekdays, onChange },
    fieldState,
  } = useController({
    control,
    name: 'weekdays',
    rules: {
      validate: (value, { recurrence }) =>
        value.length > 0 ||
        (recurrence !== 'weekly' && recurrence !== 'fortnightly') ||
        translateMessage('chores.editor.weekdaysError'),
    },
  });
  return (
    <FieldFrame
      label={translateMessage('chores.editor.weekdays')}
      error={fieldState.error?.message}
    >
      <View className="flex-row flex-wrap">
        {WEEKDAYS.map((weekday) => (
          <WeekdayToggle
            key={weekday}
            weekday={weekday}
            isSelected={weekdays.includes(weekday)}
            onPress={() => onChange(toggleValue(weekdays, weekday))}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

interface WeekdayToggleProps {
  weekday: number;
  isSelected: boolean;
  onPress: () => void;
}

function WeekdayToggle({ weekday, isSelected, onPress }: WeekdayToggleProps) {
  const colorClassName = isSelected
    ? 'border-primary bg-primary'
    : 'border-input-border bg-surface';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={formatWeekday(weekday)}
      className="h-[50px] w-[50px] p-0.5"
      onPress={onPress}
    >
      <View className={`flex-1 items-center justify-center rounded-full border ${colorClassName}`}>
        <Text
          variant="secondaryStrong"
          tone={isSelected ? 'onPrimary' : 'default'}
          maxFontSizeMultiplier={1.3}
        >
          {formatWeekday(weekday, 'weekdayShort')}
        </Text>
      </View>
    </Touchable>
  );
}

function CycleStartField({ control }: FieldProps) {
  const { value, onChange } = useController({ control, name: 'cycleStartDate' }).field;
  const options = listCycleStartDates(useToday()).map((date) => ({
    value: date,
    label: formatDate(date, 'full'),
  }));
  return (
    <SelectField
      label={translateMessage('chores.editor.cycleStart')}
      hint={translateMessage('chores.editor.cycleStartHint')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

function DayOfMonthField({ control }: FieldProps) {
  const { value, onChange } = useController({ control, name: 'dayOfMonth' }).field;
  const options = Array.from(
    { length: fieldLimits.ChoreRequest.dayOfMonth.maximum },
    (_, index) => ({
      value: String(index + 1),
      label: String(index + 1),
    }),
  );
  return (
    <SelectField
      label={translateMessage('chores.editor.dayOfMonth')}
      hint={
        value > SHORTEST_MONTH_LENGTH ? translateMessage('chores.editor.dayOfMonthHint') : undefined
      }
      options={options}
      value={String(value)}
      onChange={(day) => onChange(Number(day))}
    />
  );
}
