import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { ScreenProps } from '@/features/shared/featureDefinition';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { CompassIllustration } from '@/ui/illustrations/CompassIllustration';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

const BREATH_COUNT = 5;
const STEP_COUNT = BREATH_COUNT * 2;
const DURATION_MILLISECONDS = { in: 4000, out: 5000 };
const RESTING_SCALE = 0.55;

/** `stepIndex` counts breaths in and out, and is null before the start. */
function getPhase(stepIndex: number | null) {
  if (stepIndex === null) return 'ready';
  if (stepIndex === STEP_COUNT) return 'finished';
  return stepIndex % 2 === 0 ? 'in' : 'out';
}

export function BreathingScreen({ navigation }: ScreenProps<'Breathing'>) {
  const [stepIndex, setStepIndex] = useState<number | null>(null);
  const phase = getPhase(stepIndex);
  const isRunning = phase === 'in' || phase === 'out';
  const scale = useSharedValue(RESTING_SCALE);
  const circleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (!isRunning) return scale.set(withTiming(RESTING_SCALE));
    const duration = DURATION_MILLISECONDS[phase];
    scale.set(withTiming(phase === 'in' ? 1 : RESTING_SCALE, { duration }));
    AccessibilityInfo.announceForAccessibility(translateMessage(`breathing.${phase}`));
    const timer = setTimeout(() => setStepIndex((index) => (index ?? 0) + 1), duration);
    return () => clearTimeout(timer);
  }, [isRunning, phase, scale]);

  const idleLabel = translateMessage(phase === 'ready' ? 'breathing.start' : 'breathing.again');
  const progressLabel = translateMessage('breathing.progress', {
    number: Math.min(BREATH_COUNT, Math.floor((stepIndex ?? 0) / 2) + 1),
    total: BREATH_COUNT,
  });
  return (
    <Screen
      title={translateMessage('activities.breathing')}
      subtitle={isRunning ? progressLabel : translateMessage('activities.breathing.hint')}
      footer={
        <>
          <Button
            variant={phase === 'ready' ? 'primary' : 'outline'}
            label={isRunning ? translateMessage('breathing.stop') : idleLabel}
            onPress={() => setStepIndex(isRunning ? null : 0)}
          />
          {phase === 'finished' && (
            <Button label={translateMessage('common.done')} onPress={navigation.goBack} />
          )}
        </>
      }
    >
      <ProgressBar fraction={(stepIndex ?? 0) / STEP_COUNT} label={progressLabel} />
      <View className="grow items-center justify-center gap-2">
        <View className="mb-4 h-64 w-64 items-center justify-center rounded-full border-2 border-dashed border-input-border">
          <Animated.View style={[{ position: 'absolute' }, circleStyle]}>
            <View className="h-60 w-60 rounded-full bg-tint-blue" />
          </Animated.View>
          <View>
            <CompassIllustration size={84} />
          </View>
        </View>
        <Text variant="title" role="heading" className="text-center">
          {translateMessage(`breathing.${phase}`)}
        </Text>
        <Text tone="secondary" className="min-h-11 text-center">
          {translateMessage(`breathing.${phase}Hint`)}
        </Text>
      </View>
    </Screen>
  );
}
