import ChartColumn from 'lucide-react-native/icons/chart-column';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Sprout from 'lucide-react-native/icons/sprout';

import { useChildName } from '@/features/shared/children';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { translateMessage } from '@/i18n/translate';
import { EmptyState, IconTiles } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { Skeleton } from '@/ui/Skeleton';

import { useInsights } from './queries';
import { WeeklyCharts } from './WeeklyCharts';

export function InsightsScreen({ route }: ScreenProps<'Insights'>) {
  const { childId } = route.params;
  const name = useChildName(childId);
  const insightsQuery = useInsights(childId);
  return (
    <Screen title={translateMessage('insights.title')} overline={name}>
      <QueryBoundary query={insightsQuery} fallback={<Skeleton heights={[48, 160, 160, 160]} />}>
        {({ weeks }) =>
          weeks.some((week) => week.choreCount || week.earned || week.saved || week.spent) ? (
            <WeeklyCharts weeks={weeks} />
          ) : (
            <EmptyState
              illustration={<IconTiles icons={[ListChecks, ChartColumn, Sprout]} />}
              title={translateMessage('insights.empty.title')}
              message={translateMessage('insights.empty.message', { name })}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
