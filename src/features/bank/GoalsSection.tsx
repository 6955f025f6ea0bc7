import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { View } from 'react-native';

import { useWriteRestriction } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { Button, IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { SectionHeader } from '@/ui/SectionHeader';

import { GOAL_APPEARANCES } from './appearance';
import { GoalCard } from './GoalCard';
import type { Goal } from './queries';

interface GoalsSectionProps {
  childId: string;
  goals: Goal[];
  /** The kind of a goal that is created from this section. */
  kind?: Goal['kind'];
}

export function GoalsSection({ childId, goals, kind = 'personal' }: GoalsSectionProps) {
  const navigation = useNavigation();
  const isRestricted = useWriteRestriction() !== null;
  const openNewGoal = () => navigation.navigate('GoalEditor', { childId, kind });
  return (
    <View className="gap-2">
      <SectionHeader
        title={translateMessage(`goals.title.${kind}`)}
        trailing={
          <View className="flex-row items-center gap-1">
            {goals.length > 1 && (
              <IconButton
                variant="plain"
                icon={ArrowUpDown}
                label={translateMessage('goals.reorder')}
                disabled={isRestricted}
                onPress={() => navigation.navigate('GoalOrder', { childId })}
              />
            )}
            <Button
              variant="link"
              size="medium"
              label={translateMessage('goals.new')}
              disabled={isRestricted}
              onPress={openNewGoal}
            />
          </View>
        }
      />
      <View className="gap-3">
        {goals.map((goal) => (
          <GoalCard
            key={goal.id}
            goal={goal}
            onEdit={() => navigation.navigate('GoalEditor', { childId, goal })}
            onPurchase={() => navigation.navigate('GoalPurchase', { childId, goal })}
          />
        ))}
        {goals.length === 0 && (
          <Card tint="blue">
            <Row
              leading={
                <IconCircle
                  icon={GOAL_APPEARANCES[kind === 'business' ? 'tools' : 'bike'].icon}
                  tint="surface"
                />
              }
              title={translateMessage('goals.empty.title')}
              subtitle={translateMessage(`goals.empty.${kind}`)}
              onPress={isRestricted ? undefined : openNewGoal}
            />
          </Card>
        )}
      </View>
    </View>
  );
}
