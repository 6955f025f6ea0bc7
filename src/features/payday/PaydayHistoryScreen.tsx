import { View } from 'react-native';

import { useFamily, useToday } from '@/auth/session';
import { PagedList } from '@/features/shared/PagedList';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { convertToLocalDate, formatRelativeDate } from '@/i18n/dates';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { MoneyJarIllustration } from '@/ui/illustrations/MoneyJarIllustration';
import { Screen } from '@/ui/Screen';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';

import { pairLinesWithChildren } from './lines';
import { PaydayLineSummary } from './PaydayLineSummary';
import { type PaydayRun, usePaydayRuns } from './queries';

export function PaydayHistoryScreen() {
  const runsQuery = usePaydayRuns();
  return (
    <Screen title={translateMessage('payday.history.title')} isScrollable={false}>
      <QueryBoundary hasGutter query={runsQuery} fallback={<Skeleton heights={[200, 200, 200]} />}>
        {({ pages }) => (
          <PagedList
            layout="cards"
            query={runsQuery}
            items={pages.flatMap((page) => page.items)}
            renderItem={(run) => <PaydayRunCard run={run} />}
            emptyState={
              <EmptyState
                illustration={<MoneyJarIllustration size={120} />}
                title={translateMessage('payday.history.empty.title')}
                message={translateMessage('payday.history.empty.message')}
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

function PaydayRunCard({ run }: { run: PaydayRun }) {
  const family = useFamily();
  return (
    <Card testID="payday-run">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading" role="heading">
          {formatRelativeDate(convertToLocalDate(run.createdAt, family.timeZone), useToday())}
        </Text>
        <Badge
          label={translateMessage(`payday.history.method.${run.method}`, {
            amount: formatAmount(run.total, family),
          })}
        />
      </View>
      {pairLinesWithChildren(run.lines, family).map(({ child, line }) => (
        <View key={child.id} className="border-t border-border pt-3">
          <PaydayLineSummary child={child} line={line} />
        </View>
      ))}
    </Card>
  );
}
