import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useFamily } from '@/auth/session';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { MoneyJarIllustration } from '@/ui/illustrations/MoneyJarIllustration';
import { TokenIllustration } from '@/ui/illustrations/TokenIllustration';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useCountUp } from '@/ui/useCountUp';
import { useIsLayoutCompact } from '@/ui/useIsLayoutCompact';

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
    <Card tint={isPayday ? 'surface' : 'yellow'} testID="payday-countdown">
      <Row
        leading={<TokenIllustration size={42} />}
        title={status.tokenCount > 0 ? tokenValue : translateMessage('payday.noTokens')}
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

function PaydayHero({ message, children }: { message: string; children: ReactNode }) {
  const isCompact = useIsLayoutCompact();
  return (
    <Card tint="primary" testID="payday-hero">
      <View className="flex-row items-center gap-2 p-1">
        <View className="flex-1 items-start gap-1">
          <Text variant={isCompact ? 'heading' : 'title'} tone="onPrimary" role="heading">
            {translateMessage('payday.hero.title')}
          </Text>
          <Text tone="onPrimary" className="pb-1.5">
            {message}
          </Text>
          {children}
        </View>
        <MoneyJarIllustration size={isCompact ? 84 : 116} />
      </View>
    </Card>
  );
}
