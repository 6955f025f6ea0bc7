import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useWindowDimensions } from 'react-native';

import type { Schemas } from '@/api/types';
import { useProfile } from '@/auth/profileHooks';
import { useFamily } from '@/auth/session';
import { formatDate } from '@/i18n/dates';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { IconCircle } from '@/ui/Icon';
import { Row } from '@/ui/Row';

import {
  BOOKING_STYLES,
  BookingBadge,
  getInvoiceStatus,
  INVOICE_STYLES,
  InvoiceBadge,
} from './StatusBadges';

const MIN_WIDTH_FOR_ICON = 360;

/** On a narrow screen or with large text, the text takes the space of the row's icon. */
function useIsRowIconVisible(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WIDTH_FOR_ICON;
}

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
  onPress: () => void;
}

export function BookingRow({ booking, onPress }: BookingRowProps) {
  const price = formatAmount(booking.price, useFamily());
  const isIconVisible = useIsRowIconVisible();
  const { tint } = BOOKING_STYLES[booking.state];
  return (
    <Row
      title={booking.customerLabel}
      subtitle={`${formatDate(booking.date, 'short')} · ${price}`}
      leading={isIconVisible && <IconCircle icon={CalendarDays} tint={tint} />}
      trailing={<BookingAction booking={booking} />}
      onPress={onPress}
    />
  );
}

export function InvoiceRow({ invoice }: { invoice: Schemas['InvoiceResponse'] }) {
  const navigation = useNavigation();
  const total = formatAmount(invoice.total, useFamily());
  const isIconVisible = useIsRowIconVisible();
  const { tint } = INVOICE_STYLES[getInvoiceStatus(invoice)];
  return (
    <Row
      title={invoice.booking.customerLabel}
      subtitle={`${translateMessage('business.invoice.number', { number: invoice.number })} · ${total}`}
      leading={isIconVisible && <IconCircle icon={ReceiptText} tint={tint} />}
      trailing={<InvoiceBadge invoice={invoice} />}
      onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}
    />
  );
}
