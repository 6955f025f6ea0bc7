import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '@/api/types';
import { useFamily } from '@/auth/session';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { MoneyJarIllustration } from '@/ui/illustrations/MoneyJarIllustration';
import { Row } from '@/ui/Row';
import { useIsLayoutCompact } from '@/ui/useIsLayoutCompact';

import { useCountdown } from './countdown';

/** For Parent Home: "Run Payday" when a run is due, or else the countdown. */
export function FamilyPaydayCard({ status }: { status: Schemas['FamilyPaydayStatus'] }) {
  const navigation = useNavigation();
  const amount = formatAmount(status.total, useFamily());
  const countdown = useCountdown(status.nextPaydayAt);
  const openPreview = () => navigation.navigate('RunPayday');
  const isCompact = useIsLayoutCompact();
  const jar = !isCompact && <MoneyJarIllustration size={54} />;

  if (status.isDue) {
    return (
      <Card tint={status.isPayday ? 'surface' : 'yellow'}>
        <Row
          leading={jar}
          title={translateMessage(status.isPayday ? 'payday.hero.title' : 'payday.overdue')}
          subtitle={
            status.total > 0
              ? translateMessage('payday.readyToPay', { amount })
              : translateMessage('payday.empty.title')
          }
        />
        <Button label={translateMessage('payday.run')} onPress={openPreview} />
      </Card>
    );
  }
  const isJustPaid = status.isPayday && status.hasRun;
  return (
    <Card tint={status.isPayday ? 'surface' : 'yellow'}>
      <Row
        leading={jar}
        title={
          isJustPaid
            ? translateMessage('payday.done')
            : translateMessage('payday.countdown', { countdown })
        }
        subtitle={
          isJustPaid
            ? translateMessage('payday.nextCountdown', { countdown })
            : translateMessage(status.total > 0 ? 'payday.earnedSoFar' : 'payday.nothingEarned', {
                amount,
              })
        }
        onPress={openPreview}
      />
    </Card>
  );
}
