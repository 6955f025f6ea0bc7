import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useProfile } from '@/auth/profileHooks';
import { useWriteRestriction } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { useIsTextLarge } from '@/ui/useIsTextLarge';

import { TRANSACTION_APPEARANCES } from './appearance';
import type { Account } from './queries';

const TRANSFER = {
  route: 'Transfer',
  type: 'transfer',
  messageKey: 'bank.action.transfer',
} as const;
const OWN_SPEND = { route: 'Spend', type: 'spend', messageKey: 'bank.action.ownSpend' } as const;
const PARENT_ACTIONS = [
  { route: 'Gift', type: 'gift', messageKey: 'bank.action.gift' },
  { route: 'Spend', type: 'spend', messageKey: 'bank.action.spend' },
  TRANSFER,
  { route: 'Adjustment', type: 'adjustment', messageKey: 'bank.action.adjustment' },
] as const;

interface BankActionsProps {
  childId: string;
  balances: Record<Account, number>;
}

/** Omits a form that the balances would refuse for any amount. */
function listChildActions({ everyday, savings }: Record<Account, number>) {
  if (everyday > 0) return [TRANSFER, OWN_SPEND];
  return savings > 0 ? [TRANSFER] : [];
}

export function BankActions({ childId, balances }: BankActionsProps) {
  const navigation = useNavigation();
  const { role } = useProfile();
  const restriction = useWriteRestriction();
  const isTextLarge = useIsTextLarge();
  const actions = role === 'parent' ? PARENT_ACTIONS : listChildActions(balances);
  if (actions.length === 0) return null;
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-3">
        {actions.map(({ route, type, messageKey }, index) => (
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
