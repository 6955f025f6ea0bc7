import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { IconCircle } from './Icon';
import { RowGroup } from './Row';
import { Text } from './Text';
import type { Tint } from './tints';
import { useIsTextLarge } from './useIsTextLarge';

export interface IconListItem {
  icon: LucideIcon;
  tint: Tint;
  title: string;
  text: string;
}

/** A card of explanations, each with an icon. Large text takes the full width below its icon. */
export function IconList({ items }: { items: IconListItem[] }) {
  const isStacked = useIsTextLarge();
  return (
    <RowGroup>
      {items.map(({ icon, tint, title, text }) => (
        <View key={title} className={isStacked ? 'gap-2' : 'flex-row gap-3'}>
          <IconCircle icon={icon} tint={tint} />
          <View className={`gap-0.5 ${isStacked ? '' : 'flex-1'}`}>
            <Text variant="rowTitle">{title}</Text>
            <Text variant="secondary">{text}</Text>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
