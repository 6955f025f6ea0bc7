import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useFamily } from '@/auth/session';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { accentColors } from '@/theme/colors';
import { Avatar } from '@/ui/Avatar';
import { TokenIllustration } from '@/ui/illustrations/TokenIllustration';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useIsTextLarge } from '@/ui/useIsTextLarge';

import type { PaydayLine } from './queries';

interface PaydayLineSummaryProps {
  child: Schemas['ChildProfile'];
  line: PaydayLine;
}

/** Where one child's Payday money comes from, and how it splits between the accounts. */
export function PaydayLineSummary({ child, line }: PaydayLineSummaryProps) {
  const family = useFamily();
  const isTextLarge = useIsTextLarge();
  const savingsAmount = line.saved + line.interest;
  const tokenLabel = translateMessage('common.tokens', { count: line.tokenCount });
  const sources = [
    { label: translateMessage('payday.source.tokens'), amount: line.gross - line.allowance },
    { label: translateMessage('bank.transaction.allowance'), amount: line.allowance },
    { label: translateMessage('bank.transaction.interest'), amount: line.interest },
  ].filter(({ amount }) => amount > 0);

  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-end gap-x-3">
        <View className={isTextLarge ? 'basis-full' : 'grow basis-40'}>
          <Row
            leading={<Avatar name={child.avatar} />}
            title={child.name}
            subtitle={
              <View className="flex-row items-center gap-1.5">
                <TokenIllustration size={17} />
                <Text variant="secondaryStrong" tone="secondary" className="shrink">
                  {tokenLabel}
                </Text>
              </View>
            }
          />
        </View>
        <Text variant="amount">{formatAmount(line.total, family)}</Text>
      </View>
      {(line.allowance > 0 || line.interest > 0) && (
        <View className="gap-1">
          {sources.map(({ label, amount }) => (
            <View key={label} accessible className="flex-row justify-between gap-3">
              <Text variant="secondary">{label}</Text>
              <Text variant="secondaryStrong">{formatAmount(amount, family)}</Text>
            </View>
          ))}
        </View>
      )}
      <View aria-hidden className="h-2.5 flex-row gap-1">
        {savingsAmount > 0 && (
          <View className="min-w-2.5 rounded-full bg-success" style={{ flex: savingsAmount }} />
        )}
        {line.net > 0 && (
          <View
            className="min-w-2.5 rounded-full"
            style={{ flex: line.net, backgroundColor: accentColors.orange }}
          />
        )}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AccountShare label={translateMessage('common.savings')} amount={savingsAmount} />
        <AccountShare label={translateMessage('common.everyday')} amount={line.net} />
      </View>
    </View>
  );
}

function AccountShare({ label, amount }: { label: string; amount: number }) {
  return (
    <Text variant="secondary">
      {label} <Text variant="secondaryStrong">{formatAmount(amount, useFamily())}</Text>
    </Text>
  );
}
