import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import type { ScreenProps } from '@/features/shared/featureDefinition';
import { PagedList } from '@/features/shared/PagedList';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { translateMessage } from '@/i18n/translate';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Icon } from '@/ui/Icon';
import { ShieldIllustration } from '@/ui/illustrations/ShieldIllustration';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { AlertHeading } from './AlertHeading';
import { type Alert, useAlertPages } from './queries';
import { useAlertText } from './useAlertText';

const EXCERPT_LINE_COUNT = 3;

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
              <AlertTile
                alert={alert}
                onPress={() => navigation.navigate('Alert', { alertId: alert.id })}
              />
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

function AlertTile({ alert, onPress }: { alert: Alert; onPress: () => void }) {
  const { text } = useAlertText(alert);
  return (
    <Card tint={alert.handledAt ? 'surface' : 'alert'} onPress={onPress}>
      <AlertHeading alert={alert} trailing={<Icon icon={ChevronRight} size={20} />} />
      <Text tone="secondary" numberOfLines={EXCERPT_LINE_COUNT}>
        {text}
      </Text>
      <View className="flex-row">
        {alert.handledAt ? (
          <Badge tint="green" icon={Check} label={translateMessage('alerts.handled')} />
        ) : (
          <Badge tint="orange" icon={Bell} label={translateMessage('alerts.open')} />
        )}
      </View>
    </Card>
  );
}
