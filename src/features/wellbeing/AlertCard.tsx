import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useWriteRestriction } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';

import { AlertHeading } from './AlertHeading';
import { useMarkAlertHandled } from './queries';

interface AlertCardProps {
  alert: Schemas['AlertSummary'];
  /** The alert's details. A card without them cannot be marked handled, since it is unread. */
  children?: ReactNode;
}

/** An open alert. */
export function AlertCard({ alert, children }: AlertCardProps) {
  const navigation = useNavigation();
  const mutation = useMarkAlertHandled(alert.id);
  const restriction = useWriteRestriction({ worksWhenLapsed: true });
  return (
    <Card tint="alert">
      <AlertHeading alert={alert} trailing={<Icon icon={Bell} color="danger" />} />
      {children}
      <ErrorNotice error={mutation.error} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          size="medium"
          className="grow"
          label={translateMessage('alerts.howToHelp')}
          onPress={() => navigation.navigate('Alert', { alertId: alert.id })}
        />
        {children && (
          <Button
            variant="outline"
            size="medium"
            className="grow"
            label={translateMessage('alerts.markHandled')}
            isLoading={mutation.isPending}
            disabled={restriction !== null}
            onPress={() => mutation.mutate()}
          />
        )}
      </View>
    </Card>
  );
}
