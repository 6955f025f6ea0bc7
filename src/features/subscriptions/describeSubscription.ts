import type { Schemas } from '@/api/types';
import { formatLocalDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import type { Tint } from '@/ui/tints';

export type Subscription = Schemas['SubscriptionResponse'];

export function describeSubscription(
  { status, purchase, trialDaysLeft, deletionScheduledAt }: Subscription,
  timeZone: string,
): { title: string; detail: string; tint: Tint } {
  if (purchase) {
    const date = formatLocalDate(purchase.expiresAt, timeZone, 'withYear');
    const state = purchase.willRenew ? 'renewing' : 'cancelled';
    return {
      title: translateMessage(`subscription.${state}`),
      detail: translateMessage(`subscription.${state}Detail`, { date }),
      tint: purchase.willRenew ? 'green' : 'yellow',
    };
  }
  if (status === 'trial') {
    return {
      title: translateMessage('subscription.trial', { count: trialDaysLeft }),
      detail: translateMessage('subscription.trialDetail'),
      tint: 'yellow',
    };
  }
  return {
    title: translateMessage('subscription.lapsed'),
    detail: deletionScheduledAt
      ? translateMessage('subscription.deletionDetail', {
          date: formatLocalDate(deletionScheduledAt, timeZone, 'withYear'),
        })
      : translateMessage('subscription.lapsedDetail'),
    tint: 'orange',
  };
}
