import Sprout from 'lucide-react-native/icons/sprout';
import Wallet from 'lucide-react-native/icons/wallet';
import { View } from 'react-native';

import { useFamily } from '@/auth/session';
import { formatAmount, formatSignedAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Avatar, type AvatarName } from '@/ui/Avatar';
import { IconCircle } from '@/ui/Icon';
import { RowGroup } from '@/ui/Row';
import { Text } from '@/ui/Text';

import { CelebrationFigure } from './CelebrationFigure';
import { CelebrationFrame } from './CelebrationFrame';
import { CelebrationRow } from './CelebrationRow';

interface Payout {
  tokenCount: number;
  /** The gross amount, of which `savedAmount` went to Savings. */
  amount: number;
  savedAmount: number;
}

interface PaydayCelebrationProps {
  payouts: (Payout & { name: string; avatar: AvatarName })[];
  onClose: () => void;
}

/** The parent's celebration after a run, with a line for each child. */
export function PaydayCelebration({ payouts, onClose }: PaydayCelebrationProps) {
  const family = useFamily();
  return (
    <CelebrationFrame
      kind="payday"
      title={translateMessage('celebrations.payday.parentTitle')}
      actionLabel={translateMessage('common.done')}
      hasLongContent={payouts.length > 2}
      onClose={onClose}
    >
      <PayoutTotal
        amount={payouts.reduce((sum, { amount }) => sum + amount, 0)}
        tokenCount={payouts.reduce((sum, { tokenCount }) => sum + tokenCount, 0)}
      />
      <RowGroup>
        {payouts.map(({ name, avatar, amount, savedAmount }, index) => (
          <CelebrationRow
            key={index}
            icon={<Avatar name={avatar} />}
            title={name}
            subtitle={
              savedAmount > 0
                ? translateMessage('celebrations.payday.savedPart', {
                    amount: formatAmount(savedAmount, family),
                  })
                : undefined
            }
            gain={formatSignedAmount(amount, family)}
          />
        ))}
      </RowGroup>
    </CelebrationFrame>
  );
}

interface ChildPaydayCelebrationProps extends Payout {
  name: string;
  onOpenBank: () => void;
  onClose: () => void;
}

export function ChildPaydayCelebration({
  name,
  amount,
  savedAmount,
  tokenCount,
  onOpenBank,
  onClose,
}: ChildPaydayCelebrationProps) {
  const family = useFamily();
  return (
    <CelebrationFrame
      kind="payday"
      title={translateMessage('celebrations.payday.title', { name })}
      actionLabel={translateMessage('celebrations.payday.action')}
      onAction={onOpenBank}
      onClose={onClose}
    >
      <PayoutTotal amount={amount} tokenCount={tokenCount} />
      <RowGroup>
        {savedAmount > 0 && (
          <CelebrationRow
            icon={<IconCircle icon={Sprout} tint="green" />}
            title={translateMessage('celebrations.payday.saved')}
            gain={formatSignedAmount(savedAmount, family)}
          />
        )}
        {amount > savedAmount && (
          <CelebrationRow
            icon={<IconCircle icon={Wallet} tint="orange" />}
            title={translateMessage('celebrations.payday.spendable')}
            gain={formatSignedAmount(amount - savedAmount, family)}
          />
        )}
      </RowGroup>
    </CelebrationFrame>
  );
}

function PayoutTotal({ amount, tokenCount }: Omit<Payout, 'savedAmount'>) {
  const family = useFamily();
  return (
    <View className="pb-3">
      <CelebrationFigure value={amount} formatValue={(value) => formatAmount(value, family)} />
      {tokenCount > 0 && (
        <Text className="text-center">
          {translateMessage('celebrations.payday.tokens', { count: tokenCount })}
        </Text>
      )}
    </View>
  );
}
