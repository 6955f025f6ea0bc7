import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { View } from 'react-native';

import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { WriteButton } from '@/features/shared/WriteButton';
import { translateMessage } from '@/i18n/translate';
import { useServices } from '@/services/appServices';
import type { Plan } from '@/services/billing';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Notice } from '@/ui/Notice';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { usePlans, usePurchaseSubscription, useRestorePurchases } from './queries';

export function PurchaseForm() {
  const plansQuery = usePlans();
  const restorePurchases = useRestorePurchases();
  return (
    <>
      <QueryBoundary query={plansQuery} fallback={<Skeleton heights={[76, 76, 56]} />}>
        {(plans) => <PlanChoice plans={plans} />}
      </QueryBoundary>
      <ErrorNotice error={restorePurchases.error} />
      {restorePurchases.data === 0 && (
        <Notice message={translateMessage('subscription.nothingToRestore')} />
      )}
      <Button
        variant="link"
        size="medium"
        label={translateMessage('subscription.restore')}
        isLoading={restorePurchases.isPending}
        onPress={() => restorePurchases.mutate()}
      />
    </>
  );
}

function PlanChoice({ plans }: { plans: Plan[] }) {
  const { store } = useServices().billing;
  const purchaseSubscription = usePurchaseSubscription();
  const [productId, setProductId] = useState(plans[0]?.productId ?? '');
  return (
    <>
      <View role="radiogroup" aria-label={translateMessage('subscription.plans')} className="gap-2">
        {plans.map((plan) => (
          <PlanOption
            key={plan.productId}
            plan={plan}
            isSelected={plan.productId === productId}
            onPress={() => setProductId(plan.productId)}
          />
        ))}
      </View>
      {purchaseSubscription.error && (
        <>
          <ErrorNotice error={purchaseSubscription.error} />
          <Text variant="secondary">{translateMessage('subscription.failureAdvice')}</Text>
        </>
      )}
      {purchaseSubscription.data === 'pending' && (
        <Notice message={translateMessage('subscription.pending')} />
      )}
      <WriteButton
        worksWhenLapsed
        label={translateMessage('subscription.subscribe')}
        isLoading={purchaseSubscription.isPending}
        onPress={() => purchaseSubscription.mutate(productId)}
      />
      <Text variant="secondary" className="text-center">
        {translateMessage('subscription.terms', {
          store: translateMessage(`subscription.store.${store}`),
        })}
      </Text>
    </>
  );
}

function PlanOption({
  plan,
  isSelected,
  onPress,
}: {
  plan: Plan;
  isSelected: boolean;
  onPress: () => void;
}) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      className={`flex-row flex-wrap items-center gap-x-3 rounded-card border-2 bg-surface p-4 ${isSelected ? 'border-primary' : 'border-border'}`}
      onPress={onPress}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'primary' : 'inputBorder'}
      />
      <Text variant="rowTitle" className="grow">
        {translateMessage(`subscription.plan.${plan.period}`)}
      </Text>
      <View className="items-end">
        <Text variant="amountSmall">{plan.price}</Text>
        <Text variant="secondary">{translateMessage(`subscription.period.${plan.period}`)}</Text>
      </View>
    </Touchable>
  );
}
