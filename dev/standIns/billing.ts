import type { Billing } from '@/services/billing';

export function createFakeBilling(): Billing {
  return {};
}
