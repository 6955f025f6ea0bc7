import { View } from 'react-native';

import { useFamily } from '@/auth/session';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { LineChart } from '@/ui/LineChart';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';

import type { BankSummary } from './queries';

/** Renders nothing until a week before the current one has a balance. */
export function SavingsChart({ points }: { points: BankSummary['savingsHistory'] }) {
  const family = useFamily();
  const balances = points.map(({ balance }) => balance);
  if (!balances.slice(0, -1).some(Boolean)) return null;
  const startLabel = translateMessage('bank.chart.start', { count: balances.length - 1 });
  const startAmount = formatAmount(balances[0] ?? 0, family);
  const endAmount = formatAmount(balances.at(-1) ?? 0, family);

  return (
    <>
      <SectionHeader title={translateMessage('bank.chart.title')} />
      <Card>
        <LineChart
          values={balances}
          label={translateMessage('bank.chart.label', { startLabel, startAmount, endAmount })}
        />
        <View className="flex-row justify-between gap-3">
          <View className="shrink">
            <Text variant="amountSmall">{startAmount}</Text>
            <Text variant="secondary">{startLabel}</Text>
          </View>
          <View className="shrink items-end">
            <Text variant="amountSmall">{endAmount}</Text>
            <Text variant="secondary">{translateMessage('common.today')}</Text>
          </View>
        </View>
      </Card>
    </>
  );
}
