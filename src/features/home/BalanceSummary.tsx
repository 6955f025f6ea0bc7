import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useFamily } from '@/auth/session';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { TokenCount } from '@/ui/Badge';
import { Text } from '@/ui/Text';

export function BalanceSummary({ balances }: { balances: Schemas['ChildBalances'] }) {
  const family = useFamily();
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      <LabelledValue label={translateMessage('home.tokens')} className="min-w-[20%]">
        <TokenCount variant="amountSmall" count={balances.tokens} />
      </LabelledValue>
      {(['everyday', 'savings'] as const).map((account) => (
        <LabelledValue
          key={account}
          label={translateMessage(`common.${account}`)}
          className="min-w-[28%]"
        >
          <Text variant="amountSmall">{formatAmount(balances[account], family)}</Text>
        </LabelledValue>
      ))}
    </View>
  );
}

interface LabelledValueProps {
  label: string;
  className: string;
  children: ReactNode;
}

function LabelledValue({ label, className, children }: LabelledValueProps) {
  return (
    <View className={`grow gap-0.5 ${className}`}>
      <Text variant="secondary">{label}</Text>
      {children}
    </View>
  );
}
