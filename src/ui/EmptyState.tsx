import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import type { Tint } from './tints';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  action?: ReactNode;
  tint?: Tint;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  tint = 'yellow',
}: EmptyStateProps) {
  return (
    <Card tint={tint}>
      <View className="items-center gap-1.5 px-2 pb-1 pt-2">
        <View className="pb-2">{illustration}</View>
        <Text variant="heading" role="heading" className="text-center">
          {title}
        </Text>
        <Text tone="secondary" className="text-center">
          {message}
        </Text>
      </View>
      {action}
    </Card>
  );
}

const TILE_CLASS_NAMES = [
  'mt-2 -rotate-12 bg-tint-blue',
  '-mx-1 bg-tint-orange',
  'mt-2 rotate-12 bg-tint-green',
];

/** Three fanned icon tiles: the illustration for a state that has no drawing of its own. */
export function IconTiles({ icons }: { icons: [LucideIcon, LucideIcon, LucideIcon] }) {
  return (
    <View className="flex-row items-start">
      {icons.map((icon, index) => (
        <View
          key={index}
          className={`h-[70px] w-[70px] items-center justify-center rounded-field border-[3px] border-surface ${TILE_CLASS_NAMES[index]}`}
        >
          <Icon icon={icon} size={32} />
        </View>
      ))}
    </View>
  );
}
