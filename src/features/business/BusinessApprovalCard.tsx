import type { Schemas } from '@/api/types';
import { useFamily } from '@/auth/session';
import { RemotePhoto } from '@/features/media/RemotePhoto';
import { ApprovalCard } from '@/features/shared/ApprovalCard';
import { formatDate } from '@/i18n/dates';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Text } from '@/ui/Text';

import { formatBookingTitle } from './bookings';
import { CARD_ASPECT_RATIO } from './CardArtwork';
import { useDecideApproval } from './queries';

/** A booking, a card or a reported payment in the Approval Queue. */
export function BusinessApprovalCard({ approval }: { approval: Schemas['BusinessApproval'] }) {
  const { booking, card, payment } = approval;
  const family = useFamily();
  const decideApproval = useDecideApproval(approval);
  const sharedProps = {
    childId: approval.childId,
    rejectionHint: translateMessage(`business.approval.${approval.kind}.rejectionHint`),
    onApprove: (note?: string) => decideApproval.mutateAsync({ isApproved: true, note }),
    onReject: (note?: string) => decideApproval.mutateAsync({ isApproved: false, note }),
  };

  if (booking) {
    const date = formatDate(booking.date, 'short');
    return (
      <ApprovalCard
        {...sharedProps}
        allowsApprovalNote
        title={formatBookingTitle(booking)}
        detail={translateMessage('business.approval.booking.detail', { date })}
        trailing={<Text variant="amountSmall">{formatAmount(booking.price, family)}</Text>}
      />
    );
  }
  if (payment) {
    const amount = formatAmount(payment.total, family);
    const customer = payment.booking.customerLabel;
    return (
      <ApprovalCard
        {...sharedProps}
        allowsApprovalNote
        title={translateMessage('business.approval.payment.title', { customer })}
        detail={translateMessage('business.approval.payment.detail', { number: payment.number })}
        trailing={<Text variant="amountSmall">{amount}</Text>}
      >
        <Text variant="secondary">
          {translateMessage('business.approval.payment.message', { amount })}
        </Text>
      </ApprovalCard>
    );
  }
  return (
    card && (
      <ApprovalCard
        {...sharedProps}
        title={card.name}
        detail={translateMessage('business.approval.card.detail')}
      >
        <RemotePhoto
          isFullSize
          photo={{ id: card.photoId, state: card.state }}
          label={translateMessage('business.card.label', card)}
          aspectRatio={CARD_ASPECT_RATIO}
        />
      </ApprovalCard>
    )
  );
}
