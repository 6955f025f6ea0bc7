import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useToday } from '@/auth/session';
import { StreakBadge } from '@/features/streaks/StreakBadge';
import { Avatar } from '@/ui/Avatar';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { useIsLayoutCompact } from '@/ui/useIsLayoutCompact';

import { BalanceSummary } from './BalanceSummary';
import { describeProgress } from './progressText';

export function ChildCard({
  overview,
  onPress,
}: {
  overview: Schemas['ChildOverview'];
  onPress: () => void;
}) {
  const { child, balances, streak } = overview;
  const today = useToday();
  const isCompact = useIsLayoutCompact();
  return (
    <Card testID="child-card" onPress={onPress}>
      <Row
        leading={<Avatar name={child.avatar} size={isCompact ? 40 : 52} />}
        title={child.name}
        subtitle={describeProgress(overview, today)}
        trailing={<StreakBadge length={streak.length} />}
      />
      <View className="border-t border-border" />
      <BalanceSummary balances={balances} />
    </Card>
  );
}
