import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';

import type { Schemas } from '@/api/types';
import { translateMessage } from '@/i18n/translate';
import { Badge } from '@/ui/Badge';

export const BOOKING_STYLES = {
  requested: { tint: 'yellow', icon: Clock },
  approved: { tint: 'blue', icon: Check },
  declined: { tint: 'orange', icon: X },
  cancelled: { tint: 'purple', icon: Ban },
  done: { tint: 'green', icon: CheckCheck },
} as const;

export const INVOICE_STYLES = {
  draft: { tint: 'purple', icon: Pencil },
  sent: { tint: 'blue', icon: Send },
  reported: { tint: 'yellow', icon: Clock },
  disputed: { tint: 'orange', icon: Info },
  paid: { tint: 'green', icon: CheckCheck },
  void: { tint: 'orange', icon: Ban },
} as const;

/** Combines the invoice's state with that of its payment report. */
export function getInvoiceStatus({
  state,
  paymentState,
}: Schemas['InvoiceSummary']): keyof typeof INVOICE_STYLES {
  if (paymentState === 'pending') return 'reported';
  return paymentState === 'rejected' ? 'disputed' : state;
}

export function BookingBadge({ state }: { state: Schemas['BookingState'] }) {
  const label = translateMessage(`business.booking.state.${state}`);
  return <Badge {...BOOKING_STYLES[state]} label={label} />;
}

export function InvoiceBadge({ invoice }: { invoice: Schemas['InvoiceSummary'] }) {
  const status = getInvoiceStatus(invoice);
  const label = translateMessage(`business.invoice.status.${status}`);
  return <Badge {...INVOICE_STYLES[status]} label={label} />;
}
