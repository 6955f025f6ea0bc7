import { useApiMutation, useApiPages, useApiQuery } from '@/api/hooks';
import type { Schemas } from '@/api/types';

export function useBusiness(childId: string) {
  return useApiPages(
    { key: ['business', childId], topics: ['business', 'bank'], persist: true },
    (api, cursor) =>
      api.GET('/children/{child_id}/business', {
        params: { path: { child_id: childId }, query: { cursor } },
      }),
  );
}

export function useInvoices(childId: string, enabled: boolean) {
  return useApiPages({ key: ['invoices', childId], topics: ['business'], enabled }, (api, cursor) =>
    api.GET('/children/{child_id}/invoices', {
      params: { path: { child_id: childId }, query: { cursor } },
    }),
  );
}

export function useInvoice(invoiceId: string) {
  return useApiQuery({ key: ['invoice', invoiceId], topics: ['business'] }, (api) =>
    api.GET('/invoices/{invoice_id}', { params: { path: { invoice_id: invoiceId } } }),
  );
}

export function useSubmitCard() {
  return useApiMutation((api, body: Schemas['BusinessCardRequest']) =>
    api.POST('/business-cards', { body }),
  );
}

export function useRequestBooking() {
  return useApiMutation((api, body: Schemas['BookingRequest']) => api.POST('/bookings', { body }));
}

export function useCancelBooking(bookingId: string, onSuccess: () => void) {
  const params = { path: { booking_id: bookingId } };
  return useApiMutation((api) => api.POST('/bookings/{booking_id}/cancel', { params }), onSuccess);
}

export function useCreateInvoice() {
  return useApiMutation((api, body: Schemas['NewInvoiceRequest']) =>
    api.POST('/invoices', { body }),
  );
}

export function useUpdateInvoice(invoiceId: string) {
  return useApiMutation((api, body: Schemas['InvoiceItemsRequest']) =>
    api.PUT('/invoices/{invoice_id}', { params: { path: { invoice_id: invoiceId } }, body }),
  );
}

export type InvoiceAction = 'send' | 'void' | 'payment-report' | 'payment';

export function useInvoiceAction(invoiceId: string, action: InvoiceAction, onSuccess?: () => void) {
  const params = { path: { invoice_id: invoiceId } };
  return useApiMutation(
    (api) => api.POST(`/invoices/{invoice_id}/${action}`, { params }),
    onSuccess,
  );
}

export function useDecideApproval({ id, kind }: Schemas['BusinessApproval']) {
  return useApiMutation((api, body: Schemas['BusinessDecisionRequest']) => {
    switch (kind) {
      case 'booking':
        return api.POST('/bookings/{booking_id}/decision', {
          params: { path: { booking_id: id } },
          body,
        });
      case 'card':
        return api.POST('/business-cards/{business_card_id}/decision', {
          params: { path: { business_card_id: id } },
          body,
        });
      case 'payment':
        return api.POST('/invoices/{invoice_id}/payment-decision', {
          params: { path: { invoice_id: id } },
          body,
        });
    }
  });
}
