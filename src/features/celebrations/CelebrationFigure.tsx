import { Text } from '@/ui/Text';
import { useCountUp } from '@/ui/useCountUp';

const MAX_HERO_LENGTH = 9;

interface CelebrationFigureProps {
  value: number;
  formatValue: (value: number) => string;
}

/** The large figure of a celebration, counting up from zero. */
export function CelebrationFigure({ value, formatValue }: CelebrationFigureProps) {
  const isLong = formatValue(value).length > MAX_HERO_LENGTH;
  return (
    <Text
      variant={isLong ? 'amountLarge' : 'amountHero'}
      maxFontSizeMultiplier={1.2}
      className="text-center"
    >
      {formatValue(useCountUp(value, 0))}
    </Text>
  );
}
