import type { ReactNode } from 'react';
import { View } from 'react-native';

import { tintClassNames } from './tints';
import { Touchable } from './Touchable';

const CARD_GROUNDS = {
  ...tintClassNames,
  surface: 'border border-border bg-surface',
  primary: 'bg-primary',
  alert: 'border-2 border-danger bg-surface',
};

interface CardProps {
  children: ReactNode;
  tint?: keyof typeof CARD_GROUNDS;
  onPress?: () => void;
  className?: string;
  testID?: string;
}

export function Card({ tint = 'surface', onPress, className = '', ...props }: CardProps) {
  const cardClassName = `gap-3 rounded-card p-4 ${CARD_GROUNDS[tint]} ${className}`;
  return onPress ? (
    <Touchable className={cardClassName} onPress={onPress} {...props} />
  ) : (
    <View className={cardClassName} {...props} />
  );
}
