import { useWindowDimensions } from 'react-native';

import { Text } from '@/ui/Text';
import { useCountUp } from '@/ui/useCountUp';

/** The window width that each character needs at the hero size, gutters included. */
const WIDTH_PER_CHARACTER = 35;

interface CelebrationFigureProps {
  value: number;
  formatValue: (value: number) => string;
}

/** The large figure of a celebration, counting up from zero. */
export function CelebrationFigure({ value, formatValue }: CelebrationFigureProps) {
  const { width } = useWindowDimensions();
  const isLong = formatValue(value).length * WIDTH_PER_CHARACTER > width;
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
