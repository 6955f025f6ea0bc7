import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useProfile } from '@/auth/profileHooks';
import { useWriteRestriction } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { useIsTextLarge } from '@/ui/useIsTextLarge';

import { TRANSACTION_APPEARANCES } from './appearance';

const ACTIONS = {
  child: [
    { route: 'Transfer', type: 'transfer', messageKey: 'bank.action.transfer' },
    { route: 'Spend', type: 'spend', messageKey: 'bank.action.ownSpend' },
  ],
  parent: [
    { route: 'Gift', type: 'gift', messageKey: 'bank.action.gift' },
    { route: 'Spend', type: 'spend', messageKey: 'bank.action.spend' },
    { route: 'Transfer', type: 'transfer', messageKey: 'bank.action.transfer' },
    { route: 'Adjustment', type: 'adjustment', messageKey: 'bank.action.adjustment' },
  ],
} as const;

export function BankActions({ childId }: { childId: string }) {
  const navigation = useNavigation();
  const { role } = useProfile();
  const restriction = useWriteRestriction();
  const isTextLarge = useIsTextLarge();
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-3">
        {ACTIONS[role].map(({ route, type, messageKey }, index) => (
          <Button
            key={route}
            className={isTextLarge ? 'w-full' : 'grow basis-2/5'}
            variant={index === 0 ? 'primary' : 'outline'}
            icon={TRANSACTION_APPEARANCES[type].icon}
            label={translateMessage(messageKey)}
            disabled={restriction !== null}
            onPress={() => navigation.navigate(route, { childId })}
          />
        ))}
      </View>
      {restriction && (
        <Text variant="secondary" className="text-center">
          {restriction}
        </Text>
      )}
    </View>
  );
}
