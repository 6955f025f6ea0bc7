import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';

import type { Schemas } from '@/api/types';
import { useToday } from '@/auth/session';
import { useChild } from '@/features/shared/children';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { NotFoundScreen } from '@/features/shared/NotFoundScreen';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { StreakCard } from '@/features/streaks/StreakCard';
import { translateMessage } from '@/i18n/translate';
import { Avatar } from '@/ui/Avatar';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { Skeleton } from '@/ui/Skeleton';
import { useIsLayoutCompact } from '@/ui/useIsLayoutCompact';

import { BalanceSummary } from './BalanceSummary';
import { describeProgress } from './progressText';
import { useParentHome } from './queries';

const SECTIONS = {
  chores: [
    { route: 'MarkDone', icon: CircleCheck, tint: 'green' },
    { route: 'Bonus', icon: Star, tint: 'yellow' },
    { route: 'ChoreEditor', icon: Plus, tint: 'blue' },
  ],
  money: [
    { route: 'ChildBank', icon: PiggyBank, tint: 'orange' },
    { route: 'PaydayExtras', icon: CalendarClock, tint: 'green' },
    { route: 'ChildBusiness', icon: Store, tint: 'purple' },
    { route: 'Insights', icon: ChartColumn, tint: 'blue' },
  ],
  profile: [
    { route: 'PairDevice', icon: Smartphone, tint: 'blue' },
    { route: 'EditChild', icon: UserRoundPen, tint: 'yellow' },
  ],
} as const;

export function ChildDetailScreen({ route }: ScreenProps<'ChildDetail'>) {
  const { childId } = route.params;
  const child = useChild(childId);
  const today = useToday();
  const homeQuery = useParentHome();
  const overview = homeQuery.data?.children.find((item) => item.child.id === childId);
  const isCompact = useIsLayoutCompact();

  if (!child) return <NotFoundScreen />;
  return (
    <Screen
      title={child.name}
      subtitle={overview && describeProgress(overview, today)}
      headerAction={!isCompact && <Avatar name={child.avatar} size={52} />}
    >
      <QueryBoundary query={homeQuery} fallback={<Skeleton heights={[80, 142, 220]} />}>
        {() => overview && <ChildDetail overview={overview} />}
      </QueryBoundary>
    </Screen>
  );
}

function ChildDetail({
  overview: { child, balances, streak },
}: {
  overview: Schemas['ChildOverview'];
}) {
  const navigation = useNavigation();
  return (
    <>
      <Card onPress={() => navigation.navigate('ChildBank', { childId: child.id })}>
        <BalanceSummary balances={balances} />
      </Card>
      <StreakCard childId={child.id} streak={streak} />
      <LinkSection name="chores" childId={child.id} />
      <LinkSection name="money" childId={child.id} />
      <LinkSection name="profile" childId={child.id} />
    </>
  );
}

function LinkSection({ name, childId }: { name: keyof typeof SECTIONS; childId: string }) {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={translateMessage(`home.section.${name}`)} />
      <RowGroup>
        {SECTIONS[name].map(({ route, icon, tint }) => (
          <Row
            key={route}
            leading={<IconCircle icon={icon} tint={tint} />}
            title={translateMessage(`home.link.${route}`)}
            onPress={() => navigation.navigate(route, { childId })}
          />
        ))}
      </RowGroup>
    </>
  );
}
