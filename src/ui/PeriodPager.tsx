import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { IconButton } from './Button';
import { Text } from './Text';

interface PagerAction {
  label: string;
  disabled: boolean;
  onPress: () => void;
}

interface PeriodPagerProps {
  title: string;
  previous: PagerAction;
  next: PagerAction;
}

/** Names a week or month between buttons that select the adjacent ones. */
export function PeriodPager({ title, previous, next }: PeriodPagerProps) {
  return (
    <View className="flex-row items-center">
      <IconButton icon={ChevronLeft} {...previous} />
      <Text variant="rowTitle" role="heading" aria-live="polite" className="flex-1 text-center">
        {title}
      </Text>
      <IconButton icon={ChevronRight} {...next} />
    </View>
  );
}
