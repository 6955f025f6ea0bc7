import { useNavigation } from '@react-navigation/native';

import { useFamily } from '@/auth/session';
import { translateMessage } from '@/i18n/translate';
import { Card } from '@/ui/Card';
import { MoneyJarIllustration } from '@/ui/illustrations/MoneyJarIllustration';
import { Row } from '@/ui/Row';

import { describeSubscription } from './describeSubscription';
import { useSubscription } from './queries';

/** Opens the Subscription screen. Until the status has loaded, it is a plain link. */
export function SubscriptionCard() {
  const navigation = useNavigation();
  const { timeZone } = useFamily();
  const { data: subscription } = useSubscription();
  const description = subscription && describeSubscription(subscription, timeZone);
  return (
    <Card tint={description?.tint ?? 'yellow'}>
      <Row
        leading={<MoneyJarIllustration size={48} />}
        title={description?.title ?? translateMessage('subscription.title')}
        subtitle={description?.detail}
        onPress={() => navigation.navigate('Subscription')}
      />
    </Card>
  );
}
