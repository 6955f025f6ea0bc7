import { useMutation } from '@tanstack/react-query';

import { useApiMutation } from '@/api/hooks';
import type { Schemas } from '@/api/types';
import { useFamily } from '@/auth/session';
import { translateMessage } from '@/i18n/translate';
import { useServices } from '@/services/appServices';

import { createInvoiceDocument } from './invoiceDocument';

/** Shares the stored image, which is the one that the parent approved. */
export function useShareCard(photoId: string) {
  const { sharing } = useServices();
  return useApiMutation(
    (api) =>
      api.GET('/media/{photo_id}', {
        params: { path: { photo_id: photoId } },
        parseAs: 'arrayBuffer',
      }),
    (image) =>
      sharing.shareFile({
        name: `${translateMessage('business.card.fileName')}.jpg`,
        mimeType: 'image/jpeg',
        content: new Uint8Array(image),
      }),
  );
}

export function useShareInvoice(invoice: Schemas['InvoiceResponse']) {
  const { printing } = useServices();
  const family = useFamily();
  return useMutation({
    mutationFn: () => printing.sharePdf(createInvoiceDocument(invoice, family)),
  });
}
