import { useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { formatDate, formatWeekday, type IsoDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { PeriodPager } from '@/ui/PeriodPager';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';

import {
  getMonth,
  getNextMonth,
  getPreviousMonth,
  type IsoMonth,
  listMonthWeeks,
} from './calendarMonths';
import { DayMarker, type DayStatus, getDayLabel } from './DayMarker';
import { useStreakDetails } from './queries';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const LEGEND_STATUSES = ['active', 'shielded', 'exempt', 'pending', 'missed'] as const;

interface StreakCalendarProps {
  childId: string;
  firstDate: IsoDate;
  today: IsoDate;
}

export function StreakCalendar({ childId, firstDate, today }: StreakCalendarProps) {
  const currentMonth = getMonth(today);
  const [month, setMonth] = useState(currentMonth);
  const monthQuery = useStreakDetails(childId, month === currentMonth ? undefined : month);
  return (
    <Card>
      <PeriodPager
        title={formatDate(`${month}-01`, 'month')}
        previous={{
          label: translateMessage('streaks.calendar.previous'),
          disabled: month <= getMonth(firstDate),
          onPress: () => setMonth(getPreviousMonth(month)),
        }}
        next={{
          label: translateMessage('streaks.calendar.next'),
          disabled: month >= currentMonth,
          onPress: () => setMonth(getNextMonth(month)),
        }}
      />
      <QueryBoundary query={monthQuery} fallback={<Skeleton heights={[260]} />}>
        {({ monthDays }) => <MonthGrid month={month} days={monthDays} today={today} />}
      </QueryBoundary>
      <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-2 border-t border-border pt-3">
        {LEGEND_STATUSES.map((status) => (
          <View key={status} className="flex-row items-center gap-1.5">
            <DayMarker status={status} size={22} />
            <Text variant="secondary">{translateMessage(`streaks.status.${status}`)}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

interface MonthGridProps {
  month: IsoMonth;
  days: Schemas['StreakDaySummary'][];
  today: IsoDate;
}

function MonthGrid({ month, days, today }: MonthGridProps) {
  const statuses = new Map(days.map(({ date, status }) => [date, status]));
  return (
    <View className="gap-2">
      <View aria-hidden className="flex-row">
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="caption" tone="secondary" className="flex-1 text-center">
            {formatWeekday(weekday, 'weekdayNarrow')}
          </Text>
        ))}
      </View>
      {listMonthWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map((date, weekday) => (
            <View key={weekday} className="flex-1 items-center">
              {date && (
                <CalendarDay date={date} status={statuses.get(date)} isToday={date === today} />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** `status` is undefined for a date before the child's first day or after today. */
function CalendarDay({
  date,
  status,
  isToday,
}: {
  date: IsoDate;
  status?: DayStatus;
  isToday: boolean;
}) {
  const dayOfMonth = String(Number(date.slice(8)));
  const hasIcon = status !== undefined && status !== 'open';
  return (
    <View
      accessible
      role="img"
      aria-label={status ? getDayLabel(date, status) : formatDate(date, 'full')}
      className="items-center"
    >
      <DayMarker status={status ?? 'open'} size={32} text={dayOfMonth} isToday={isToday} />
      {hasIcon && (
        <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.4}>
          {dayOfMonth}
        </Text>
      )}
    </View>
  );
}
