import Clock from 'lucide-react-native/icons/clock';
import Cloud from 'lucide-react-native/icons/cloud';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import House from 'lucide-react-native/icons/house';
import Moon from 'lucide-react-native/icons/moon';
import School from 'lucide-react-native/icons/school';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import type { ScreenProps } from '@/features/shared/featureDefinition';
import { HelpCard } from '@/features/wellbeing/HelpCard';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconCircle } from '@/ui/Icon';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';

import { ChoiceList } from './ChoiceList';

const TOPICS = [
  { name: 'school', icon: School },
  { name: 'friends', icon: Users },
  { name: 'home', icon: House },
  { name: 'night', icon: Moon },
  { name: 'other', icon: Cloud },
] as const;

function splitChoices(text: string) {
  return text.split('\n').map((label) => ({ label }));
}

/** The small steps on offer depend on the answer to the first question. */
function listQuestions(topicIndex = 0) {
  const topic = TOPICS[topicIndex] ?? TOPICS[0];
  return [
    {
      question: translateMessage('worryPlan.topicQuestion'),
      choices: TOPICS.map(({ name, icon }) => ({
        icon,
        label: translateMessage(`worryPlan.${name}`),
      })),
    },
    {
      question: translateMessage('worryPlan.stepQuestion'),
      choices: splitChoices(translateMessage(`worryPlan.${topic.name}.steps`)),
    },
    {
      question: translateMessage('worryPlan.helperQuestion'),
      choices: splitChoices(translateMessage('worryPlan.helpers')),
    },
    {
      question: translateMessage('worryPlan.timeQuestion'),
      choices: splitChoices(translateMessage('worryPlan.times')),
    },
  ];
}

export function WorryPlanScreen({ navigation }: ScreenProps<'WorryPlan'>) {
  const [answerIndexes, setAnswerIndexes] = useState<number[]>([]);
  const questions = listQuestions(answerIndexes[0]);
  const currentQuestion = questions[answerIndexes.length];
  const [, step = '', helper = '', time = ''] = answerIndexes.map(
    (answerIndex, index) => questions[index]?.choices[answerIndex]?.label,
  );
  const progressLabel = translateMessage('worryPlan.progress', {
    number: Math.min(answerIndexes.length + 1, questions.length),
    total: questions.length,
  });

  return (
    <Screen
      title={translateMessage('activities.worry_plan')}
      subtitle={currentQuestion ? progressLabel : translateMessage('worryPlan.finished')}
      onBack={
        answerIndexes.length > 0 ? () => setAnswerIndexes(answerIndexes.slice(0, -1)) : undefined
      }
      footer={
        !currentQuestion && (
          <Button label={translateMessage('common.done')} onPress={navigation.goBack} />
        )
      }
    >
      <ProgressBar
        fraction={(answerIndexes.length + 1) / (questions.length + 1)}
        label={progressLabel}
      />
      {currentQuestion ? (
        <ChoiceList
          {...currentQuestion}
          onChoose={(index) => setAnswerIndexes([...answerIndexes, index])}
        />
      ) : (
        <>
          <SectionHeader title={translateMessage('worryPlan.result')} />
          <Card tint="green">
            <Row
              leading={<IconCircle icon={Footprints} tint="surface" />}
              title={step}
              subtitle={translateMessage('worryPlan.resultStep')}
            />
            <Row
              leading={<IconCircle icon={HeartHandshake} tint="surface" />}
              title={helper}
              subtitle={translateMessage('worryPlan.resultHelper')}
            />
            <Row
              leading={<IconCircle icon={Clock} tint="surface" />}
              title={time}
              subtitle={translateMessage('worryPlan.resultTime')}
            />
          </Card>
          <Text tone="secondary">{translateMessage('worryPlan.resultHint')}</Text>
        </>
      )}
      <HelpCard />
    </Screen>
  );
}
