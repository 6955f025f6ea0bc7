import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useProfile } from '@/auth/profileHooks';
import { useToday } from '@/auth/session';
import { addDays, formatDate, getWeekday, type IsoDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { Flame } from '@/ui/Flame';
import { ShieldIllustration } from '@/ui/illustrations/ShieldIllustration';
import { Text } from '@/ui/Text';
import { useIsLayoutCompact } from '@/ui/useIsLayoutCompact';
import { useIsTextLarge } from '@/ui/useIsTextLarge';

import { DayMarker, getDayLabel } from './DayMarker';
import { StreakNotice } from './StreakNotice';
import { getStreakHint, getStreakTitle, type StreakSummary } from './streakText';

interface StreakCardProps {
  childId: string;
  streak: StreakSummary;
  /** One line without the week strip, for a screen whose main card is another. */
  isCompact?: boolean;
}

/** A child's streak. It opens the Streak screen. */
export function StreakCard({ childId, streak, isCompact }: StreakCardProps) {
  const navigation = useNavigation();
  const { role } = useProfile();
  const today = useToday();
  const isLayoutCompact = useIsLayoutCompact();
  const isTextLarge = useIsTextLarge();
  const isSmall = isCompact || isLayoutCompact;
  const hint = !isCompact && <Text variant="secondary">{getStreakHint(streak)}</Text>;
  return (
    <Card
      testID="streak-card"
      tint={isCompact ? 'surface' : 'orange'}
      onPress={() => navigation.navigate('Streak', { childId })}
    >
      <View className="flex-row items-center gap-3">
        <Flame size={isSmall ? 44 : 68} level={streak.reachedMilestoneCount} />
        <View className="flex-1 gap-0.5">
          <Text variant={isSmall ? 'amountSmall' : 'amount'}>{getStreakTitle(streak, role)}</Text>
          {!isTextLarge && hint}
        </View>
        <View
          accessible
          role="img"
          aria-label={translateMessage('streaks.shields', { count: streak.shieldCount })}
          className="flex-row items-center gap-1"
        >
          <ShieldIllustration size={24} />
          <Text variant="label">{streak.shieldCount}</Text>
        </View>
      </View>
      {isTextLarge && hint}
      {!isCompact && (
        <View className="flex-row justify-between">
          {listWeekDays(streak, today).map(({ date, status }) => (
            <View key={date} accessible role="img" aria-label={getDayLabel(date, status)}>
              <DayMarker
                status={status}
                size={isLayoutCompact ? 32 : 37}
                text={formatDate(date, 'weekdayNarrow')}
                isToday={date === today}
              />
            </View>
          ))}
        </View>
      )}
      <StreakNotice notice={streak.notice} />
    </Card>
  );
}

/** Returns the week of `today`. A summary that was cached in an earlier week has none of its days. */
function listWeekDays({ week }: StreakSummary, today: IsoDate): StreakSummary['week'] {
  return week.map((day, weekday) => {
    const date = addDays(today, weekday - getWeekday(today));
    return day.date === date ? day : { date, status: 'open' };
  });
}
