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

const DIGIT_WIDTH = 18;
const HORIZONTAL_SPACING = 116;

/** The two balances side by side, or stacked when the larger one would not fit half the width. */
export function BalanceCards({ balances }: { balances: Record<Account, number> }) {
  const { width, fontScale } = useWindowDimensions();
  const longestText = formatAmount(Math.max(balances.everyday, balances.savings), useFamily());
  const isStacked =
    2 * longestText.length * DIGIT_WIDTH * fontScale + HORIZONTAL_SPACING > width + DIGIT_WIDTH;
  return (
    <View className={`gap-3 ${isStacked ? 'flex-col' : 'flex-row'}`}>
      {ACCOUNTS.map((account) => (
        <View key={account} className={isStacked ? '' : 'flex-1'}>
          <BalanceCard account={account} balance={balances[account]} />
        </View>
      ))}
    </View>
  );
}

function BalanceCard({ account, balance }: { account: Account; balance: number }) {
  const { icon, tint } = ACCOUNT_APPEARANCES[account];
  return (
    <Card tint={tint} testID={`balance-${account}`}>
      <Icon icon={icon} size={26} />
      <View accessible>
        <Text variant="secondary">{translateMessage(`common.${account}`)}</Text>
        <Text variant="amountLarge" numberOfLines={1} adjustsFontSizeToFit>
          {formatAmount(useCountUp(balance), useFamily())}
        </Text>
      </View>
    </Card>
  );
}
