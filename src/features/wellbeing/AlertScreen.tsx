import Check from 'lucide-react-native/icons/check';

import { useSession } from '@/auth/session';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { NumberedSteps } from '@/features/shared/NumberedSteps';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { WriteButton } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';

import { AlertDetails } from './AlertDetails';
import { AlertHeading, useAlertTimeFormatter } from './AlertHeading';
import { EmergencyCard, HelplineRows } from './ContactCards';
import { ConversationStarter } from './ConversationStarter';
import { type Alert, useAlert, useMarkAlertHandled } from './queries';

/** For these, the emergency number precedes the guidance. */
const LIFE_THREATENING_CATEGORIES: Alert['category'][] = ['self_harm', 'medical', 'violence'];

export function AlertScreen({ route }: ScreenProps<'Alert'>) {
  const { alertId } = route.params;
  const { country } = useSession().family;
  const alertQuery = useAlert(alertId);
  const mutation = useMarkAlertHandled(alertId);
  const isLifeThreatening = LIFE_THREATENING_CATEGORIES.includes(alertQuery.data?.category ?? null);
  const emergencyCard = (
    <EmergencyCard title={translateMessage('alerts.emergency')} country={country} />
  );

  return (
    <Screen
      title={translateMessage('alerts.howToHelp')}
      footer={
        alertQuery.data?.handledAt === null && (
          <>
            <ErrorNotice isPinned error={mutation.error} />
            <WriteButton
              worksWhenLapsed
              icon={Check}
              label={translateMessage('alerts.markHandled')}
              isLoading={mutation.isPending}
              onPress={() => mutation.mutate()}
            />
          </>
        )
      }
    >
      <QueryBoundary query={alertQuery} fallback={<Skeleton heights={[150, 260]} />}>
        {(alert) => (
          <>
            <AlertSummary alert={alert} />
            {isLifeThreatening && emergencyCard}
            <AlertGuidance alert={alert} />
          </>
        )}
      </QueryBoundary>
      {!isLifeThreatening && emergencyCard}
      <HelplineRows country={country} />
      <Text variant="secondary">{translateMessage('alerts.limits')}</Text>
    </Screen>
  );
}

function getGuidanceName({ kind, category }: Alert) {
  if (kind === 'talk_request') return kind;
  return category === null || category === 'abuse' ? 'general' : category;
}

function AlertSummary({ alert }: { alert: Alert }) {
  const { parents } = useSession();
  const formatAlertTime = useAlertTimeFormatter();
  const handler = parents.find(({ id }) => id === alert.handledById);
  return (
    <Card tint={alert.handledAt ? 'surface' : 'alert'}>
      <AlertHeading alert={alert} />
      <AlertDetails alert={alert} />
      {alert.handledAt && (
        <Notice
          variant="success"
          message={translateMessage('alerts.handledBy', {
            name: handler?.displayName ?? translateMessage('alerts.formerParent'),
            time: formatAlertTime(alert.handledAt),
          })}
        />
      )}
    </Card>
  );
}

function AlertGuidance({ alert }: { alert: Alert }) {
  const guidanceName = getGuidanceName(alert);
  return (
    <>
      <SectionHeader title={translateMessage('alerts.steps')} />
      <Card>
        <NumberedSteps steps={translateMessage(`guidance.${guidanceName}.steps`).split('\n')} />
        <ConversationStarter
          label={translateMessage('alerts.trySaying')}
          text={translateMessage(`guidance.${guidanceName}.opener`)}
        />
      </Card>
    </>
  );
}
