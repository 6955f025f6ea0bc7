import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useFamily, useToday } from '@/auth/session';
import { StreakBadge } from '@/features/streaks/StreakBadge';
import type { IsoDate } from '@/i18n/dates';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Avatar } from '@/ui/Avatar';
import { TokenCount } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

/** Returns undefined for an overview that was cached before `today`. */
export function describeProgress(
  { progress: { doneCount, totalCount }, streak }: Schemas['ChildOverview'],
  today: IsoDate,
): string | undefined {
  if (streak.today < today) return undefined;
  return totalCount === 0
    ? translateMessage('home.noChoresToday')
    : translateMessage('home.progress', { doneCount, count: totalCount });
}

export function ChildCard({
  overview,
  onPress,
}: {
  overview: Schemas['ChildOverview'];
  onPress: () => void;
}) {
  const { child, balances, streak } = overview;
  const today = useToday();
  return (
    <Card testID="child-card" onPress={onPress}>
      <Row
        leading={<Avatar name={child.avatar} size={52} />}
        title={child.name}
        subtitle={describeProgress(overview, today)}
        trailing={<StreakBadge length={streak.length} />}
      />
      <View className="border-t border-border" />
      <Balances balances={balances} />
    </Card>
  );
}

export function Balances({ balances }: { balances: Schemas['ChildBalances'] }) {
  const family = useFamily();
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      <Figure label={translateMessage('home.tokens')}>
        <TokenCount variant="amountSmall" count={balances.tokens} />
      </Figure>
      {(['everyday', 'savings'] as const).map((account) => (
        <Figure key={account} label={translateMessage(`common.${account}`)}>
          <Text variant="amountSmall">{formatAmount(balances[account], family)}</Text>
        </Figure>
      ))}
    </View>
  );
}

function Figure({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="min-w-[28%] grow gap-0.5">
      <Text variant="secondary">{label}</Text>
      {children}
    </View>
  );
}
