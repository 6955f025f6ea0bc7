import Compass from 'lucide-react-native/icons/compass';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Users from 'lucide-react-native/icons/users';

import { useFamily } from '@/auth/session';
import { PrivacyNoticeLink } from '@/features/accounts/PrivacyNoticeLink';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { translateMessage } from '@/i18n/translate';
import { useServices } from '@/services/appServices';
import { EmptyState } from '@/ui/EmptyState';
import { IconList } from '@/ui/IconList';
import { MoneyJarIllustration } from '@/ui/illustrations/MoneyJarIllustration';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { Skeleton } from '@/ui/Skeleton';

import { describeSubscription, type Subscription } from './describeSubscription';
import { ManagementActions } from './ManagementActions';
import { PurchaseForm } from './PurchaseForm';
import { useSubscription } from './queries';

const BENEFITS = [
  { name: 'family', icon: Users, tint: 'orange' },
  { name: 'features', icon: Compass, tint: 'purple' },
  { name: 'privacy', icon: EyeOff, tint: 'green' },
] as const;

export function SubscriptionScreen() {
  const subscriptionQuery = useSubscription();
  return (
    <Screen title={translateMessage('subscription.title')}>
      <QueryBoundary query={subscriptionQuery} fallback={<Skeleton heights={[200, 100, 56]} />}>
        {(subscription) => (
          <>
            <StatusCard subscription={subscription} />
            <SubscriptionActions subscription={subscription} />
            <SectionHeader title={translateMessage('subscription.benefits')} />
            <IconList
              items={BENEFITS.map(({ name, ...benefit }) => ({
                ...benefit,
                title: translateMessage(`subscription.benefit.${name}`),
                text: translateMessage(`subscription.benefit.${name}Detail`),
              }))}
            />
            <PrivacyNoticeLink />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function StatusCard({ subscription }: { subscription: Subscription }) {
  const { title, detail, tint } = describeSubscription(subscription, useFamily().timeZone);
  return (
    <EmptyState
      tint={tint}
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
