import { useFamily } from '@/auth/session';
import { useCurrentTime } from '@/services/useCurrentTime';

import { useSubscription } from './queries';
import { SubscriptionCard } from './SubscriptionCard';

const NOTICE_PERIOD_MILLISECONDS = 2 * 86_400_000;

/** Appears in the last two days of the trial. At any other time it makes no request. */
export function TrialEndingCard() {
  const remainingMilliseconds = Date.parse(useFamily().trialEndsAt) - useCurrentTime();
  const isEnding = remainingMilliseconds > 0 && remainingMilliseconds <= NOTICE_PERIOD_MILLISECONDS;
  return isEnding ? <UnsubscribedCard /> : null;
}

function UnsubscribedCard() {
  return useSubscription().data?.status === 'trial' ? <SubscriptionCard /> : null;
}
