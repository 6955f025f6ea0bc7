import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';

import type { Schemas } from '@/api/types';
import { useFamily } from '@/auth/session';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';

import { AlertCard } from './AlertCard';
import { AlertDetails } from './AlertDetails';
import { PushStatusCard } from './PushPrompts';
import { useWellbeing } from './queries';
import { SnapshotCard } from './SnapshotCard';
import { SnapshotsEmptyState } from './SnapshotsEmptyState';

const EXCERPT_LINE_COUNT = 5;

export function WellbeingScreen() {
  const navigation = useNavigation();
  const wellbeingQuery = useWellbeing();
  return (
    <Screen
      title={translateMessage('tabs.wellbeing')}
      headerAction={
        <Button
          variant="link"
          size="medium"
          label={translateMessage('alerts.all')}
          onPress={() => navigation.navigate('AlertHistory')}
        />
      }
    >
      <QueryBoundary query={wellbeingQuery} fallback={<Skeleton heights={[84, 320]} />}>
        {(wellbeing) => (
          <>
            <OpenAlerts {...wellbeing} />
            <PushStatusCard />
            <LatestSnapshots {...wellbeing} />
          </>
        )}
      </QueryBoundary>
      <Text variant="secondary">{translateMessage('alerts.limits')}</Text>
    </Screen>
  );
}

function OpenAlerts({ openAlerts, openAlertCount }: Schemas['WellbeingResponse']) {
  const navigation = useNavigation();
  if (openAlerts.length === 0) {
    return (
      <Card>
        <Row
          leading={<IconCircle icon={Bell} tint="green" />}
          title={translateMessage('alerts.none')}
          subtitle={translateMessage('alerts.noneHint')}
        />
      </Card>
    );
  }
  return (
    <>
      {openAlerts.map((alert) => (
        <AlertCard key={alert.id} alert={alert}>
          <AlertDetails alert={alert} maxLineCount={EXCERPT_LINE_COUNT} />
        </AlertCard>
      ))}
      {openAlertCount > openAlerts.length && (
        <Button
          variant="outline"
          label={translateMessage('alerts.more', { count: openAlertCount - openAlerts.length })}
          onPress={() => navigation.navigate('AlertHistory')}
        />
      )}
    </>
  );
}

function LatestSnapshots({ snapshots }: Schemas['WellbeingResponse']) {
  const navigation = useNavigation();
  const { children } = useFamily();
  return (
    <>
      <SectionHeader title={translateMessage('snapshots.heading')} />
      {snapshots.length === 0 && <SnapshotsEmptyState />}
      {snapshots.map(({ snapshot, moodTrend }) => (
        <SnapshotCard
          key={snapshot.id}
          snapshot={snapshot}
          child={children.find(({ id }) => id === snapshot.childId)}
          moodTrend={moodTrend}
        >
          <Text variant="secondary">{translateMessage('snapshots.disclaimer')}</Text>
          <Button
            variant="outline"
            size="medium"
            label={translateMessage('snapshots.earlier')}
            onPress={() => navigation.navigate('Snapshots', { childId: snapshot.childId })}
          />
        </SnapshotCard>
      ))}
    </>
  );
}
