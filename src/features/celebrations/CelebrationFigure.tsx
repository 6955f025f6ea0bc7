import { useWindowDimensions } from 'react-native';

import { Text } from '@/ui/Text';
import { useCountUp } from '@/ui/useCountUp';

/** The window width that each character needs at the hero size, gutters included. */
const WIDTH_PER_CHARACTER = 35;
const MAX_FONT_SCALE = 1.2;

interface CelebrationFigureProps {
  value: number;
  formatValue: (value: number) => string;
}

/** The large figure of a celebration, counting up from zero. */
export function CelebrationFigure({ value, formatValue }: CelebrationFigureProps) {
  const { width, fontScale } = useWindowDimensions();
  const characterWidth = WIDTH_PER_CHARACTER * Math.min(fontScale, MAX_FONT_SCALE);
  const isLong = formatValue(value).length * characterWidth > width;
  return (
    <Text
      variant={isLong ? 'amountLarge' : 'amountHero'}
      maxFontSizeMultiplier={isLong ? undefined : MAX_FONT_SCALE}
      className="text-center"
    >
      {formatValue(useCountUp(value, 0))}
    </Text>
  );
}
