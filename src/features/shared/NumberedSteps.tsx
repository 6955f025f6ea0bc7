import { View } from 'react-native';

import { Text } from '@/ui/Text';

export function NumberedSteps({ steps }: { steps: string[] }) {
  return steps.map((step, index) => (
    <View key={step} className="flex-row gap-3">
      <View className="h-7 w-7 items-center justify-center rounded-full bg-tint-yellow">
        <Text variant="secondaryStrong" maxFontSizeMultiplier={1.2}>
          {index + 1}
        </Text>
      </View>
      <Text className="flex-1 pt-0.5">{step}</Text>
    </View>
  ));
}
