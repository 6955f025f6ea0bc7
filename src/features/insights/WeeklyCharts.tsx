import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { View } from 'react-native';

import { useFamily } from '@/auth/session';
import { TRANSACTION_APPEARANCES } from '@/features/bank/appearance';
import { addDays, formatDate } from '@/i18n/dates';
import { formatAmount, formatNumber } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { BarChart } from '@/ui/BarChart';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { PeriodPager } from '@/ui/PeriodPager';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useIsLayoutCompact } from '@/ui/useIsLayoutCompact';

import type { InsightsWeek } from './queries';

const METRICS = [
  { name: 'choreCount', color: 'blue', appearance: { icon: ListChecks, tint: 'blue' } },
  { name: 'earned', color: 'yellow', appearance: TRANSACTION_APPEARANCES.payday },
  { name: 'saved', color: 'green', appearance: TRANSACTION_APPEARANCES.autosave },
  { name: 'spent', color: 'purple', appearance: TRANSACTION_APPEARANCES.spend },
] as const;

/** One chart per metric. The week selector chooses the bar whose value each chart names. */
export function WeeklyCharts({ weeks }: { weeks: InsightsWeek[] }) {
  const family = useFamily();
  const isCompact = useIsLayoutCompact();
  const lastIndex = weeks.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);
  const weekLabels = weeks.map(({ weekStart }, index) =>
    index === lastIndex
      ? translateMessage('insights.thisWeek')
      : translateMessage('insights.weekRange', {
          start: formatDate(weekStart, 'dayMonthShort'),
          end: formatDate(addDays(weekStart, 6), 'dayMonthShort'),
        }),
  );

  return (
    <>
      <View className="rounded-full border border-border bg-surface">
        <PeriodPager
          title={weekLabels[selectedIndex] ?? ''}
          previous={{
            label: translateMessage('insights.previousWeek'),
            disabled: selectedIndex === 0,
            onPress: () => setSelectedIndex(selectedIndex - 1),
          }}
          next={{
            label: translateMessage('insights.nextWeek'),
            disabled: selectedIndex === lastIndex,
            onPress: () => setSelectedIndex(selectedIndex + 1),
          }}
        />
      </View>
      {METRICS.map(({ name, color, appearance }) => {
        const values = weeks.map((week) => week[name]);
        const formatValue = (value = 0) =>
          name === 'choreCount' ? formatNumber(value) : formatAmount(value, family);
        const total = formatValue(values.reduce((sum, value) => sum + value, 0));
        return (
          <Card key={name} testID={`insights-${name}`}>
            <Row
              leading={!isCompact && <IconCircle {...appearance} />}
              title={translateMessage(`insights.metric.${name}`)}
              subtitle={translateMessage('insights.total', { total, count: weeks.length })}
              trailing={<Text variant="amount">{formatValue(values[selectedIndex])}</Text>}
            />
            {values.some(Boolean) && (
              <BarChart
                values={values}
                selectedIndex={selectedIndex}
                color={color}
                startLabel={translateMessage('bank.chart.start', { count: lastIndex })}
                endLabel={translateMessage('insights.thisWeek')}
                label={weekLabels
                  .map((label, index) => `${label}: ${formatValue(values[index])}`)
                  .join(', ')}
              />
            )}
          </Card>
        );
      })}
    </>
  );
}
