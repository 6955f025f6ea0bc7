import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { View } from 'react-native';

import { useFamily } from '@/auth/session';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { useWriteRestriction } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { Button, IconButton } from '@/ui/Button';
import { IconCircle } from '@/ui/Icon';
import { Notice } from '@/ui/Notice';
import { Row, RowGroup } from '@/ui/Row';
import { RowSkeleton } from '@/ui/RowSkeleton';
import { Screen } from '@/ui/Screen';
import { useIsLayoutCompact } from '@/ui/useIsLayoutCompact';

import { GOAL_APPEARANCES } from './appearance';
import { formatGoalProgress } from './goalText';
import { type Goal, useBank, useMoveGoal } from './queries';

export function GoalOrderScreen({ navigation, route }: ScreenProps<'GoalOrder'>) {
  const family = useFamily();
  const bankQuery = useBank(route.params.childId);
  const moveGoal = useMoveGoal();
  const restriction = useWriteRestriction();
  const isCompact = useIsLayoutCompact();
  const isDisabled = moveGoal.isPending || restriction !== null;

  const renderGoal = (goal: Goal, index: number, goals: Goal[]) => (
    <Row
      key={goal.id}
      leading={!isCompact && <IconCircle {...GOAL_APPEARANCES[goal.icon]} />}
      title={goal.name}
      subtitle={formatGoalProgress(goal, family)}
      trailing={
        <View className="flex-row">
          <IconButton
            icon={ArrowUp}
            label={translateMessage('goals.moveUp', { name: goal.name })}
            disabled={isDisabled || index === 0}
            onPress={() => moveGoal.mutate({ goalId: goal.id, index: index - 1 })}
          />
          <IconButton
            icon={ArrowDown}
            label={translateMessage('goals.moveDown', { name: goal.name })}
            disabled={isDisabled || index === goals.length - 1}
            onPress={() => moveGoal.mutate({ goalId: goal.id, index: index + 1 })}
          />
        </View>
      }
    />
  );

  return (
    <Screen
      title={translateMessage('goals.order.title')}
      footer={
        <>
          <ErrorNotice error={moveGoal.error} />
          <Button label={translateMessage('common.done')} onPress={navigation.goBack} />
        </>
      }
    >
      <Notice message={restriction ?? translateMessage('goals.order.hint')} />
      <QueryBoundary query={bankQuery} fallback={<RowSkeleton rowCount={2} />}>
        {({ goals }) => <RowGroup>{goals.map(renderGoal)}</RowGroup>}
      </QueryBoundary>
    </Screen>
  );
}
