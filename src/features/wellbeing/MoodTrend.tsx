import { View } from 'react-native';

import { translateMessage } from '@/i18n/translate';
import { accentColors } from '@/theme/colors';
import { useThemeColors } from '@/theme/ThemeScope';
import { Text } from '@/ui/Text';

import type { Snapshot } from './queries';

const BAR_STYLES = {
  good: { height: 48, backgroundColor: accentColors.green },
  mixed: { height: 32, backgroundColor: accentColors.yellow },
  low: { height: 16, backgroundColor: accentColors.coral },
};

/** One bar a week, oldest first. Height repeats what the colour says. */
export function MoodTrend({ moods }: { moods: Snapshot['mood'][] }) {
  const emptyBarStyle = { height: 4, backgroundColor: useThemeColors().border };
  const moodLabels = moods.map((mood) => translateMessage(`snapshots.mood.${mood ?? 'none'}`));
  return (
    <View
      accessible
      role="img"
      aria-label={translateMessage('snapshots.trend', { moods: moodLabels.join(', ') })}
      className="gap-1.5"
    >
      <View className="h-12 flex-row items-end gap-2">
        {moods.map((mood, index) => (
          <View
            key={index}
            className="flex-1 rounded-lg"
            style={mood ? BAR_STYLES[mood] : emptyBarStyle}
          />
        ))}
      </View>
      <View className="flex-row justify-between gap-3">
        <Text variant="secondary">
          {translateMessage('snapshots.trendStart', { count: moods.length })}
        </Text>
        <Text variant="secondary">{translateMessage('snapshots.trendEnd')}</Text>
      </View>
    </View>
  );
}
