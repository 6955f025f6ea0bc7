import { useFamily, useToday } from '@/auth/session';
import { convertToLocalDate, formatRelativeDate } from '@/i18n/dates';
import { formatAmount, formatSignedAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { IconCircle } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useIsLayoutCompact } from '@/ui/useIsLayoutCompact';

import { TRANSACTION_APPEARANCES } from './appearance';
import type { Transaction } from './queries';

export function TransactionRow({ transaction }: { transaction: Transaction }) {
  const family = useFamily();
  const isCompact = useIsLayoutCompact();
  const { type, account, amount, method, note, createdAt } = transaction;
  const accountName = translateMessage(`common.${account}`);
  const isTransfer = type === 'transfer';
  const details = [
    formatRelativeDate(convertToLocalDate(createdAt, family.timeZone), useToday()),
    account === 'savings' && !isTransfer && accountName,
    account === 'everyday' && method && translateMessage(`bank.method.${method}`),
  ];
  return (
    <Row
      leading={!isCompact && <IconCircle {...TRANSACTION_APPEARANCES[type]} />}
      title={translateMessage(`bank.transaction.${type}`, {
        note: note ?? '',
        account: accountName,
      })}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <Text variant="amountSmall" tone={amount > 0 && !isTransfer ? 'success' : 'default'}>
          {(isTransfer ? formatAmount : formatSignedAmount)(amount, family)}
        </Text>
      }
    />
  );
}
