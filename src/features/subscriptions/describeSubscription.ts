import type { Schemas } from '@/api/types';
import { convertToLocalDate, formatDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';

export type Subscription = Schemas['SubscriptionResponse'];

export const STATUS_TINTS = { trial: 'yellow', active: 'green', lapsed: 'orange' } as const;

export function formatLocalDate(time: string, timeZone: string): string {
  return formatDate(convertToLocalDate(time, timeZone), 'withYear');
}

export function describeSubscription(
  { status, purchase, trialDaysLeft, deletionScheduledAt }: Subscription,
  timeZone: string,
): { title: string; detail: string } {
  if (purchase) {
    const date = formatLocalDate(purchase.expiresAt, timeZone);
    const state = purchase.willRenew ? 'renewing' : 'cancelled';
    return {
      title: translateMessage(`subscription.${state}`),
      detail: translateMessage(`subscription.${state}Detail`, { date }),
    };
  }
  if (status === 'trial') {
    return {
      title: translateMessage('subscription.trial', { count: trialDaysLeft }),
      detail: translateMessage('subscription.trialDetail'),
    };
  }
  return {
    title: translateMessage('subscription.lapsed'),
    detail: deletionScheduledAt
      ? translateMessage('subscription.deletionDetail', {
          date: formatLocalDate(deletionScheduledAt, timeZone),
        })
      : translateMessage('subscription.lapsedDetail'),
  };
}
