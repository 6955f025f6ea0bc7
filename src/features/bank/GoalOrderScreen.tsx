import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { View } from 'react-native';

import { useFamily } from '@/auth/session';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { useWriteRestriction } from '@/features/shared/WriteButton';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Button, IconButton } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';

import { type Goal, useBank, useMoveGoal } from './queries';

export function GoalOrderScreen({ navigation, route }: ScreenProps<'GoalOrder'>) {
  const family = useFamily();
  const bankQuery = useBank(route.params.childId);
  const moveGoal = useMoveGoal();
  const restriction = useWriteRestriction();
  const isDisabled = moveGoal.isPending || restriction !== null;

  const renderGoal = ({ id, name, saved, target }: Goal, index: number, goals: Goal[]) => (
    <Row
      key={id}
      title={name}
      subtitle={translateMessage('goals.savedOfTarget', {
        saved: formatAmount(saved, family),
        target: formatAmount(target, family),
      })}
      trailing={
        <View className="flex-row">
          <IconButton
            icon={ArrowUp}
            label={translateMessage('goals.moveUp', { name })}
            disabled={isDisabled || index === 0}
            onPress={() => moveGoal.mutate({ goalId: id, index: index - 1 })}
          />
          <IconButton
            icon={ArrowDown}
            label={translateMessage('goals.moveDown', { name })}
            disabled={isDisabled || index === goals.length - 1}
            onPress={() => moveGoal.mutate({ goalId: id, index: index + 1 })}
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
      <QueryBoundary query={bankQuery}>
        {({ goals }) => <RowGroup>{goals.map(renderGoal)}</RowGroup>}
      </QueryBoundary>
    </Screen>
  );
}
