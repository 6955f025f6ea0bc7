import type { Schemas } from '@/api/types';
import { useProfile } from '@/auth/profileHooks';
import { useChildName } from '@/features/shared/children';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { translateMessage } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { Skeleton } from '@/ui/Skeleton';

import { ChildInvoiceActions, ConfirmedActionButton, ParentInvoiceActions } from './InvoiceActions';
import { InvoicePreview } from './InvoicePreview';
import { useInvoice } from './queries';
import { ReviewNotice } from './ReviewNotice';
import { getInvoiceStatus, INVOICE_STYLES } from './StatusBadges';

const NOTICE_VARIANTS = {
  draft: 'info',
  sent: 'info',
  reported: 'warning',
  disputed: 'warning',
  paid: 'success',
  void: 'warning',
} as const;

function InvoiceDetails({ invoice }: { invoice: Schemas['InvoiceResponse'] }) {
  const { role } = useProfile();
  const name = useChildName(invoice.childId);
  const status = getInvoiceStatus(invoice);
  return (
    <>
      <ReviewNotice
        variant={NOTICE_VARIANTS[status]}
        icon={INVOICE_STYLES[status].icon}
        message={translateMessage(`business.invoice.${role}.${status}`, { name })}
        note={invoice.note}
      />
      <InvoicePreview invoice={invoice} />
      {(invoice.state === 'draft' || invoice.state === 'sent') && (
        <ConfirmedActionButton invoice={invoice} action="void" />
      )}
    </>
  );
}

export function InvoiceScreen({ navigation, route }: ScreenProps<'Invoice'>) {
  const isChild = useProfile().role === 'child';
  const invoiceQuery = useInvoice(route.params.invoiceId);
  const invoice = invoiceQuery.data;
  const Actions = isChild ? ChildInvoiceActions : ParentInvoiceActions;
  return (
    <Screen
      title={
        invoice
          ? translateMessage('business.invoice.title', { number: invoice.number })
          : translateMessage('business.invoice.heading')
      }
      headerAction={
        isChild &&
        invoice?.state === 'draft' && (
          <Button
            variant="link"
            size="medium"
            label={translateMessage('common.edit')}
            accessibilityLabel={translateMessage('business.invoice.edit')}
            onPress={() =>
              navigation.navigate('InvoiceBuilder', { booking: invoice.booking, draft: invoice })
            }
          />
        )
      }
      footer={invoice && <Actions invoice={invoice} />}
    >
      <QueryBoundary query={invoiceQuery} fallback={<Skeleton heights={[48, 380]} />}>
        {(loadedInvoice) => <InvoiceDetails invoice={loadedInvoice} />}
      </QueryBoundary>
    </Screen>
  );
}
