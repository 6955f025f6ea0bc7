import { useState } from 'react';

import type { Schemas } from '@/api/types';
import { useFamily } from '@/auth/session';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { WriteButton } from '@/features/shared/WriteButton';
import { formatLocalDate } from '@/i18n/dates';
import { translateMessage } from '@/i18n/translate';
import { useServices } from '@/services/appServices';
import { Notice } from '@/ui/Notice';
import { ConfirmSheet } from '@/ui/Sheet';

import { useOpenManagementPage } from './queries';

export function ManagementActions({ purchase }: { purchase: Schemas['PurchaseSummary'] }) {
  const { billing } = useServices();
  const { timeZone } = useFamily();
  const openManagementPage = useOpenManagementPage();
  const [isCancelling, setIsCancelling] = useState(false);
  const store = translateMessage(`subscription.store.${purchase.store}`);

  function openStore() {
    setIsCancelling(false);
    openManagementPage.mutate(purchase.productId);
  }

  if (purchase.store !== billing.store)
    return <Notice message={translateMessage('subscription.otherStore', { store })} />;
  return (
    <>
      <ErrorNotice error={openManagementPage.error} />
      <WriteButton
        variant={purchase.willRenew ? 'outline' : 'primary'}
        label={translateMessage(purchase.willRenew ? 'subscription.manage' : 'subscription.renew', {
          store,
        })}
        onPress={openStore}
      />
      {purchase.willRenew && (
        <WriteButton
          variant="dangerLink"
          size="medium"
          label={translateMessage('subscription.cancel')}
          onPress={() => setIsCancelling(true)}
        />
      )}
      {isCancelling && (
        <ConfirmSheet
          title={translateMessage('subscription.cancelTitle')}
          message={translateMessage('subscription.cancelMessage', {
            store,
            date: formatLocalDate(purchase.expiresAt, timeZone, 'withYear'),
          })}
          confirmLabel={translateMessage('subscription.cancelConfirm', { store })}
          cancelLabel={translateMessage('subscription.keep')}
          onConfirm={openStore}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}
