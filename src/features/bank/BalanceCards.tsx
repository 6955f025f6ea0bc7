import { useWindowDimensions, View } from 'react-native';

import { useFamily } from '@/auth/session';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useCountUp } from '@/ui/useCountUp';

import { ACCOUNT_APPEARANCES, ACCOUNTS } from './appearance';
import type { Account } from './queries';

const CHARACTER_WIDTHS = { amountLarge: 18.5, amount: 13.5 };
/** The gutters, the gap and both cards' padding. */
const HORIZONTAL_SPACING = 116;

type AmountVariant = keyof typeof CHARACTER_WIDTHS;

/** The two balances side by side, or stacked if even the smaller type would not fit. */
export function BalanceCards({ balances }: { balances: Record<Account, number> }) {
  const { width, fontScale } = useWindowDimensions();
  const { length } = formatAmount(Math.max(balances.everyday, balances.savings), useFamily());
  const canFit = (variant: AmountVariant) =>
    2 * length * CHARACTER_WIDTHS[variant] * fontScale + HORIZONTAL_SPACING <= width;
  const variant = canFit('amountLarge') ? 'amountLarge' : 'amount';
  const isStacked = !canFit(variant);
  return (
    <View className={`gap-3 ${isStacked ? 'flex-col' : 'flex-row'}`}>
      {ACCOUNTS.map((account) => (
        <View key={account} className={isStacked ? '' : 'flex-1'}>
          <BalanceCard
            account={account}
            balance={balances[account]}
            variant={variant}
            isHorizontal={isStacked}
          />
        </View>
      ))}
    </View>
  );
}

interface BalanceCardProps {
  account: Account;
  balance: number;
  variant: AmountVariant;
  isHorizontal: boolean;
}

function BalanceCard({ account, balance, variant, isHorizontal }: BalanceCardProps) {
  const { icon, tint } = ACCOUNT_APPEARANCES[account];
  return (
    <Card
      tint={tint}
      testID={`balance-${account}`}
      className={isHorizontal ? 'flex-row items-center' : ''}
    >
      <Icon icon={icon} size={26} />
      <View accessible className="shrink">
        <Text variant="secondary">{translateMessage(`common.${account}`)}</Text>
        <Text variant={variant}>{formatAmount(useCountUp(balance), useFamily())}</Text>
      </View>
    </Card>
  );
}
