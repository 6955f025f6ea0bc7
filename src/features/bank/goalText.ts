import { type Currency, formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';

import type { Goal } from './queries';

export function formatGoalProgress({ saved, target }: Goal, currency: Currency): string {
  return translateMessage('goals.savedOfTarget', {
    saved: formatAmount(saved, currency),
    target: formatAmount(target, currency),
  });
}
