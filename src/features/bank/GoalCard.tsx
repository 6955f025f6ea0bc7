import { View } from 'react-native';

import { useProfile } from '@/auth/profileHooks';
import { useFamily } from '@/auth/session';
import { WriteButton } from '@/features/shared/WriteButton';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

import { GOAL_APPEARANCES, TRANSACTION_APPEARANCES } from './appearance';
import { formatGoalProgress } from './goalText';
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
  const paydayCount = goal.remainingPaydayCount;
  const hasEstimate = !isReached && paydayCount !== null && paydayCount <= MAX_SHOWN_PAYDAY_COUNT;
  return (
    <Card testID="goal">
      <Row
        leading={<IconCircle {...GOAL_APPEARANCES[goal.icon]} />}
        title={goal.name}
        subtitle={
          isReached
            ? translateMessage('goals.reached')
            : translateMessage('goals.remainder', {
                amount: formatAmount(goal.target - goal.saved, family),
              })
        }
        trailing={<Text variant="amount">{translateMessage('goals.percent', { percent })}</Text>}
        onPress={onEdit}
      />
      <View className="gap-2">
        <ProgressBar fraction={goal.saved / goal.target} label={goal.name} />
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="secondary">{formatGoalProgress(goal, family)}</Text>
          {hasEstimate && (
            <Text variant="secondary">
              {translateMessage('goals.estimate', { count: paydayCount })}
            </Text>
          )}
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
