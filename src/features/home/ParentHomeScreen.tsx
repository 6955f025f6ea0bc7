import { useNavigation } from '@react-navigation/native';
import BedSingle from 'lucide-react-native/icons/bed-single';
import Dog from 'lucide-react-native/icons/dog';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import Utensils from 'lucide-react-native/icons/utensils';
import { memo } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useFamily, useToday } from '@/auth/session';
import { advanceFamilyStatus } from '@/features/payday/cachedStatus';
import { FamilyPaydayCard } from '@/features/payday/FamilyPaydayCard';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { WriteButton } from '@/features/shared/WriteButton';
import { FamilyStreakBadge } from '@/features/streaks/FamilyStreakBadge';
import { TrialEndingCard } from '@/features/subscriptions/TrialEndingCard';
import { AlertCard } from '@/features/wellbeing/AlertCard';
import { formatDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { EmptyState, IconTiles } from '@/ui/EmptyState';
import { IconCircle } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { Skeleton } from '@/ui/Skeleton';

import { ApprovalsCard } from './ApprovalsCard';
import { ChildCard } from './ChildCard';
import { useParentHome } from './queries';

export function ParentHomeScreen() {
  const homeQuery = useParentHome();
  return (
    <Screen overline={formatDate(useToday(), 'full')} title={useFamily().name}>
      <QueryBoundary query={homeQuery} fallback={<Skeleton heights={[80, 86, 148, 148]} />}>
        {(home) => (home.children.length > 0 ? <ParentHome home={home} /> : <FirstChildPrompt />)}
      </QueryBoundary>
    </Screen>
  );
}

function ParentHome({ home }: { home: Schemas['ParentHomeResponse'] }) {
  const navigation = useNavigation();
  const paydayStatus = advanceFamilyStatus(home.payday, useFamily(), useToday());
  const hasPayday = home.hasChores || home.payday.total > 0 || home.payday.hasRun;
  return (
    <>
      {home.alerts.items.map((alert) => (
        <AlertCard key={alert.id} alert={alert} />
      ))}
      <ApprovalsCard counts={home.approvals} />
      <TrialEndingCard />
      {!home.hasChores && <FirstChorePrompt />}
      {hasPayday && <FamilyPaydayCard status={paydayStatus} />}
      <SectionHeader
        title={translateMessage('home.children')}
        trailing={home.hasChores && <FamilyStreakBadge length={home.familyStreakLength} />}
      />
      {home.children.map((overview) => (
        <ChildSection key={overview.child.id} overview={overview} />
      ))}
      {home.hasChores && (
        <WriteButton
          variant="dashed"
          icon={Plus}
          label={translateMessage('home.addChore')}
          onPress={() => navigation.navigate('ChoreEditor')}
        />
      )}
    </>
  );
}

const ChildSection = memo(function ChildSection({
  overview,
}: {
  overview: Schemas['ChildOverview'];
}) {
  const navigation = useNavigation();
  return (
    <View className="gap-3">
      <ChildCard
        overview={overview}
        onPress={() => navigation.navigate('ChildDetail', { childId: overview.child.id })}
      />
      {!overview.hasDevice && <PairingPrompt child={overview.child} />}
    </View>
  );
});

function FirstChorePrompt() {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<IconTiles icons={[BedSingle, Dog, Utensils]} />}
      title={translateMessage('home.firstChore.title')}
      message={translateMessage('home.firstChore.message')}
      action={
        <WriteButton
          label={translateMessage('home.firstChore.action')}
          onPress={() => navigation.navigate('ChoreEditor')}
        />
      }
    />
  );
}

function FirstChildPrompt() {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<IconTiles icons={[BedSingle, UserRoundPlus, Dog]} />}
      title={translateMessage('home.noChildren.title')}
      message={translateMessage('home.noChildren.message')}
      action={
        <WriteButton
          label={translateMessage('home.addChild')}
          onPress={() => navigation.navigate('AddChild')}
        />
      }
    />
  );
}

function PairingPrompt({ child }: { child: Schemas['ChildSummary'] }) {
  const navigation = useNavigation();
  return (
    <Card>
      <Row
        leading={<IconCircle icon={Smartphone} />}
        title={translateMessage('home.pair', { name: child.name })}
        subtitle={translateMessage('home.pairDetail')}
        onPress={() => navigation.navigate('PairDevice', { childId: child.id })}
      />
    </Card>
  );
}
