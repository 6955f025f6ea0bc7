import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';

import { useProfile } from '@/auth/profileHooks';
import { useFamily } from '@/auth/session';
import { PagedList } from '@/features/shared/PagedList';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Badge } from '@/ui/Badge';
import { EmptyState } from '@/ui/EmptyState';
import { MoneyJarIllustration } from '@/ui/illustrations/MoneyJarIllustration';
import { Screen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { Skeleton } from '@/ui/Skeleton';
import { useIsLayoutCompact } from '@/ui/useIsLayoutCompact';

import { BalanceCards } from './BalanceCards';
import { BankActions } from './BankActions';
import { GoalsSection } from './GoalsSection';
import { useBank } from './queries';
import { SavingsChart } from './SavingsChart';
import { TransactionRow } from './TransactionRow';

const MAX_PINNED_AMOUNT_LENGTH = 7;

/** One child's bank, as that child or a parent sees it. */
export function BankScreen({ childId, title }: { childId: string; title: string }) {
  const { role } = useProfile();
  const family = useFamily();
  const isCompact = useIsLayoutCompact();
  const bankQuery = useBank(childId);
  const amount = formatAmount(bankQuery.data?.lifetimeEarned ?? 0, family);
  const isBadgePinned = role === 'child' && !isCompact && amount.length <= MAX_PINNED_AMOUNT_LENGTH;
  const lifetimeBadge = bankQuery.data && (
    <Badge icon={Sparkles} label={translateMessage('bank.lifetime', { amount })} />
  );

  return (
    <Screen title={title} isScrollable={false} headerAction={isBadgePinned && lifetimeBadge}>
      <QueryBoundary
        hasGutter
        query={bankQuery}
        fallback={<Skeleton heights={[124, 54, 130, 210]} />}
      >
        {(bank) => (
          <PagedList
            query={bankQuery}
            items={bank.transactions}
            renderItem={(transaction) => <TransactionRow transaction={transaction} />}
            header={
              <>
                {!isBadgePinned && <View className="flex-row">{lifetimeBadge}</View>}
                <BalanceCards balances={bank} />
                <BankActions childId={childId} balances={bank} />
                <GoalsSection childId={childId} goals={bank.goals} />
                <SavingsChart points={bank.savingsHistory} />
                <SectionHeader title={translateMessage('bank.history')} />
              </>
            }
            emptyState={
              <EmptyState
                illustration={<MoneyJarIllustration size={88} />}
                title={translateMessage('bank.empty.title')}
                message={translateMessage(`bank.empty.${role}`)}
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
