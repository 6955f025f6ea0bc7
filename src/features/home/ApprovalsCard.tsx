import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '@/api/types';
import { formatNumber } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

import { sumApprovalCounts } from './queries';

const KINDS = ['chore', 'photo', 'booking', 'card', 'payment'] as const;

/** Returns, for example, "2 chores, 1 photo and 1 booking". */
function describeCounts(counts: Schemas['ApprovalCounts']): string {
  const parts = KINDS.filter((kind) => counts[`${kind}Count`] > 0).map((kind) =>
    translateMessage(`home.approvals.${kind}`, { count: counts[`${kind}Count`] }),
  );
  const lastPart = parts.pop() ?? '';
  return parts.length > 0
    ? translateMessage('home.approvals.list', { first: parts.join(', '), last: lastPart })
    : lastPart;
}

export function ApprovalsCard({ counts }: { counts: Schemas['ApprovalCounts'] }) {
  const navigation = useNavigation();
  const totalCount = sumApprovalCounts(counts);
  if (totalCount === 0) return null;
  return (
    <Card tint="primary">
      <Row
        tone="onPrimary"
        leading={
          <Text
            variant="amountHero"
            tone="onPrimary"
            maxFontSizeMultiplier={1}
            className="-my-2 px-1"
          >
            {formatNumber(totalCount)}
          </Text>
        }
        title={translateMessage('home.approvals.title')}
        subtitle={describeCounts(counts)}
        onPress={() => navigation.navigate('ParentTabs', { screen: 'Approvals' })}
      />
    </Card>
  );
}
