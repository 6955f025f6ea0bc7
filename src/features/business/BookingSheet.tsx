import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Schemas } from '@/api/types';
import { useProfile } from '@/auth/profileHooks';
import { useFamily } from '@/auth/session';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useWriteRestriction, WriteButton } from '@/features/shared/WriteButton';
import { formatDate } from '@/i18n/dates';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';

import { formatBookingTitle } from './bookings';
import { DetailLine } from './DetailLine';
import { OpenApprovalsButton } from './OpenApprovalsButton';
import { useCancelBooking } from './queries';
import { BookingBadge } from './StatusBadges';

interface BookingSheetProps {
  booking: Schemas['BookingSummary'];
  onClose: () => void;
}

function NextStep({ booking, onClose }: BookingSheetProps) {
  const navigation = useNavigation();
  const { role } = useProfile();
  const { state } = booking;
  if (role === 'parent') return state === 'requested' && <OpenApprovalsButton onPress={onClose} />;
  if (state === 'declined' || state === 'cancelled') {
    return (
      <WriteButton
        label={translateMessage('business.booking.requestAgain')}
        onPress={() => {
          onClose();
          navigation.navigate('BookingRequest', { template: booking });
        }}
      />
    );
  }
  return (
    <>
      {state === 'requested' && (
        <Notice message={translateMessage('business.booking.needsApproval')} />
      )}
      <WriteButton
        label={translateMessage('business.booking.createInvoice')}
        disabled={state === 'requested'}
        onPress={() => {
          onClose();
          navigation.navigate('InvoiceBuilder', { booking });
        }}
      />
    </>
  );
}

/** A booking that has no invoice. */
export function BookingSheet({ booking, onClose }: BookingSheetProps) {
  const family = useFamily();
  const isRestricted = useWriteRestriction() !== null;
  const [isConfirming, setIsConfirming] = useState(false);
  const cancelBooking = useCancelBooking(booking.id, onClose);
  const isCancellable = ['requested', 'approved'].includes(booking.state);
  return (
    <Sheet title={formatBookingTitle(booking)} onClose={onClose}>
      <Card>
        <DetailLine label={translateMessage('business.booking.stateLabel')}>
          <BookingBadge state={booking.state} />
        </DetailLine>
        <DetailLine label={translateMessage('business.booking.dateLabel')}>
          {formatDate(booking.date, 'full')}
        </DetailLine>
        <DetailLine label={translateMessage('business.booking.priceLabel')}>
          {formatAmount(booking.price, family)}
        </DetailLine>
        {booking.note && (
          <DetailLine label={translateMessage('business.noteLabel')}>
            {translateMessage('business.note', { note: booking.note })}
          </DetailLine>
        )}
      </Card>
      {isConfirming ? (
        <>
          <Notice variant="warning" message={translateMessage('business.booking.cancelMessage')} />
          <ErrorNotice error={cancelBooking.error} />
          <WriteButton
            variant="danger"
            label={translateMessage('business.booking.cancelConfirm')}
            isLoading={cancelBooking.isPending}
            onPress={() => cancelBooking.mutate()}
          />
          <Button
            variant="outline"
            label={translateMessage('business.keep')}
            onPress={() => setIsConfirming(false)}
          />
        </>
      ) : (
        <>
          <NextStep booking={booking} onClose={onClose} />
          {isCancellable && (
            <Button
              variant="dangerLink"
              size="medium"
              label={translateMessage('business.booking.cancel')}
              disabled={isRestricted}
              onPress={() => setIsConfirming(true)}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
