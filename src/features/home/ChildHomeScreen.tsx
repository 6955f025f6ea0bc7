import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useProfile } from '@/auth/profileHooks';
import { useFamily, useToday } from '@/auth/session';
import { TodayChores } from '@/features/chores/TodayChores';
import { advanceChildStatus } from '@/features/payday/cachedStatus';
import { ChildPaydayCard } from '@/features/payday/ChildPaydayCard';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { StreakCard } from '@/features/streaks/StreakCard';
import { formatDate } from '@/i18n/dates';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Avatar } from '@/ui/Avatar';
import { Card } from '@/ui/Card';
import { Screen } from '@/ui/Screen';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useCountUp } from '@/ui/useCountUp';

import { useChildHome } from './queries';

export function ChildHomeScreen() {
  const navigation = useNavigation();
  const profile = useProfile();
  const homeQuery = useChildHome();
  return (
    <Screen
      overline={formatDate(useToday(), 'full')}
      title={translateMessage('home.greeting', { name: profile.name })}
      headerAction={
        profile.role === 'child' && (
          <Touchable
            aria-label={translateMessage('home.profile')}
            onPress={() => navigation.navigate('ChildSettings')}
          >
            <Avatar name={profile.avatar} size={52} />
          </Touchable>
        )
      }
    >
      <QueryBoundary query={homeQuery} fallback={<Skeleton heights={[142, 72, 220, 72]} />}>
        {(home) => <ChildHome childId={profile.id} home={home} />}
      </QueryBoundary>
    </Screen>
  );
}

function ChildHome({ childId, home }: { childId: string; home: Schemas['ChildHomeResponse'] }) {
  const paydayStatus = advanceChildStatus(home.payday, useFamily(), useToday());
  const { isPayday } = paydayStatus;
  const paydayCard = <ChildPaydayCard status={paydayStatus} />;
  return (
    <>
      {isPayday && paydayCard}
      <StreakCard childId={childId} streak={home.streak} isCompact={isPayday} />
      {!isPayday && paydayCard}
      <TodayChores agenda={home.agenda} />
      <View className="flex-row flex-wrap gap-3">
        <BalanceTile account="everyday" balance={home.balances.everyday} />
        <BalanceTile account="savings" balance={home.balances.savings} />
      </View>
    </>
  );
}

function BalanceTile({ account, balance }: { account: 'everyday' | 'savings'; balance: number }) {
  const navigation = useNavigation();
  return (
    <Card
      className="min-w-[40%] grow"
      onPress={() => navigation.navigate('ChildTabs', { screen: 'Bank' })}
    >
      <View>
        <Text variant="secondary">{translateMessage(`common.${account}`)}</Text>
        <Text variant="amount">{formatAmount(useCountUp(balance), useFamily())}</Text>
      </View>
    </Card>
  );
}
