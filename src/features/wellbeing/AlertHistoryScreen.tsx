import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import type { ScreenProps } from '@/features/shared/featureDefinition';
import { PagedList } from '@/features/shared/PagedList';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { translateMessage } from '@/i18n/translate';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { ShieldIllustration } from '@/ui/illustrations/ShieldIllustration';
import { Screen } from '@/ui/Screen';

import { AlertHeading } from './AlertHeading';
import { useAlertPages } from './queries';

export function AlertHistoryScreen({ navigation }: ScreenProps<'AlertHistory'>) {
  const alertsQuery = useAlertPages();
  return (
    <Screen title={translateMessage('alerts.all')} isScrollable={false}>
      <QueryBoundary hasGutter query={alertsQuery}>
        {({ pages }) => (
          <PagedList
            layout="cards"
            query={alertsQuery}
            items={pages.flatMap(({ items }) => items)}
            renderItem={(alert) => (
              <Card
                tint={alert.handledAt ? 'surface' : 'alert'}
                onPress={() => navigation.navigate('Alert', { alertId: alert.id })}
              >
                <AlertHeading alert={alert} />
                <View className="flex-row pl-14">
                  {alert.handledAt ? (
                    <Badge tint="green" icon={Check} label={translateMessage('alerts.handled')} />
                  ) : (
                    <Badge tint="orange" icon={Bell} label={translateMessage('alerts.open')} />
                  )}
                </View>
              </Card>
            )}
            emptyState={
              <EmptyState
                tint="blue"
                illustration={<ShieldIllustration size={88} />}
                title={translateMessage('alerts.emptyTitle')}
                message={translateMessage('alerts.noneHint')}
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
