import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useFamily } from '@/auth/session';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { IconCircle } from '@/ui/Icon';
import { MoneyJarIllustration } from '@/ui/illustrations/MoneyJarIllustration';
import { TokenIllustration } from '@/ui/illustrations/TokenIllustration';
import { Row } from '@/ui/Row';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';

import { useCountdown } from './countdown';
import { pairLinesWithChildren } from './lines';
import { PaydayLineSummary } from './PaydayLineSummary';

const MAX_HERO_TEXT_LENGTH = 9;

export function PaydayPreview({ preview }: { preview: Schemas['PaydayPreview'] }) {
  const family = useFamily();
  const hasLines = preview.lines.length > 0;
  return (
    <>
      {preview.hasRun && <AlreadyRanState nextPaydayAt={preview.nextPaydayAt} />}
      {preview.hasRun && hasLines && <SectionHeader title={translateMessage('payday.nextTime')} />}
      {!preview.hasRun &&
        (hasLines ? <PaydayTotal total={preview.total} /> : <NothingToPayState />)}
      {preview.pendingChoreCount > 0 && <PendingChoresCard count={preview.pendingChoreCount} />}
      {pairLinesWithChildren(preview.lines, family).map(({ child, line }) => (
        <Card key={child.id} testID={`payday-line-${child.name}`}>
          <PaydayLineSummary child={child} line={line} />
        </Card>
      ))}
    </>
  );
}

function PaydayTotal({ total }: { total: number }) {
  const family = useFamily();
  const totalText = formatAmount(total, family);
  return (
    <View accessible className="items-center pb-2 pt-3">
      <Text variant="secondary">{translateMessage('payday.total')}</Text>
      <Text
        variant={totalText.length > MAX_HERO_TEXT_LENGTH ? 'amountLarge' : 'amountHero'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {totalText}
      </Text>
      {family.autoSavePercent > 0 && (
        <Text variant="secondary">
          {translateMessage('payday.autoSave', { percent: family.autoSavePercent })}
        </Text>
      )}
    </View>
  );
}

function AlreadyRanState({ nextPaydayAt }: { nextPaydayAt: string }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      tint="surface"
      illustration={<MoneyJarIllustration size={120} />}
      title={translateMessage('errors.payday_already_ran')}
      message={translateMessage('payday.nextCountdown', { countdown: useCountdown(nextPaydayAt) })}
      action={
        <Button
          variant="outline"
          label={translateMessage('payday.seePaid')}
          onPress={() => navigation.navigate('PaydayHistory')}
        />
      }
    />
  );
}

function NothingToPayState() {
  return (
    <EmptyState
      tint="surface"
      illustration={<TokenIllustration size={88} />}
      title={translateMessage('payday.empty.title')}
      message={translateMessage('payday.empty.message')}
    />
  );
}

function PendingChoresCard({ count }: { count: number }) {
  const navigation = useNavigation();
  return (
    <Card>
      <Row
        leading={<IconCircle icon={Clock} tint="orange" />}
        title={translateMessage('payday.pending.title', { count })}
        subtitle={translateMessage('payday.pending.message')}
        onPress={() => navigation.navigate('ParentTabs', { screen: 'Approvals' }, { pop: true })}
      />
    </Card>
  );
}
