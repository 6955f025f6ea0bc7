import Compass from 'lucide-react-native/icons/compass';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Users from 'lucide-react-native/icons/users';

import { useFamily } from '@/auth/session';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { translateMessage } from '@/i18n/translate';
import { useServices } from '@/services/appServices';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { IconCircle } from '@/ui/Icon';
import { MoneyJarIllustration } from '@/ui/illustrations/MoneyJarIllustration';
import { Notice } from '@/ui/Notice';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { Skeleton } from '@/ui/Skeleton';

import { describeSubscription, STATUS_TINTS, type Subscription } from './describeSubscription';
import { ManagementActions } from './ManagementActions';
import { PurchaseForm } from './PurchaseForm';
import { useSubscription } from './queries';

const BENEFITS = [
  { name: 'family', icon: Users, tint: 'orange' },
  { name: 'features', icon: Compass, tint: 'purple' },
  { name: 'privacy', icon: EyeOff, tint: 'green' },
] as const;

export function SubscriptionScreen({ navigation }: ScreenProps<'Subscription'>) {
  const subscriptionQuery = useSubscription();
  return (
    <Screen title={translateMessage('subscription.title')}>
      <QueryBoundary query={subscriptionQuery} fallback={<Skeleton heights={[200, 100, 56]} />}>
        {(subscription) => (
          <>
            <StatusCard subscription={subscription} />
            <SubscriptionActions subscription={subscription} />
            <SectionHeader title={translateMessage('subscription.benefits')} />
            <RowGroup>
              {BENEFITS.map(({ name, icon, tint }) => (
                <Row
                  key={name}
                  leading={<IconCircle icon={icon} tint={tint} />}
                  title={translateMessage(`subscription.benefit.${name}`)}
                  subtitle={translateMessage(`subscription.benefit.${name}Detail`)}
                />
              ))}
            </RowGroup>
            <Button
              variant="link"
              size="medium"
              label={translateMessage('account.privacyNotice')}
              onPress={() => navigation.navigate('PrivacyNotice', { audience: 'parent' })}
            />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function StatusCard({ subscription }: { subscription: Subscription }) {
  const { title, detail } = describeSubscription(subscription, useFamily().timeZone);
  return (
    <EmptyState
      tint={STATUS_TINTS[subscription.status]}
      illustration={<MoneyJarIllustration size={84} />}
      title={title}
      message={detail}
    />
  );
}

function SubscriptionActions({ subscription }: { subscription: Subscription }) {
  const { store } = useServices().billing;
  if (subscription.purchase) return <ManagementActions purchase={subscription.purchase} />;
  // Without credentials the server would refuse a purchase that the store had already charged for.
  if (!subscription.configuredStores.includes(store))
    return <Notice message={translateMessage('errors.store_not_configured')} />;
  return <PurchaseForm />;
}
