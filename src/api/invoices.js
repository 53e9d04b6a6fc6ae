import { useQuery, useQueryClient } from '@tanstack/react-query';

import { sendRequest } from './client';
import useIdempotentMutation from './useIdempotentMutation';

/** @typedef {import('./schema').components['schemas']['InvoiceResponse']} Invoice */

const INVOICES_KEY = ['bookings', 'invoices'];

/** @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['InvoiceList']>} */
export function useInvoices(bookingId) {
  return useQuery({
    queryKey: [...INVOICES_KEY, bookingId],
    queryFn: () => sendRequest({ url: `/bookings/${bookingId}/invoices` }),
  });
}

function useIssueDocument(url) {
  const queryClient = useQueryClient();
  return useIdempotentMutation(data => ({ url, data }), {
    onSuccess: () => queryClient.invalidateQueries({ queryKey: INVOICES_KEY }),
  });
}

/** Takes an InvoiceRequest. */
export function useIssueInvoice(bookingId) {
  return useIssueDocument(`/bookings/${bookingId}/invoices`);
}

/** Takes a CreditNoteRequest. */
export function useIssueCreditNote(invoiceId) {
  return useIssueDocument(`/invoices/${invoiceId}/credit-notes`);
}
