import Coins from 'lucide-react-native/icons/coins';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import type { Schemas } from '@/api/types';
import { useFamily } from '@/auth/session';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useWriteRestriction, WriteButton } from '@/features/shared/WriteButton';
import { formatAmount } from '@/i18n/numbers';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { ConfirmSheet } from '@/ui/Sheet';

import { type InvoiceAction, useInvoiceAction } from './queries';
import { useShareInvoice } from './sharing';

interface InvoiceProps {
  invoice: Schemas['InvoiceResponse'];
}

const CONFIRMED_ACTIONS = {
  send: { messageKey: 'send', buttonProps: { icon: Send } },
  payment: { messageKey: 'markPaid', buttonProps: { icon: Coins } },
  void: { messageKey: 'void', buttonProps: { variant: 'dangerLink', size: 'medium' } },
} as const satisfies Partial<Record<InvoiceAction, unknown>>;

/** A button for an irreversible action, with its confirmation sheet. */
export function ConfirmedActionButton({
  invoice,
  action,
}: InvoiceProps & { action: keyof typeof CONFIRMED_ACTIONS }) {
  const { messageKey, buttonProps } = CONFIRMED_ACTIONS[action];
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useInvoiceAction(invoice.id, action, () => setIsConfirming(false));
  const isRestricted = useWriteRestriction() !== null;
  const parameters = {
    customer: invoice.booking.customerLabel,
    amount: formatAmount(invoice.total, useFamily()),
  };
  // The footer's button states the restriction, so the link does not repeat it.
  const Trigger = action === 'void' ? Button : WriteButton;
  return (
    <>
      <Trigger
        {...buttonProps}
        label={translateMessage(`business.invoice.${messageKey}`)}
        disabled={isRestricted}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={translateMessage(`business.invoice.${messageKey}Title`, parameters)}
          message={translateMessage(`business.invoice.${messageKey}Message`, parameters)}
          confirmLabel={translateMessage(`business.invoice.${messageKey}Confirm`)}
          cancelLabel={translateMessage(action === 'void' ? 'business.keep' : 'business.notYet')}
          variant={action === 'void' ? 'danger' : 'primary'}
          isLoading={mutation.isPending}
          onConfirm={() => mutation.mutate()}
          onClose={() => setIsConfirming(false)}
        >
          <ErrorNotice error={mutation.error} />
        </ConfirmSheet>
      )}
    </>
  );
}

export function ChildInvoiceActions({ invoice }: InvoiceProps) {
  const reportPayment = useInvoiceAction(invoice.id, 'payment-report');
  if (invoice.state === 'draft') return <ConfirmedActionButton invoice={invoice} action="send" />;
  if (invoice.state !== 'sent' || invoice.paymentState === 'pending') return null;
  return (
    <>
      <ErrorNotice isPinned error={reportPayment.error} />
      <WriteButton
        icon={Coins}
        label={translateMessage('business.invoice.report')}
        isLoading={reportPayment.isPending}
        onPress={() => reportPayment.mutate()}
      />
    </>
  );
}

export function ParentInvoiceActions({ invoice }: InvoiceProps) {
  const shareInvoice = useShareInvoice(invoice);
  if (invoice.state !== 'sent' && invoice.state !== 'paid') return null;
  return (
    <>
      <ErrorNotice isPinned error={shareInvoice.error} />
      <Button
        variant="outline"
        icon={Share}
        label={translateMessage('business.invoice.share')}
        isLoading={shareInvoice.isPending}
        onPress={() => shareInvoice.mutate()}
      />
      {invoice.state === 'sent' && <ConfirmedActionButton invoice={invoice} action="payment" />}
    </>
  );
}
