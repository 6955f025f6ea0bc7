import { View } from 'react-native';

import { useProfile } from '@/auth/profileHooks';
import { useChildName } from '@/features/shared/children';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { translateMessage } from '@/i18n/translate';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Flame } from '@/ui/Flame';
import { Screen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';

import { FamilyStreakCard } from './FamilyStreakCard';
import { MilestonesCard } from './MilestonesCard';
import { PauseSection } from './PauseSection';
import { useStreakDetails } from './queries';
import { ShieldsCard } from './ShieldsCard';
import { StreakCalendar } from './StreakCalendar';
import { StreakNotice } from './StreakNotice';
import { getStreakHint, getStreakTitle, type StreakSummary } from './streakText';

export function StreakScreen({ route }: ScreenProps<'Streak'>) {
  const { childId } = route.params;
  const { role } = useProfile();
  const name = useChildName(childId);
  const streakQuery = useStreakDetails(childId);
  const title =
    role === 'parent'
      ? translateMessage('streaks.title.parent', { name })
      : translateMessage('streaks.title.child');
  return (
    <Screen title={title}>
      <QueryBoundary query={streakQuery} fallback={<Skeleton heights={[240, 110, 360]} />}>
        {({ summary, maxShieldCount, milestones, firstDate, pauses, pauseStartDates }) => (
          <>
            <StreakHeader streak={summary} />
            <StreakNotice notice={summary.notice} />
            <PauseSection
              childId={childId}
              pauses={pauses}
              startDates={pauseStartDates}
              notice={summary.notice}
            />
            <ShieldsCard count={summary.shieldCount} maximum={maxShieldCount} />
            <StreakCalendar childId={childId} firstDate={firstDate} today={summary.today} />
            <FamilyStreakCard length={summary.familyLength} />
            <SectionHeader title={translateMessage('streaks.milestones.title')} />
            <MilestonesCard milestones={milestones} streak={summary} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function StreakHeader({ streak }: { streak: StreakSummary }) {
  const { role } = useProfile();
  return (
    <Card tint="orange" className="items-center">
      <Flame size={112} level={streak.reachedMilestoneCount} />
      <View className="gap-0.5">
        <Text variant="amountLarge" className="text-center">
          {getStreakTitle(streak, role)}
        </Text>
        <Text tone="secondary" className="text-center">
          {getStreakHint(streak)}
        </Text>
      </View>
      {streak.bestLength > streak.length && (
        <Badge
          tint="surface"
          label={translateMessage('streaks.best', { count: streak.bestLength })}
        />
      )}
    </Card>
  );
}
