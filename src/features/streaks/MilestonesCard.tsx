import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { FlameIllustration } from '@/ui/illustrations/FlameIllustration';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

import type { StreakSummary } from './streakText';

export function MilestonesCard({
  milestones,
  streak,
}: {
  milestones: number[];
  streak: StreakSummary;
}) {
  const { length, bestLength, nextMilestone } = streak;
  const progressText = nextMilestone
    ? translateMessage('streaks.milestones.next', { count: nextMilestone - length })
    : translateMessage('streaks.milestones.complete');
  return (
    <Card>
      <Text variant="label">{progressText}</Text>
      <ProgressBar fraction={nextMilestone ? length / nextMilestone : 1} label={progressText} />
      <View className="flex-row flex-wrap gap-y-3 pt-1">
        {milestones.map((count, index) => (
          <MilestoneBadge
            key={count}
            count={count}
            flameSize={30 + index * 3}
            isReached={bestLength >= count}
          />
        ))}
      </View>
    </Card>
  );
}

function MilestoneBadge({
  count,
  flameSize,
  isReached,
}: {
  count: number;
  flameSize: number;
  isReached: boolean;
}) {
  return (
    <View
      accessible
      role="img"
      aria-label={translateMessage(`streaks.milestones.${isReached ? 'reached' : 'unreached'}`, {
        count,
      })}
      className="w-1/3 items-center gap-1"
    >
      <View
        className={`h-14 w-14 items-center justify-center rounded-full ${isReached ? 'bg-tint-orange' : 'border border-dashed border-input-border'}`}
      >
        {isReached ? (
          <FlameIllustration size={flameSize} />
        ) : (
          <Icon icon={Lock} size={20} color="textSecondary" />
        )}
      </View>
      <Text
        variant="secondaryStrong"
        tone={isReached ? 'default' : 'secondary'}
        className="text-center"
      >
        {translateMessage('streaks.days', { count })}
      </Text>
    </View>
  );
}
