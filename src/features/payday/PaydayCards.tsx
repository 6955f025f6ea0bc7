import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useFamily } from '@/auth/session';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { MoneyJarIllustration } from '@/ui/illustrations/MoneyJarIllustration';
import { TokenIllustration } from '@/ui/illustrations/TokenIllustration';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useCountUp } from '@/ui/useCountUp';

import { useCountdown } from './countdown';

/** For Child Home: the countdown with the unpaid tokens, or the Payday hero on the day. */
export function ChildPaydayCard({ status }: { status: Schemas['ChildPaydayStatus'] }) {
  const navigation = useNavigation();
  const family = useFamily();
  const countdown = useCountdown(status.nextPaydayAt);
  const { isPayday, paidLine, unpaidTotal } = status;
  const tokenValue = translateMessage('payday.tokenValue', {
    count: useCountUp(status.tokenCount),
    amount: formatAmount(useCountUp(status.tokenAmount), family),
  });
  const countdownCard = (
    <Card tint="yellow" testID="payday-countdown">
      <Row
        leading={<TokenIllustration size={42} />}
        title={tokenValue}
        subtitle={translateMessage(isPayday ? 'payday.nextCountdown' : 'payday.countdown', {
          countdown,
        })}
        onPress={() => navigation.navigate('ChildTabs', { screen: 'Bank' })}
      />
    </Card>
  );
  if (!isPayday) return countdownCard;

  const total = paidLine?.total ?? unpaidTotal;
  const tokenCount = paidLine?.tokenCount ?? status.tokenCount;
  const message = translateMessage(paidLine ? 'payday.hero.paid' : 'payday.hero.earned', {
    amount: formatAmount(total, family),
  });
  return (
    <>
      <PaydayHero message={total > 0 ? message : translateMessage('payday.hero.empty')}>
        {tokenCount > 0 && (
          <Badge
            leading={<TokenIllustration size={17} />}
            label={translateMessage('common.tokens', { count: tokenCount })}
          />
        )}
      </PaydayHero>
      {paidLine && status.tokenCount > 0 && countdownCard}
    </>
  );
}

/** For Parent Home: "Run Payday" when a run is due, or else the countdown. */
export function FamilyPaydayCard({ status }: { status: Schemas['FamilyPaydayStatus'] }) {
  const navigation = useNavigation();
  const amount = formatAmount(status.total, useFamily());
  const countdown = useCountdown(status.nextPaydayAt);
  const openPreview = () => navigation.navigate('RunPayday');
  const jar = <MoneyJarIllustration size={54} />;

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
    <Card tint="yellow">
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
            : translateMessage('payday.earnedSoFar', { amount })
        }
        onPress={openPreview}
      />
    </Card>
  );
}

function PaydayHero({ message, children }: { message: string; children: ReactNode }) {
  return (
    <Card tint="primary" testID="payday-hero">
      <View className="flex-row items-center gap-2 p-1">
        <View className="flex-1 items-start gap-1">
          <Text variant="title" tone="onPrimary" role="heading">
            {translateMessage('payday.hero.title')}
          </Text>
          <Text tone="onPrimary" className="pb-1.5">
            {message}
          </Text>
          {children}
        </View>
        <MoneyJarIllustration size={116} />
      </View>
    </Card>
  );
}
