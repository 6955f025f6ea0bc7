import { View } from 'react-native';

import { useProfile } from '@/auth/profileHooks';
import { useFamily } from '@/auth/session';
import { WriteButton } from '@/features/shared/WriteButton';
import { type Currency, formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

import { GOAL_APPEARANCES, TRANSACTION_APPEARANCES } from './appearance';
import type { Goal } from './queries';

const MAX_SHOWN_PAYDAY_COUNT = 52;

interface GoalCardProps {
  goal: Goal;
  onEdit: () => void;
  onPurchase: () => void;
}

export function GoalCard({ goal, onEdit, onPurchase }: GoalCardProps) {
  const family = useFamily();
  const { role } = useProfile();
  const isReached = goal.saved === goal.target;
  const percent = Math.floor((100 * goal.saved) / goal.target);
  return (
    <Card testID="goal">
      <Row
        leading={<IconCircle {...GOAL_APPEARANCES[goal.icon]} />}
        title={goal.name}
        subtitle={isReached ? translateMessage('goals.reached') : describeRemainder(goal, family)}
        trailing={<Text variant="amount">{translateMessage('goals.percent', { percent })}</Text>}
        onPress={onEdit}
      />
      <View className="gap-2">
        <ProgressBar fraction={goal.saved / goal.target} label={goal.name} />
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="secondary">{formatAmount(goal.saved, family)}</Text>
          <Text variant="secondary">{formatAmount(goal.target, family)}</Text>
        </View>
      </View>
      {isReached && (
        <WriteButton
          size="medium"
          icon={TRANSACTION_APPEARANCES.spend.icon}
          label={translateMessage(`goals.purchase.${role}`)}
          onPress={onPurchase}
        />
      )}
    </Card>
  );
}

function describeRemainder(goal: Goal, currency: Currency): string {
  const amount = formatAmount(goal.target - goal.saved, currency);
  const count = goal.remainingPaydayCount;
  return count !== null && count <= MAX_SHOWN_PAYDAY_COUNT
    ? translateMessage('goals.remainderWithPaydays', { amount, count })
    : translateMessage('goals.remainder', { amount });
}
