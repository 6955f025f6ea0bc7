import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import type { Schemas } from '@/api/types';
import { useProfile } from '@/auth/profileHooks';
import { useFamily } from '@/auth/session';
import { formatDate } from '@/i18n/dates';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { IconCircle } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { useIsLayoutCompact } from '@/ui/useIsLayoutCompact';

import {
  BOOKING_STYLES,
  BookingBadge,
  getInvoiceStatus,
  INVOICE_STYLES,
  InvoiceBadge,
} from './StatusBadges';

function BookingAction({ booking }: { booking: Schemas['BookingResponse'] }) {
  const navigation = useNavigation();
  const isChild = useProfile().role === 'child';
  if (booking.state === 'approved' && booking.invoice)
    return <InvoiceBadge invoice={booking.invoice} />;
  if (booking.state !== 'approved' || !isChild) return <BookingBadge state={booking.state} />;
  return (
    <Button
      variant="outline"
      size="medium"
      label={translateMessage('business.booking.invoice')}
      accessibilityLabel={translateMessage('business.booking.invoiceFor', {
        customer: booking.customerLabel,
      })}
      onPress={() => navigation.navigate('InvoiceBuilder', { booking })}
    />
  );
}

interface BookingRowProps {
  booking: Schemas['BookingResponse'];
  /** Called for a booking without an invoice. Any other row opens its invoice. */
  onSelect: () => void;
}

export function BookingRow({ booking, onSelect }: BookingRowProps) {
  const navigation = useNavigation();
  const { invoice } = booking;
  const price = formatAmount(invoice?.total ?? booking.price, useFamily());
  const isCompact = useIsLayoutCompact();
  const { tint } = BOOKING_STYLES[booking.state];
  return (
    <Row
      title={booking.customerLabel}
      subtitle={`${formatDate(booking.date, 'short')} · ${price}`}
      leading={!isCompact && <IconCircle icon={CalendarDays} tint={tint} />}
      trailing={<BookingAction booking={booking} />}
      onPress={invoice ? () => navigation.navigate('Invoice', { invoiceId: invoice.id }) : onSelect}
    />
  );
}

export function InvoiceRow({ invoice }: { invoice: Schemas['InvoiceResponse'] }) {
  const navigation = useNavigation();
  const total = formatAmount(invoice.total, useFamily());
  const isCompact = useIsLayoutCompact();
  const { tint } = INVOICE_STYLES[getInvoiceStatus(invoice)];
  return (
    <Row
      title={invoice.booking.customerLabel}
      subtitle={`${translateMessage('business.invoice.number', { number: invoice.number })} · ${total}`}
      leading={!isCompact && <IconCircle icon={ReceiptText} tint={tint} />}
      trailing={<InvoiceBadge invoice={invoice} />}
      onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}
    />
  );
}
